import { useRef } from "react";
import { Pressable } from "react-native";

/**
 * A Pressable that presses as the finger lifts. A browser would first act out a mouse, and it drops
 * the tap altogether while another finger is down. Props: those of Pressable.
 */
export default function InstantPressable(props) {
  // A touch that turned into a scroll ends with no pointerup.
  const lift = useRef(null);
  function noteLift(event) {
    lift.current = event.pointerType === "touch" ? event : null;
  }
  function press(event) {
    const lifted = lift.current;
    lift.current = null;
    if (!lifted || !event.cancelable || props.disabled) return;
    event.preventDefault();
    props.onPress(lifted);
  }
  return <Pressable onPointerUp={noteLift} onTouchEnd={press} {...props} />;
}
