import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { championOf } from "../../../../core/series/table.js";
import { Loadable, ScrollBody } from "../../../components/index.js";
import { FloatingTabs } from "../../scorecard/index.js";
import { PARTS } from "../parts.js";
import Champion from "./Champion.js";

const Tabs = createBottomTabNavigator();

function Part({ part, summaries, onOpen }) {
  const { Content, List, text, icon, empty } = PARTS[part];
  const champion = championOf(summaries);
  const header = champion && <Champion team={champion} />;
  const isEmpty = !text(summaries);
  if (List && !isEmpty) return <List summaries={summaries} header={header} onOpen={onOpen} />;
  return (
    <ScrollBody>
      {header}
      <Loadable empty={isEmpty && { icon, ...empty }}>
        <Content summaries={summaries} />
      </Loadable>
    </ScrollBody>
  );
}

/** Props: summaries, onOpen(summary) for a result, and onShow(part) as each tab is shown. */
export default function SeriesTabs({ summaries, onOpen, onShow }) {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({ focus: () => onShow(route.name) })}
      tabBar={(props) => <FloatingTabs {...props} />}
    >
      {Object.entries(PARTS).map(([part, { icon }]) => (
        <Tabs.Screen key={part} name={part} options={{ icon }}>
          {() => (
            <View role="tabpanel" aria-label={part} className="flex-1">
              <Part part={part} summaries={summaries} onOpen={onOpen} />
            </View>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
