import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { OverMarks } from "../../scorecard/index.js";

/** Overs side by side. Those that do not fit scroll, and the latest ball stays in sight. */
function Strip({ children }) {
  const strip = useRef(null);
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
      contentContainerClassName="gap-4 px-4"
    >
      {children}
    </ScrollView>
  );
}

/**
 * The latest overs, since mistakes are noticed a few balls late. Props: overs (the innings' all),
 * rows (with room for only one, this over and the last share it), cramped, onMarkPress(mark).
 */
export default function RecentOvers({ overs, rows, cramped, onMarkPress }) {
  const shown = overs
    .slice(-Math.max(rows, 2))
    .map((over) => (
      <OverMarks key={over.number} over={over} cramped={cramped} onMarkPress={onMarkPress} />
    ));
  return (
    <View>
      {rows === 1 ? (
        <Strip>{shown}</Strip>
      ) : (
        shown.map((over) => <Strip key={over.key}>{over}</Strip>)
      )}
    </View>
  );
}
