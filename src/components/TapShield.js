// When a tap changes what lies under the thumb, the second half of a double tap must hit nothing.
// Tappable reports each tap, and the shield is raised over that spot by whatever changes it: a
// screen, a sheet's page, the navigator, or the tapped control going away. Other taps all count.
import { useEffect, useId, useLayoutEffect } from "react";
import { View } from "react-native";
import { createStore, useStore } from "zustand";

/** A little longer than the gap within a double tap on Android and iOS. */
export const DOUBLE_TAP_MS = 350;
/** How far a thumb strays within a double tap. The middle of the next control is further. */
const REACH = 40;
// Wider by a rounding error, so that a tap which gets past the cover is never dropped.
const COVER = REACH + 2;

const shield = createStore(() => ({ raisedOver: null }));
let lastTap = null;
let timer;

function lower() {
  clearTimeout(timer);
  lastTap = null;
  shield.setState({ raisedOver: null });
}

function lowerLater() {
  clearTimeout(timer);
  timer = setTimeout(lower, DOUBLE_TAP_MS);
}

/** Drops a repeat of the tap just made. Only an action that leaves its control in place calls it. */
export function raiseTapShield() {
  if (!lastTap) return;
  shield.setState({ raisedOver: lastTap });
  lowerLater();
}

/** Raises the shield as the caller appears, and whenever `content` changes. */
export const useShieldOnChange = (content) => useLayoutEffect(() => raiseTapShield(), [content]);

const repeats = (first, tap) =>
  first.control === tap.control ||
  (Math.abs(first.x - tap.x) < REACH && Math.abs(first.y - tap.y) < REACH);

function admit(control, event) {
  // A keyboard's or a screen reader's press has no position.
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  const tap = { control, x, y };
  const { raisedOver } = shield.getState();
  if (raisedOver && repeats(raisedOver, tap)) return false;
  lower();
  lastTap = tap;
  lowerLater();
  return true;
}

/** Puts `onPress` behind the shield. A control whose label changes counts as a new one. */
export function useShieldedPress(label, onPress) {
  const control = useId() + label;
  useLayoutEffect(
    () => () => {
      if (lastTap?.control === control) raiseTapShield();
    },
    [control]
  );
  return (event) => {
    if (admit(control, event)) onPress?.();
  };
}

/** Covers the shielded spot, so that no field takes focus there and no key dims. One per app. */
export default function TapShield() {
  const tap = useStore(shield, (state) => state.raisedOver);
  useEffect(() => lower, []);
  if (tap?.x === undefined) return null;
  return (
    <View
      testID="tap-shield"
      collapsable={false}
      className="absolute"
      style={{ left: tap.x - COVER, top: tap.y - COVER, width: 2 * COVER, height: 2 * COVER }}
    />
  );
}
