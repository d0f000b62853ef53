import { useNavigation } from "@react-navigation/native";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useShieldOnChange } from "./TapShield.js";
import TopBar from "./TopBar.js";

/**
 * A screen's frame, clear of the system bars and the keyboard. Props: title, subtitle and actions for
 * TopBar, isHome, and `sheet`, which puts the rest out of reach while it is there.
 */
export default function Screen({ title, subtitle, actions, isHome = false, sheet, children }) {
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const covered = Boolean(sheet);
  useShieldOnChange(title);
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View
        role="main"
        // Or each sheet, by toggling aria-hidden, would move every native view to a new parent.
        collapsable={false}
        aria-hidden={covered}
        inert={covered}
        className="w-full max-w-[720px] flex-1 self-center"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <TopBar
          title={title}
          subtitle={subtitle}
          actions={actions}
          onBack={isHome ? null : navigation.goBack}
        />
        {children}
      </View>
      {sheet}
    </KeyboardAvoidingView>
  );
}
