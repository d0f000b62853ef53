import { dequal } from "dequal";
import { memo } from "react";
import { View } from "react-native";
import { countText } from "../../../../core/cricket/reading.js";
import { Label } from "../../../components/index.js";
import BallMark from "./BallMark.js";

/** One over's balls. Props: over, `cramped` (see ScorePanel), and onMarkPress(mark) where they can be corrected. */
function OverMarks({ over: { number, runs, marks }, cramped = false, onMarkPress }) {
  return (
    <View>
      <Label variant={cramped ? "mark" : "small"} tone="soft">
        {`Over ${number} · ${countText(runs, "run")}`}
      </Label>
      <View className="-mx-0.5 flex-row flex-wrap">
        {marks.map((mark, index) => (
          <BallMark key={index} mark={mark} instant onPress={onMarkPress} />
        ))}
      </View>
    </View>
  );
}

export default memo(OverMarks, dequal);
