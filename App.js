import "./src/theme/global.css";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Boundary, TapShield } from "./src/components/index.js";
import { ServicesProvider } from "./src/context/ServicesContext.js";
import RootStack from "./src/navigation/RootStack.js";

/** Props: services, to stand in for the real ones in tests. */
export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <Boundary>
            <RootStack />
          </Boundary>
          <TapShield />
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
