{% extends "base.html" %}
{% import "macros.html" as macros with context %}
{% block title %}Толийн алдаа{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
{% for report, entry in rows[:page_row_count] %}
<article class="card columns">
  <div class="stack">
    <div class="row">
      <span class="tag reason">{{ strings.ENTRY_REPORT_REASONS[report.reason] }}</span>
      <span class="caption">{{ report.created_at | format_epoch_ms }}</span>
    </div>
    <p class="user-text">{{ report.comment or "Тайлбар бичээгүй." }}</p>
    {{ macros.render_action("/entry-reports/%s/%s/resolve" % (report.user_id, report.id), "Шийдвэрлэсэн", "") }}
  </div>
  <div class="panel stack">
    <div class="row">
      {% if entry %}
      <h2 class="headword" lang="{{ entry.lang }}">{{ entry.headword }}</h2>
      <span class="reading fill">{{ entry.reading }}</span>
      {% else %}
      <p class="fill">Энэ үг серверийн тольд алга.</p>
      {% endif %}
      <code>{{ report.entry_id }}</code>
    </div>
    {% for sense in (entry.senses if entry else []) %}
    <div>
      <b>{{ sense.meaning_mn }}</b>
      <p lang="{{ entry.lang }}">{{ sense.example }}</p>
      <p class="caption">{{ sense.example_mn }}</p>
    </div>
    {% endfor %}
  </div>
</article>
{% else %}
{{ macros.render_empty_state("Шийдвэрлэх алдаа алга") }}
{% endfor %}
{{ macros.render_pagination(rows, page) }}
{% endblock %}
