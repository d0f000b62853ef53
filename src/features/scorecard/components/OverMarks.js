import { memo } from "react";
import { View } from "react-native";
import { ballsInMarks, countText, runsInMarks } from "../../../../core/cricket/index.js";
import { Label } from "../../../components/index.js";
import BallMark from "./BallMark.js";

/** One over's balls. Props: an over from overs.js, and onBallPress(delivery's number). */
function OverMarks({ number, marks, ballsBefore, onBallPress }) {
  return (
    <View>
      <Label variant="small" tone="soft">
        {`Over ${number} · ${countText(runsInMarks(marks), "run")}`}
      </Label>
      <View className="-mx-0.5 flex-row flex-wrap">
        {marks.map((mark, index) => (
          <BallMark
            key={index}
            mark={mark}
            number={ballsBefore + ballsInMarks(marks.slice(0, index + 1))}
            onPress={onBallPress}
          />
        ))}
      </View>
    </View>
  );
}

export default memo(OverMarks);
