{% macro render_csrf_input() %}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{% endmacro %}

{% macro render_error(error_code) %}
{% if error_code %}
<p class="error" role="alert">{{ strings.ERRORS.get(error_code, strings.UNKNOWN_ERROR) }}</p>
{% endif %}
{% endmacro %}

{% macro render_action(path, label, variant="outlined", confirmation=none) %}
<form method="post" action="/admin{{ path }}"
  {% if confirmation %}data-confirmation="{{ confirmation }}"{% endif %}>
  {{ render_csrf_input() }}
  <button class="button {{ variant }}">{{ label }}</button>
</form>
{% endmacro %}

{% macro render_choices(legend, name, labels, selected_value) %}
<fieldset>
  <legend>{{ legend }}</legend>
  <div class="row">
    {% for value, label in labels.items() %}
    <label class="chip">
      <input type="radio" name="{{ name }}" value="{{ value }}"
        {% if value == selected_value %}checked{% endif %}>
      {{ label }}
    </label>
    {% endfor %}
  </div>
</fieldset>
{% endmacro %}

{% macro render_empty_state(message) %}
<div class="card centered">
  <img src="/admin/static/mascot.svg" alt="" width="120" height="120">
  <h2>{{ message }}</h2>
</div>
{% endmacro %}

{# `rows` holds one row more than a page when a next page exists. #}
{% macro render_pagination(rows, page) %}
<div class="row">
  {% if page > 0 %}
  <a class="button outlined" href="?{{ request.url.include_query_params(page=page - 1).query }}">Өмнөх</a>
  {% endif %}
  {% if rows | length > page_row_count %}
  <a class="button outlined" href="?{{ request.url.include_query_params(page=page + 1).remove_query_params('notice').query }}">Дараах</a>
  {% endif %}
</div>
{% endmacro %}
