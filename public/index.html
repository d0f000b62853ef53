<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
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
        /* The fonts hold only Latin letters, and a browser's own fallback has serifs. */
        --font-heading: "Montserrat_700Bold", sans-serif;
        --font-label: "Montserrat_600SemiBold", sans-serif;
        --font-body: "Poppins_400Regular", sans-serif;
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
