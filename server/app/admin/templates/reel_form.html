{% extends "base.html" %}
{% import "macros.html" as macros with context %}
{% block title %}{{ "Рийл засах" if reel else "Шинэ рийл" }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="/admin/static/reel-form.css">
<script type="module" src="/admin/static/reel-form.js"></script>
{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
{% if error_codes %}<p class="error">Хадгалж чадсангүй. Доорх алдааг засаарай.</p>{% endif %}
<div class="reel-editor">
  <form id="reel-form" class="card stack" method="post" enctype="multipart/form-data">
    {{ macros.render_csrf_input() }}
    <label class="field">Гарчиг
      <input type="text" name="title" value="{{ form.title }}" maxlength="{{ max_title_length }}" required>
    </label>
    {{ macros.render_error(error_codes.get("title")) }}
    <div class="row choice-groups">
      {{ macros.render_choices("Хэл", "lang", strings.LANGUAGES, form.lang) }}
      {{ macros.render_choices("Төрөл", "tag", strings.TAGS, form.tag) }}
    </div>
    {{ macros.render_error(error_codes.get("lang") or error_codes.get("tag")) }}

    <div class="field">
      <label for="body">Агуулга</label>
      <textarea id="body" name="body" rows="9" maxlength="{{ max_body_length }}">{{ form.body }}</textarea>
      <p class="caption">
        <code>**онцлох үг**</code> <code>*пиньинь, орчуулга*</code> <code>~~буруу хэлбэр~~</code>
        <code>&gt; жишээ</code> <code>- жагсаалт</code> <code># дэд гарчиг</code>
      </p>
    </div>
    {{ macros.render_error(error_codes.get("body")) }}

    <div class="field">
      <label for="video">Видео</label>
      <input id="video" type="file" name="video" accept="video/mp4"
        data-max-bytes="{{ max_video_bytes }}" data-size-error="{{ strings.ERRORS.video_too_large }}">
      <p class="caption">{{ strings.VIDEO_HINT }}</p>
    </div>
    {% if reel and reel.video_name %}
    <div>
      <label class="chip">
        <input type="checkbox" name="remove_video" {% if form.should_remove_video %}checked{% endif %}>
        Одоогийн видеог хасах
      </label>
    </div>
    {% endif %}
    {{ macros.render_error(error_codes.get("video")) }}

    {{ macros.render_choices("Төлөв", "status", strings.STATUS_ACTIONS, form.status) }}
    <label class="field schedule">Нийтлэх цаг (Улаанбаатарын цагаар)
      <input type="datetime-local" name="scheduled_at" value="{{ form.scheduled_at }}">
    </label>
    {{ macros.render_error(error_codes.get("scheduled_at")) }}
    <div class="row">
      <button class="button fill">Хадгалах</button>
      <a class="button outlined" href="/admin/reels">Болих</a>
    </div>
  </form>

  <section class="stack" aria-label="Урьдчилан харах">
    <div class="card reel-card">
      <video controls preload="metadata"
        {% if reel and reel.video_name %}src="/admin/reels/{{ reel.id }}/video"{% endif %}></video>
      <div id="reel-preview">{% include "reel_preview.html" %}</div>
    </div>
    <p id="preview-error" class="error" role="alert" hidden>
      Харагдах байдлыг шинэчилж чадсангүй. Холболтоо шалгаад, бичсэнээ хуулж аваарай.
    </p>
    {% if reel %}
    {{ macros.render_action("/reels/%s/delete" % reel.id, "Рийлийг устгах", "danger", "Энэ рийлийг бүрмөсөн устгах уу?") }}
    {% endif %}
  </section>
</div>
{% endblock %}
