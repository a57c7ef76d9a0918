<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <script>
      // The learner's theme, before the first paint.
      document.documentElement.dataset.theme = localStorage.getItem('theme');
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
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
