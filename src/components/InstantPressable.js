import { Pressable } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

// Android's default of half a second would drop a slow press.
const LONGEST_PRESS_MS = 10_000;

/**
 * A Pressable that also works while another finger is down. React Native gives every finger to the
 * first one's view, whereas gesture-handler finds a view for each. Props: those of Pressable.
 */
export default function InstantPressable({ onPress, ...props }) {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!props.disabled)
    .maxDuration(LONGEST_PRESS_MS)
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
