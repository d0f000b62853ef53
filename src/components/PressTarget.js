import { Pressable } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

// Android's default of half a second would drop a slow press.
const LONGEST_PRESS_MS = 10_000;

/**
 * A Pressable that also works while another finger is down. React Native gives every finger to the
 * first one's view, whereas gesture-handler finds a view for each. Props: those of Pressable.
 */
function InstantPressable({ onPress, ...props }) {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!props.disabled)
    .maxDuration(LONGEST_PRESS_MS)
    .hitSlop(props.hitSlop)
    .withTestId(`tap-${props["aria-label"]}`)
    .onEnd(({ absoluteX, absoluteY }, lifted) => {
      if (lifted) onPress({ nativeEvent: { pageX: absoluteX, pageY: absoluteY } });
    });
  // Touches are the gesture's. A screen reader or a keyboard presses without one.
  const pressWithoutTouch = (event) => !event?.nativeEvent?.changedTouches && onPress(event);
  return (
    <GestureDetector gesture={tap}>
      <Pressable {...props} onPress={pressWithoutTouch} />
    </GestureDetector>
  );
}

/** What takes a Tappable's press. Props: instant (see Tappable), and those of Pressable. */
export default function PressTarget({ instant, ...props }) {
  return instant ? <InstantPressable {...props} /> : <Pressable {...props} />;
}
