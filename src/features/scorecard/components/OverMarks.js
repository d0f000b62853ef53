import { memo } from "react";
import { View } from "react-native";
import { countText } from "../../../../core/cricket/index.js";
import { Label } from "../../../components/index.js";
import BallMark from "./BallMark.js";

/** One over's balls. Props: an over from overs.js, and onBallPress(delivery's number). */
function OverMarks({ number, marks, isBall, runs, ballsBefore, onBallPress }) {
  const deliveryAt = (index) => ballsBefore + isBall.slice(0, index + 1).filter(Boolean).length;
  return (
    <View>
      <Label variant="small" tone="soft">
        {`Over ${number} · ${countText(runs, "run")}`}
      </Label>
      <View className="-mx-0.5 flex-row flex-wrap">
        {marks.map((mark, index) => (
          <BallMark
            key={index}
            mark={mark}
            number={isBall[index] ? deliveryAt(index) : undefined}
            onPress={onBallPress}
          />
        ))}
      </View>
    </View>
  );
}

export default memo(OverMarks);
