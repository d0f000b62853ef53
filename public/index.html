<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <script>
      // The stored theme, before the first paint: otherwise a dark start flashes white.
      try {
        const { theme } = JSON.parse(localStorage.getItem("settings"));
        if (theme === "light" || theme === "dark") document.documentElement.classList.add(theme);
      } catch {}
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: var(--color-page);
        overscroll-behavior: none;
        touch-action: manipulation;
      }
      html.dark {
        color-scheme: dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Live Cricket Scoring needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
