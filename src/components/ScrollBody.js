import { ScrollView, View } from "react-native";

/**
 * Content that scrolls, and keeps the focused field above the keyboard.
 * - footer: stays in sight below it
 */
export default function ScrollBody({ footer, children }) {
  return (
    <>
      <ScrollView
        tabIndex={0}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-4 px-4 pt-2 pb-4"
      >
        {children}
      </ScrollView>
      {footer && <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>}
    </>
  );
}
