// Part of the service worker: lets a new release start without every tab being closed first.

// tools/serviceWorker.js serves scripts from this cache too.
const OTHER_RELEASE = "other-release";

// Activating deletes the old release's files. A browser may put it off until the old worker is
// idle, and by then the old page may be in a match, with a script still to load.
async function keepOldScripts() {
  await caches.delete(OTHER_RELEASE);
  const names = await caches.keys();
  const kept = await caches.open(OTHER_RELEASE);
  for (const name of names) {
    const cache = await caches.open(name);
    const scripts = (await cache.keys()).filter(({ url }) => url.endsWith(".js"));
    for (const script of scripts) await kept.put(script, await cache.match(script));
  }
}

async function activateIfAlone() {
  // A match may be under way in another tab, whose release could not read a newer one's saves.
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  if (tabs.length > 1) return;
  await keepOldScripts();
  self.skipWaiting();
}

self.addEventListener("message", (event) => {
  if (event.data === "activate-if-alone") event.waitUntil(activateIfAlone());
});
