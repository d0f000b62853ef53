import "./src/theme/global.css";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Boundary, GestureRoot, TapShield, useAboveKeyboard } from "./src/components/index.js";
import { ServicesProvider } from "./src/context/ServicesContext.js";
import RootStack from "./src/navigation/RootStack.js";

// The app is in English, so an Urdu or Arabic phone must not mirror it: the pad would read 2 1 0.
const ROOT = { flex: 1, ...Platform.select({ native: { direction: "ltr" } }) };

/** Props: services, to stand in for the real ones in tests. */
export default function App({ services }) {
  useAboveKeyboard();
  return (
    <GestureRoot style={ROOT}>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <Boundary>
            <RootStack />
          </Boundary>
          <TapShield />
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
