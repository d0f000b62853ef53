import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

const APP_TITLE = "Live Cricket Scoring";

// server/watchPage.js lays the score over the app, and leaves its snapshot beside it if that is short.
const cover = document.getElementById("served-score");
let served = JSON.parse(document.getElementById("served-snapshot")?.textContent ?? "null");

if (cover) {
  // Before the paint that first shows anything of the app, be it Live View or an error.
  const root = document.getElementById("root");
  // A series' screen is one more download, and its scores stay in sight meanwhile.
  const isLoading = () =>
    [...root.querySelectorAll("[role=progressbar]")].some((each) => each.offsetParent);
  const isShown = () => root.textContent && !(cover.classList.contains("series") && isLoading());
  new MutationObserver((_changes, observer) => {
    if (!isShown()) return;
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
