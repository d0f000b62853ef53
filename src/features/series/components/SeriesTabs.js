import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { FloatingTabs } from "../../scorecard/index.js";
import { partsOf } from "../parts.js";

const Tabs = createBottomTabNavigator();

/**
 * A series, for its organiser or for anyone who may only read it.
 * - standings: all that it shows (core/series/standings.js)
 * - actions: `share(part)`, whichever of FixtureCard's the reader may use, and for the organiser
 *   `startNew()`, for a match with no fixture, and `chooseAward(award)`
 * - notices: shown above the matches
 * - layout({ route, children }): wraps each tab
 */
export default function SeriesTabs({ standings, actions, notices, layout }) {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenLayout={layout}
      tabBar={(props) => <FloatingTabs {...props} />}
    >
      {partsOf(standings).map(([name, { icon, Tab }]) => (
        <Tabs.Screen key={name} name={name} options={{ icon }}>
          {() => (
            <View role="tabpanel" aria-label={name} className="flex-1">
              <Tab standings={standings} actions={actions} notices={notices} />
            </View>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
