import { useNavigation } from "@react-navigation/native";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useShieldOnChange } from "./TapShield.js";
import TopBar from "./TopBar.js";

/**
 * A screen's frame, clear of the system bars and the keyboard.
 * - title, subtitle, actions: for TopBar
 * - isHome: leaves out the back arrow
 * - wide: makes room for two columns on a laptop
 * - sheet: the open Sheet, if any, which puts the rest out of reach
 */
export default function Screen({
  title,
  subtitle,
  actions,
  isHome = false,
  wide = false,
  sheet,
  children,
}) {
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
        className={`w-full flex-1 self-center ${wide ? "max-w-[1100px]" : "max-w-[720px]"}`}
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
