import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import BallsTab from "./BallsTab.js";
import BattingTab from "./BattingTab.js";
import BowlingTab from "./BowlingTab.js";
import FloatingTabs from "./FloatingTabs.js";
import SummaryTab from "./SummaryTab.js";

const Tabs = createBottomTabNavigator();

const TABS = {
  Batting: { Content: BattingTab, icon: "people-outline" },
  Bowling: { Content: BowlingTab, icon: "tennisball-outline" },
  Summary: { Content: SummaryTab, icon: "document-text-outline" },
  Balls: { Content: BallsTab, icon: "apps-outline" },
};
const TABS_BY_MODE = { detailed: Object.keys(TABS), quick: ["Summary", "Balls"] };

// A hidden tab would still be drawn again for every ball.
const WhileShown = ({ name, children }) =>
  useIsFocused() && (
    <View role="tabpanel" aria-label={name} className="flex-1">
      {children}
    </View>
  );

/**
 * The Scorecard, for scorer and viewer alike. Props: board, `header`, which scrolls away with each
 * tab, and for the scorer onMarkPress(mark), onBowlerPress(ball) and onPlayerPress(id, innings).
 */
export default function ScorecardTabs({ board, ...props }) {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabs {...props} />}
    >
      {TABS_BY_MODE[board.mode].map((name) => {
        const { Content, icon } = TABS[name];
        return (
          <Tabs.Screen key={name} name={name} options={{ icon }}>
            {() => (
              <WhileShown name={name}>
                <Content board={board} {...props} />
              </WhileShown>
            )}
          </Tabs.Screen>
        );
      })}
    </Tabs.Navigator>
  );
}
