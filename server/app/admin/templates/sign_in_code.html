{% extends "base.html" %}
{% import "macros.html" as macros with context %}
{% block title %}Нэвтрэх{% endblock %}
{% block content %}
<form class="card centered narrow" method="post" action="/admin/sign-in/code">
  <img src="/admin/static/mascot.svg" alt="" width="120" height="120">
  <h1>Кодоо оруулаарай</h1>
  <p>{{ email }} хаяг руу код илгээлээ.</p>
  {{ macros.render_csrf_input() }}
  <input type="hidden" name="email" value="{{ email }}">
  <label class="field">6 оронтой код
    <input type="text" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
  </label>
  {{ macros.render_error(error_code) }}
  <button class="button">Нэвтрэх</button>
  <a class="button outlined" href="/admin/sign-in">Шинэ код авах</a>
</form>
{% endblock %}
