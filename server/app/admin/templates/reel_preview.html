<header class="{{ form.tag }}">
  <p>{{ strings.TAGS[form.tag] }} · {{ strings.LANGUAGES[form.lang] }}</p>
  <h2>{{ form.title or "Гарчиг" }}</h2>
</header>
<div class="reel-body stack">{{ form.body | render_markdown }}</div>
