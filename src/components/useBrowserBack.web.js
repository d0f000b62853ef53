import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

const entryIndex = () => window.navigation?.currentEntry.index;

let claim = null;
let returningTo = null;

// Added as the app loads, so that it runs before the navigator's listener and can silence it.
window.addEventListener("popstate", (event) => {
  const returned = returningTo === location.href;
  returningTo = null;
  if (returned) event.stopImmediatePropagation();
  else if (claim) {
    event.stopImmediatePropagation();
    returningTo = claim.address;
    history.go(claim.index - entryIndex() || 1);
    claim.onBack();
  }
});

/** From the page that a visit began on, Back would leave the app unheard. This puts Home under it. */
function ensureEntryBelow() {
  if (!window.navigation || window.navigation.entries()[entryIndex() - 1]?.sameDocument) return;
  const [state, address] = [history.state, location.href];
  history.replaceState(null, "", "/");
  history.pushState(state, "", address);
}

/** While the caller is on screen, the browser's Back calls `onBack` and stays on the page. */
export function useBrowserBack(onBack) {
  const focused = useIsFocused();
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!focused) return;
    ensureEntryBelow();
    const own = { address: location.href, index: entryIndex(), onBack: () => goBack() };
    claim = own;
    return () => {
      if (claim === own) claim = null;
    };
  }, [focused]);
}
