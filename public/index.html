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
    <script>
      if (/^\/watch\/[^/]+\/overlay\/?$/.test(location.pathname))
        document.documentElement.className += " overlay";
    </script>
    <script>
      // Written for any browser. These two came with the oldest browsers that the app serves.
      if (!window.CSSLayerBlockRule || ![].findLast)
        document.documentElement.className += " too-old";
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
      /* A stream shows through all but the Overlay's strip, from the first paint on. */
      html.overlay,
      .overlay body {
        background: none !important;
        color-scheme: normal !important;
      }
      .overlay body {
        visibility: hidden;
      }
      .overlay [data-testid="overlay"],
      .overlay #too-old {
        visibility: visible;
      }
      /* An old browser has none of the app's styles, and so only its own colours. */
      #too-old,
      .too-old #root {
        display: none;
      }
      .too-old body {
        height: auto;
        margin: 0;
        overflow: auto;
      }
      .too-old #too-old {
        display: block;
        max-width: 30em;
        padding: 0 16px;
        font: 1rem/1.4 sans-serif;
      }
      #too-old h1 {
        font-size: 1.25rem;
      }
    </style>
  </head>
  <body>
    <noscript>Live Cricket Scoring needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="too-old" role="alert">
      <h1>This browser is too old</h1>
      <p>To score or follow live, update it or use another phone.</p>
      <p>You need Chrome 99, Firefox 104, iOS 15.4 or newer.</p>
    </div>
  </body>
</html>
