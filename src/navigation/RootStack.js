import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { Boundary, raiseTapShield } from "../components/index.js";
import { withMatch } from "../features/matches/index.js";
import { useAppearance } from "../hooks/useAppearance.js";
import Home from "../screens/home/Home.js";
import Settings from "../screens/home/Settings.js";
import Match from "../screens/scorer/Match.js";
import NewMatch from "../screens/scorer/NewMatch.js";
import Scorecard from "../screens/scorer/Scorecard.js";
import Share from "../screens/scorer/Share.js";
import Join from "../screens/viewer/Join.js";
import LiveView from "../screens/viewer/LiveView.js";
import { linking } from "./linking.js";

const Stack = createNativeStackNavigator();

const SCREENS = {
  Home,
  Settings,
  NewMatch,
  Match: withMatch(Match),
  Scorecard: withMatch(Scorecard),
  Share: withMatch(Share),
  Join,
  LiveView,
};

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
  if (!ready) return null;
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={raiseTapShield}
    >
      <StatusBar style={dark ? "light" : "dark"} />
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
