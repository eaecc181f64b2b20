<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stand-in for {{ provider_id | title }}</title>
    <style>
      body { max-width: 24rem; margin: 2rem auto; padding: 0 1rem; font-family: sans-serif; background: #eff9ff; color: #10405f; }
      form { display: grid; gap: 1rem; }
      input, button { padding: 0.75rem; font: inherit; }
    </style>
  </head>
  <body>
    <h1>Stand-in for {{ provider_id | title }}</h1>
    <form method="post">
      <label for="email">E-mail</label>
      <input id="email" name="email" type="email" value="learner@example.com" required />
      <label><input name="is_verified" type="checkbox" checked /> The address is verified</label>
      <button>Continue</button>
      <button name="is_cancelled" value="true" formnovalidate>Cancel</button>
    </form>
  </body>
</html>
