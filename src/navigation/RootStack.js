import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { Boundary, raiseTapShield } from "../components/index.js";
import { useAppearance } from "../hooks/useAppearance.js";
import LiveView from "../screens/viewer/LiveView.js";
import { linking } from "./linking.js";
import ScorerScreen from "./ScorerScreen";
import { useOfflineApp } from "./useOfflineApp";

const Stack = createNativeStackNavigator();

/** What a viewer downloads. Every other address in linking.js is in scorerScreens.js. */
const VIEWER_SCREENS = { LiveView };

// From iOS 26 a swipe anywhere goes back, so a thumb that slid on the pad would leave the match.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const DOCUMENT_TITLE = { enabled: false };

const screenLayout = ({ navigation, children }) => (
  <Boundary onHome={() => navigation.reset({ routes: [{ name: "Home" }] })}>{children}</Boundary>
);

export default function RootStack() {
  const { ready, dark, pageColor } = useAppearance();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: pageColor } };
  }, [dark, pageColor]);
  const container = useNavigationContainerRef();
  const reach = useOfflineApp();
  function arrive() {
    const { routes, index } = container.getRootState();
    raiseTapShield();
    reach(routes[index].name);
  }
  if (!ready) return null;
  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      direction="ltr"
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={arrive}
      onStateChange={arrive}
    >
      <StatusBar style={dark ? "light" : "dark"} />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={screenLayout}>
        {Object.keys(linking.config.screens).map((name) => (
          <Stack.Screen key={name} name={name} component={VIEWER_SCREENS[name] ?? ScorerScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
