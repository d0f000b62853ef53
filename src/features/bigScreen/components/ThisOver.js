import { View } from "react-native";
import { BallMark } from "../../scorecard/index.js";

/** An over's last balls. Props: over, the `most` that fit, and BallMark's `small`. */
export default function ThisOver({ over, most, small }) {
  return (
    <View testID="this-over" className="flex-row items-center">
      {over.marks.slice(-most).map((mark, index) => (
        <BallMark key={index} mark={mark} small={small} />
      ))}
    </View>
  );
}
