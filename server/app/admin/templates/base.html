{% import "macros.html" as macros with context -%}
<!doctype html>
<html lang="mn">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Тоть</title>
  <link rel="icon" href="/admin/static/mascot.svg">
  <link rel="stylesheet" href="/admin/static/base.css">
  <link rel="stylesheet" href="/admin/static/controls.css">
  <script type="module" src="/admin/static/confirmation.js"></script>
  {% block head %}{% endblock %}
</head>
<body>
  {% if request.state.editor_email %}
  <header class="site-header">
    <a class="logo" href="/admin/reels">
      <img src="/admin/static/mascot.svg" alt="" width="44" height="44">Тоть
    </a>
    <nav class="row">
      {% for path, label in [
        ("/admin/reels", "Рийл"),
        ("/admin/posts", "Гомдол"),
        ("/admin/blocked-words", "Хориотой үг"),
        ("/admin/entry-reports", "Толийн алдаа"),
      ] %}
      <a href="{{ path }}" {% if request.url.path.startswith(path) %}aria-current="page"{% endif %}>{{ label }}</a>
      {% endfor %}
    </nav>
    <span class="caption editor-email">{{ request.state.editor_email }}</span>
    {{ macros.render_action("/sign-out", "Гарах") }}
  </header>
  {% endif %}
  <main class="stack">
    {% set notice = strings.NOTICES.get(request.query_params.get("notice")) %}
    {% if notice %}<p class="notice" role="status">{{ notice }}</p>{% endif %}
    {% block content %}{% endblock %}
  </main>
</body>
</html>
