import { ScrollView, View } from "react-native";

/** Content that scrolls above a fixed footer. Props: footer. */
export default function ScrollBody({ footer, children }) {
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-4 px-4 pt-2 pb-4"
      >
        {children}
      </ScrollView>
      {footer && <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>}
    </>
  );
}
