import "./src/theme/global.css";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesProvider } from "./src/context/ServicesContext.js";
import { TapShieldProvider } from "./src/context/TapShieldContext.js";
import RootStack from "./src/navigation/RootStack.js";

/** Props: services, to stand in for the real ones in tests. */
export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <TapShieldProvider>
            <RootStack />
          </TapShieldProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
