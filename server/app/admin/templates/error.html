{% extends "base.html" %}
{% block title %}Алдаа{% endblock %}
{% block content %}
<div class="card centered narrow">
  <img src="/admin/static/mascot.svg" alt="" width="120" height="120">
  <h1 role="alert">{{ strings.ERRORS.get(error_code, strings.UNKNOWN_ERROR) }}</h1>
  <a class="button" href="/admin/reels">Нүүр хуудас</a>
</div>
{% endblock %}
