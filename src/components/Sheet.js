import { useRef, useState } from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  LogBox,
  Pressable,
  useWindowDimensions,
  View,
} from "react-native";
import Modal from "react-native-modal";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useShieldedPress } from "./TapShield.js";
import { TypedFields } from "./typedFields.js";
import { useBrowserBack } from "./useBrowserBack";
import { useHeldFocus } from "./useHeldFocus";

// react-native-modal still calls it, and in development the warning's toast would cover the pad.
LogBox.ignoreLogs(["InteractionManager has been deprecated"]);

const SWIPE_TO_CLOSE = 40;
// Every extra and wicket opens a sheet, so its keys show in the first frame.
const AT_ONCE = { from: {}, to: {} };
const AT_THE_BOTTOM = { margin: 0, justifyContent: "flex-end" };

/**
 * The bottom sheet, shown for as long as it is mounted.
 * - onDismiss: called by the scrim, a swipe down, Escape, and Android's or the browser's Back
 *
 * It is drawn inside the screen and not in a native modal, because phones cannot open one modal
 * while another closes, and a wicket leads straight to the next prompt.
 */
export default function Sheet({ onDismiss, children }) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [typed] = useState(() => new Set());
  // After typing, a tap above is meant to put the keyboard away, and must not lose the text.
  const pressScrim = useShieldedPress("scrim", () =>
    typed.size > 0 ? Keyboard.dismiss() : onDismiss()
  );
  useBrowserBack(onDismiss);
  const dialog = useHeldFocus();
  const swipeFrom = useRef(0);

  return (
    <Modal
      isVisible
      coverScreen={false}
      hasBackdrop={false}
      animationIn={AT_ONCE}
      // The library takes 0 to mean a second.
      animationInTiming={1}
      deviceWidth={width}
      deviceHeight={height}
      onBackButtonPress={onDismiss}
      style={AT_THE_BOTTOM}
    >
      <Pressable
        testID="scrim"
        aria-hidden
        tabIndex={-1}
        onPress={pressScrim}
        className="absolute inset-0 bg-scrim"
      />
      <KeyboardAvoidingView behavior="padding" className="shrink" style={{ marginTop: top + 48 }}>
        <View
          ref={dialog}
          role="dialog"
          aria-modal
          accessibilityViewIsModal
          aria-labelledby="sheet-title"
          tabIndex={-1}
          onKeyDown={({ key }) => key === "Escape" && onDismiss()}
          onAccessibilityEscape={onDismiss}
          className="w-full max-w-[720px] shrink self-center rounded-t-[20px] bg-card web:outline-none"
          style={{ paddingBottom: bottom }}
        >
          <View
            testID="sheet-handle"
            onStartShouldSetResponder={() => true}
            onResponderGrant={({ nativeEvent }) => void (swipeFrom.current = nativeEvent.pageY)}
            onResponderRelease={({ nativeEvent }) =>
              nativeEvent.pageY - swipeFrom.current > SWIPE_TO_CLOSE && onDismiss()
            }
            className="h-6 items-center justify-center select-none web:touch-none"
          >
            <View className="h-1 w-10 rounded-full bg-key-line" />
          </View>
          <TypedFields value={typed}>{children}</TypedFields>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
