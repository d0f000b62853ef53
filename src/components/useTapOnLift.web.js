import { useRef } from "react";

/**
 * Props that call `onTap` as the finger lifts, as a phone does. A browser would first act out a
 * mouse, and it drops the tap altogether while another finger is down.
 */
export function useTapOnLift(onTap) {
  // A touch that turned into a scroll ends with no pointerup.
  const lifted = useRef(false);
  const props = {
    onPointerUp({ pointerType }) {
      lifted.current = pointerType === "touch";
    },
    onTouchEnd(event) {
      const tapped = lifted.current && event.cancelable;
      lifted.current = false;
      if (!tapped) return;
      event.preventDefault();
      onTap();
    },
  };
  return onTap ? props : null;
}
