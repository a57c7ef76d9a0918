<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <meta
      name="theme-color"
      content="#dbf6ff"
      media="(prefers-color-scheme: light)" />
    <meta
      name="theme-color"
      content="#0a1f2e"
      media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="manifest.json" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <script>
      // scripts/finishWeb.js calls this, so that the database's thread starts while the app downloads.
      // expo-sqlite takes no worker from outside, and so is handed this one for the one that it makes.
      const startDatabaseWorker = address => {
        const {Worker} = window;
        const worker = new Worker(address);
        window.failedWorker = new Promise(resolve =>
          worker.addEventListener('error', () => resolve(address)),
        );
        window.Worker = function () {
          window.Worker = Worker;
          return worker;
        };
      };
      // The learner's theme, before the first paint.
      try {
        document.documentElement.dataset.theme = localStorage.getItem('theme');
      } catch {
        // Site data is blocked, which the app explains.
      }
      // The app removes this notice as it starts, so an error while it is here means no app.
      addEventListener(
        'error',
        ({target}) => {
          if (target === window || target.tagName === 'SCRIPT') {
            document.getElementById('not-loaded')?.removeAttribute('hidden');
          }
        },
        true,
      );
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: light-dark(#dbf6ff, #0a1f2e);
        color-scheme: light dark;
      }
      html[data-theme='light'] {
        color-scheme: light;
      }
      html[data-theme='dark'] {
        color-scheme: dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      #not-loaded {
        margin: auto;
        max-width: 388px;
        padding: 16px;
        color: light-dark(#1c5b83, #dbf6ff);
        font:
          17px/1.4 system-ui,
          sans-serif;
        text-align: center;
      }
      #not-loaded button {
        width: 100%;
        height: 56px;
        border: 0;
        border-radius: 15px;
        background: #39b8ff;
        color: #0b2a3f;
        font: inherit;
        font-weight: bold;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root">
      <div id="not-loaded" role="alert" data-testid="problem" hidden>
        <h2>Could not load the app</h2>
        <p>
          Part of the app did not download. Check your connection, then try
          again. Nothing has been changed.
        </p>
        <button onclick="location.reload()">Try again</button>
      </div>
    </div>
  </body>
</html>
