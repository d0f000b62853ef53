import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

// Each entry of the history says how many of the app's lie under it. Only the newest Safari has the
// Navigation API, which could tell, and the navigator overwrites an entry's state with its own.
const depth = () => history.state?.depth ?? 0;
const { pushState, replaceState, go } = History.prototype;

/** The depth that the app is at, or has asked to go to. */
let intended = depth();
let claim = null;
let isReturning = false;

function write(method, newDepth, state, ...rest) {
  method.call(history, { ...state, depth: newDepth }, ...rest);
  intended = newDepth;
}
history.pushState = (...entry) => write(pushState, depth() + 1, ...entry);
history.replaceState = (...entry) => write(replaceState, depth(), ...entry);
history.go = (steps = 0) => {
  intended += steps;
  go.call(history, steps);
};

// Added as the app loads, so that it runs before the navigator's listener and can silence it.
window.addEventListener("popstate", (event) => {
  const hasReturned = isReturning && depth() === intended;
  isReturning = Boolean(claim) && depth() !== intended;
  if (hasReturned || isReturning) event.stopImmediatePropagation();
  if (isReturning) {
    go.call(history, intended - depth());
    claim.onBack();
  } else {
    intended = depth();
  }
});

/** From the page that a visit began on, Back would leave the app unheard. This puts Home under it. */
function ensureEntryBelow() {
  if (intended > 0) return;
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
    const own = { onBack: () => goBack() };
    claim = own;
    return () => {
      if (claim === own) claim = null;
    };
  }, [focused]);
}
