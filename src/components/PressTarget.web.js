import { useRef } from "react";

/**
 * The browser's own button, which answers Space and Enter in any role, and is far cheaper to draw
 * than a Pressable. Props: those of PressTarget.js.
 */
export default function PressTarget({
  instant,
  onPress,
  onPressIn,
  testID,
  accessibilityHint: _hint,
  accessibilityActions: _actions,
  onAccessibilityAction: _onAction,
  hitSlop: _hitSlop,
  ...props
}) {
  // A touch that turned into a scroll ends with no pointerup.
  const lift = useRef(null);
  function noteLift(event) {
    lift.current = event.pointerType === "touch" ? event : null;
  }
  // For a click, a browser first acts out a mouse, and drops the tap while another finger is down.
  function pressOnLift(event) {
    const lifted = lift.current;
    lift.current = null;
    if (!lifted || !event.cancelable || props.disabled) return;
    event.preventDefault();
    onPress(lifted);
  }
  // A keyboard's click counts no presses, and claims to be at the page's corner.
  const pressOnClick = (event) => onPress(event.detail > 0 ? event : undefined);
  return (
    <button
      type="button"
      data-testid={testID}
      onClick={pressOnClick}
      onPointerDown={onPressIn}
      onPointerUp={instant ? noteLift : undefined}
      onTouchEnd={instant ? pressOnLift : undefined}
      {...props}
    />
  );
}
