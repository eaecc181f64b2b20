{% extends "base.html" %}
{% import "macros.html" as macros with context %}
{% block title %}Нэвтрэх{% endblock %}
{% block content %}
<form class="card centered narrow" method="post" action="/admin/sign-in">
  <img src="/admin/static/mascot.svg" alt="" width="120" height="120">
  <h1>Редакторын хэсэг</h1>
  <p>И-мэйл хаяг руу тань нэвтрэх код илгээнэ.</p>
  {{ macros.render_csrf_input() }}
  <label class="field">И-мэйл хаяг
    <input type="email" name="email" value="{{ email }}" autocomplete="email" required autofocus>
  </label>
  {{ macros.render_error(error_code) }}
  <button class="button">Код авах</button>
</form>
{% endblock %}
