import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { View, useWindowDimensions } from "react-native";
import BallsTab from "./BallsTab.js";
import BattingTab from "./BattingTab.js";
import BowlingTab from "./BowlingTab.js";
import { roomIn } from "./FiguresTable.js";
import FloatingTabs from "./FloatingTabs.js";
import SummaryTab from "./SummaryTab.js";

const Tabs = createBottomTabNavigator();

const TABS = {
  Batting: { Content: BattingTab, icon: "people-outline" },
  Bowling: { Content: BowlingTab, icon: "cricket-ball" },
  Summary: { Content: SummaryTab, icon: "document-text-outline" },
  Balls: { Content: BallsTab, icon: "apps-outline" },
};
const TABS_BY_MODE = { detailed: Object.keys(TABS), quick: ["Summary", "Balls"] };

function Tab({ name, wasTapped, header, ...props }) {
  const { Content } = TABS[name];
  const { height } = useWindowDimensions();
  const scrollRef = useRef(null);
  const isPlaced = useRef(!header);

  // Under a header that fills the screen, a tap on a tab would seem to do nothing.
  function place({ nativeEvent: { layout } }) {
    if (!isPlaced.current && wasTapped && layout.height > height / 2) {
      scrollRef.current.scrollTo({ y: layout.y + layout.height, animated: false });
    }
    isPlaced.current = true;
  }
  return (
    <View role="tabpanel" aria-label={name} className="flex-1">
      <Content
        {...props}
        scrollRef={scrollRef}
        header={header && <View onLayout={place}>{header}</View>}
      />
    </View>
  );
}

// A hidden tab would still be drawn again for every ball.
const TabWhileShown = (props) => useIsFocused() && <Tab {...props} />;

/**
 * The Scorecard, for scorer and viewer alike.
 * - board: the match
 * - header: scrolls away with each tab
 * - width: what it has of the screen's, if not all
 * - onMarkPress(mark), onBowlerPress(ball), onPlayerPress(id, innings): the scorer's corrections
 *
 * Each tab gets these, FiguresTable's `room`, and a `scrollRef` for its ScrollView.
 */
export default function ScorecardTabs({ board, width, ...props }) {
  const [wasTapped, setWasTapped] = useState(false);
  const tab = { ...props, board, wasTapped, room: width && roomIn(width) };
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenListeners={{ tabPress: () => setWasTapped(true) }}
      tabBar={(props) => <FloatingTabs {...props} />}
    >
      {TABS_BY_MODE[board.mode].map((name) => (
        <Tabs.Screen key={name} name={name} options={{ icon: TABS[name].icon }}>
          {() => <TabWhileShown name={name} {...tab} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
