import { View } from "react-native";
import { Label } from "../../../components/index.js";

const BADGES = {
  A: { box: "rounded-full bg-primary", letter: "A" },
  B: { box: "rounded-md bg-second-side", letter: "B" },
  away: { box: "rounded-full border border-dashed border-edge" },
};

/** A side's letter, in a colour and a shape of its own. Props: team, or none for someone away. */
export default function SideBadge({ team }) {
  const { box, letter } = BADGES[team ?? "away"];
  return (
    <View aria-hidden className={`size-6 items-center justify-center ${box}`}>
      <Label variant="mark" tone="onPrimary">
        {letter}
      </Label>
    </View>
  );
}
