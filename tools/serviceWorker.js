import { join } from "node:path";
import { generateSW } from "workbox-build";

const WATCH_PAGE = /^\/watch\b/;
const SERVER_PAGES = /^\/(health|matches|live)\b/;

/** Writes sw.js, which keeps every file in `dist` on the device and opens the app from them. */
export async function writeServiceWorker(dist) {
  const { warnings } = await generateSW({
    swDest: join(dist, "sw.js"),
    globDirectory: dist,
    globPatterns: ["**/*.{html,js,css,woff2,ttf,png,ico}", "manifest.json"],
    // The navigator's own header, which the app does not show.
    globIgnores: ["assets/node_modules/@react-navigation/**"],
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    // Files with a hash in their name come from the browser's cache, not the network again.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [WATCH_PAGE, SERVER_PAGES],
    runtimeCaching: [
      {
        // The server writes the score into a /watch page, so the kept page is only for offline.
        urlPattern: ({ request, url }) =>
          request.mode === "navigate" && url.pathname.startsWith("/watch"),
        handler: "NetworkOnly",
        options: { precacheFallback: { fallbackURL: "/index.html" } },
      },
      {
        // Scripts that are not this release's own. See public/activateIfAlone.js.
        urlPattern: /\/_expo\/.*\.js$/,
        handler: "CacheFirst",
        options: { cacheName: "other-release" },
      },
    ],
    importScripts: ["/activateIfAlone.js"],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: "production",
    sourcemap: false,
  });
  // A warning means a file left out, and so an app that would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
