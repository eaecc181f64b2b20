{% extends "base.html" %}
{% import "macros.html" as macros with context %}
{% block title %}Гомдол ирсэн нийтлэл{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
{% for reported_post in reported_posts %}
{% set post = reported_post.post %}
<article class="card stack">
  <div class="row">
    <h2>{{ reported_post.username or "Нэргүй хэрэглэгч" }}</h2>
    <span class="caption fill">{{ post.created_at | format_time }}</span>
    <span class="tag {{ 'hidden-post' if post.hidden }}">{{ "Нуугдсан" if post.hidden else "Харагдаж байгаа" }}</span>
  </div>
  <p class="user-text">{{ post.text }}</p>
  {% if post.attached_word %}
  {% set word = post.attached_word %}
  <div class="panel">
    <p><b>{{ word.headword }}</b> {{ word.reading }} · {{ word.meaning_mn }}</p>
    {% for example in word.examples %}<p class="caption">{{ example.text }} {{ example.mn }}</p>{% endfor %}
  </div>
  {% endif %}
  {% if post.attached_result %}
  <p class="panel">Тоглоомын дүн: {{ post.attached_result.score }} оноо</p>
  {% endif %}
  <div class="row">
    <div class="row fill">
      {% for reason, report_count in reported_post.reason_counts.most_common() %}
      <span class="tag reason">{{ strings.POST_REPORT_REASONS[reason] }}: {{ report_count }}</span>
      {% endfor %}
    </div>
    {% if not reported_post.is_author_suspended %}
    {{ macros.render_action("/authors/%s/suspend" % post.user_id, "Нийтлэх эрхийг хаах") }}
    {% endif %}
    {{ macros.render_action("/posts/%s/remove" % post.id, "Устгах", "danger", "Энэ нийтлэлийг бүрмөсөн устгах уу?") }}
    {{ macros.render_action("/posts/%s/restore" % post.id, "Сэргээх" if post.hidden else "Хэвээр үлдээх", "") }}
  </div>
</article>
{% else %}
{{ macros.render_empty_state("Хянах нийтлэл алга") }}
{% endfor %}

{% if suspended_users %}
<h2>Нийтлэх эрх нь хаагдсан хэрэглэгчид</h2>
<ul class="card list">
  {% for user in suspended_users %}
  <li class="row">
    <b class="fill">{{ user.username or "Нэргүй хэрэглэгч" }}</b>
    {{ macros.render_action("/authors/%s/unsuspend" % user.id, "Эрхийг нээх") }}
  </li>
  {% endfor %}
</ul>
{% endif %}
{% endblock %}
