import { dequal } from "dequal";
import { memo, useRef } from "react";
import { ScrollView, View } from "react-native";
import { OverMarks } from "../../scorecard/index.js";

/** Overs side by side. Those that do not fit scroll, and the latest ball stays in sight. */
const Strip = memo(function Strip({ overs, ...props }) {
  const strip = useRef(null);
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
      contentContainerClassName="gap-4 px-4"
    >
      {overs.map((over) => (
        <OverMarks key={over.number} over={over} {...props} />
      ))}
    </ScrollView>
  );
}, dequal);

/**
 * The latest overs, since mistakes are noticed a few balls late. Props: overs (the innings' all),
 * rows (with room for only one, this over and the last share it), and those of OverMarks.
 */
export default function RecentOvers({ overs, rows, ...props }) {
  const strips = rows === 1 ? [overs.slice(-2)] : overs.slice(-rows).map((over) => [over]);
  return (
    <View>
      {strips.map((shown) => (
        <Strip key={rows > 1 && shown[0].number} overs={shown} {...props} />
      ))}
    </View>
  );
}
