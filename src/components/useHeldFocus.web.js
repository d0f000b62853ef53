import { useEffect, useRef } from "react";

function focusUnlessInside(box) {
  if (!box.contains(document.activeElement)) box.focus({ preventScroll: true });
}

/**
 * Gives a ref for a dialog, which takes the keyboard's focus and keeps it off the covered screen.
 * Making that screen `inert` would restyle all of it, and the oldest browsers would ignore it.
 */
export function useHeldFocus() {
  const dialog = useRef(null);
  // After every change, since the focused control may have gone with its page.
  useEffect(() => {
    const box = dialog.current;
    const takeBack = ({ target }) => target.closest("[aria-hidden=true]") && focusUnlessInside(box);
    // Focusing lays the page out, which the coming frame must do anyway.
    const frame = requestAnimationFrame(() => focusUnlessInside(box));
    document.addEventListener("focusin", takeBack);
    return () => {
      cancelAnimationFrame(frame);
      document.removeEventListener("focusin", takeBack);
    };
  });
  return dialog;
}
