import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

const APP_TITLE = "Live Cricket Scoring";

// server/watchPage.js lays the score over the app, and leaves its snapshot beside it.
const cover = document.getElementById("served-score");
let served = cover && JSON.parse(document.getElementById("served-snapshot").textContent);

if (cover) {
  // Before the paint that first shows anything of the app, be it Live View or an error.
  const root = document.getElementById("root");
  new MutationObserver((_changes, observer) => {
    if (!root.textContent) return;
    cover.remove();
    served = null;
    observer.disconnect();
  }).observe(root, { childList: true, subtree: true });
}

/** The `{ data, ageMs }` that came with the page, until the app has taken over from it. */
export const servedScore = () => served && { ...served, ageMs: served.ageMs + performance.now() };

/** Names the browser's tab while the screen is in front. */
export function useTabTitle(title) {
  useFocusEffect(
    useCallback(() => {
      document.title = title ?? APP_TITLE;
      return () => (document.title = APP_TITLE);
    }, [title])
  );
}
