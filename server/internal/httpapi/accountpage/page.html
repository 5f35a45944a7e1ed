<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Pickbay</title>
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <main>
      <header>
        <p class="brand">Pickbay</p>
        <h1 id="heading" tabindex="-1">Checking your link…</h1>
        <p id="summary"></p>
        <noscript>Turn on JavaScript to choose your password.</noscript>
      </header>

      <form id="password-view" class="card" novalidate hidden>
        <label for="email">Email</label>
        <input id="email" type="email" autocomplete="username" readonly />
        <label for="password">New password</label>
        <div class="password-field">
          <input id="password" type="password" autocomplete="new-password" aria-describedby="password-hint password-error" />
          <button id="toggle-password" type="button">Show</button>
        </div>
        <p id="password-hint" class="hint">At least 8 characters. A few unrelated words work well.</p>
        <p id="password-error" class="error" role="alert"></p>
        <button class="primary" type="submit">Save password</button>
      </form>

      <section id="success-view" class="card" hidden>
        <ol>
          <li><span>Open the Pickbay app on your phone.</span></li>
          <li><span>Choose <strong id="success-role"></strong>.</span></li>
          <li><span>Sign in with <strong id="success-email"></strong> and your new password.</span></li>
        </ol>
      </section>

      <form id="invalid-view" class="card" novalidate hidden>
        <label for="request-email">Email</label>
        <input id="request-email" type="email" autocomplete="username" aria-describedby="request-error" />
        <p id="request-error" class="error" role="alert"></p>
        <button class="primary" type="submit">Send a new link</button>
      </form>

      <section id="failure-view" class="card" hidden>
        <button id="retry" class="primary" type="button">Try again</button>
      </section>
    </main>
  </body>
</html>
