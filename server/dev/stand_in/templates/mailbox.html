<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="5" />
    <title>Toti development mailbox</title>
    <style>
      body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; font-family: sans-serif; background: #eff9ff; color: #10405f; }
      article { margin: 1rem 0; padding: 0.5rem 1.5rem; border-radius: 20px; background: #fff; }
      pre { font: inherit; white-space: pre-wrap; }
    </style>
  </head>
  <body>
    <h1>Development mailbox</h1>
    {% for message in messages %}
    <article lang="mn">
      <h2>{{ message.subject }}</h2>
      <p>{{ message.recipient }}</p>
      <pre>{{ message.body }}</pre>
    </article>
    {% else %}
    <p>No mail yet. Request a sign-in code in the app.</p>
    {% endfor %}
  </body>
</html>
