{% extends "base.html" %}
{% import "macros.html" as macros with context %}
{% block title %}Хориотой үг{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
<form class="card columns" method="post" action="/admin/blocked-words">
  <div class="stack">
    {{ macros.render_csrf_input() }}
    <div class="field">
      <label for="words">Мөр бүрд нэг үг эсвэл хэллэг</label>
      <textarea id="words" name="words" rows="16" spellcheck="false">{{ words }}</textarea>
    </div>
    {{ macros.render_error(error_code) }}
    <button class="button">Хадгалах</button>
  </div>
  <div class="panel stack">
    <h2>Эдгээр үг орсон нийтлэлийг хүлээж авахгүй</h2>
    <p>Том, жижиг үсгийг ялгахгүй. Кирилл үгийг латинаар бичсэн ч танина.</p>
    <p>Зөвхөн бүтэн үгийг тулгадаг тул нөхцөл залгасан хэлбэрийг тусад нь нэмээрэй.</p>
    <p>Ханзаар бичсэн үгийг өгүүлбэрийн аль ч хэсгээс олно.</p>
  </div>
</form>
{% endblock %}
