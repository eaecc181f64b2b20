{% extends "base.html" %}
{% import "macros.html" as macros with context %}
{% block title %}Рийл{% endblock %}
{% block content %}
<div class="row">
  <h1 class="fill">Рийл</h1>
  <a class="button" href="/admin/reels/new">Шинэ рийл</a>
</div>
<div class="row">
  {% for value, label in [("", "Бүгд")] + strings.STATUSES.items() | list %}
  <a class="chip" href="?{{ {'status': value, 'search': search} | urlencode }}"
    {% if value == status %}aria-current="true"{% endif %}>{{ label }}</a>
  {% endfor %}
  <form class="search" role="search" action="/admin/reels">
    <input type="hidden" name="status" value="{{ status }}">
    <input type="search" name="search" value="{{ search }}" aria-label="Хайх" placeholder="Гарчиг, агуулгаар хайх">
  </form>
</div>
{% if reels %}
<ul class="card list">
  {% for reel in reels[:page_row_count] %}
  {% set reel_status = reel.get_status() %}
  <li class="row">
    <span class="tag reel-tag {{ reel.tag }}">{{ strings.TAGS[reel.tag] }}</span>
    <div class="summary">
      <a href="/admin/reels/{{ reel.id }}">{{ reel.title }}</a>
      <p class="caption">
        {{ strings.LANGUAGES[reel.lang] }}
        {% if reel.video_name %}· Видео{% endif %}
        {% if reel.published_at %}· {{ reel.published_at | format_time }}{% endif %}
        {% if reel.likes %}· {{ reel.likes }} хүнд таалагдсан{% endif %}
      </p>
    </div>
    <span class="tag {{ reel_status }}">{{ strings.STATUSES[reel_status] }}</span>
    {% if reel.published_at %}
    {{ macros.render_action("/reels/%s/unpublish" % reel.id, "Ноорог болгох") }}
    {% else %}
    <a class="button outlined" href="/admin/reels/{{ reel.id }}">Засах</a>
    {% endif %}
  </li>
  {% endfor %}
</ul>
{% else %}
{{ macros.render_empty_state("Рийл олдсонгүй") }}
{% endif %}
{{ macros.render_pagination(reels, page) }}
{% endblock %}
