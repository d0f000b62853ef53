import { View } from "react-native";
import { refusalOf } from "../../../../core/cricket/index.js";
import { Button } from "../../../components/index.js";

const SUPER_OVER = { type: "superOver" };

/** The ways to break a tie, when there is one. Props: match, flow, onSuperOver. */
export default function TieOffer({ match, flow, onSuperOver }) {
  if (refusalOf(match, SUPER_OVER)) return null;
  return (
    <View className="flex-row gap-2">
      <Button
        label="Tie-break"
        hint="Names the winner"
        variant="outline"
        className="flex-1"
        onPress={() => flow.open({ name: "award" })}
      />
      <Button
        label="Super Over"
        className="flex-1"
        onPress={() => flow.apply(SUPER_OVER, onSuperOver)}
      />
    </View>
  );
}
