<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Returning to Toti</title>
  </head>
  <body onload="document.forms[0].submit()">
    <form method="post" action="{{ action }}">
      {% for name, value in fields.items() %}
      <input type="hidden" name="{{ name }}" value="{{ value }}" />
      {% endfor %}
    </form>
  </body>
</html>
