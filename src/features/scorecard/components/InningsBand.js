import { View } from "react-native";
import {
  inningsName,
  isSuperOver,
  otherTeam,
  scoreLine,
} from "../../../../core/cricket/reading.js";
import { Label } from "../../../components/index.js";

/** An innings' heading. Props: card, board, and `bowling` to name the fielding side, with no total. */
export default function InningsBand({ card, board: { teams }, bowling = false, className = "" }) {
  const side = bowling ? `${teams[otherTeam(card.team)]} bowling` : teams[card.team];
  return (
    <View
      className={`min-h-10 flex-row flex-wrap content-center items-center justify-between gap-x-3 bg-band px-3 py-2 ${className}`}
    >
      <Label role="heading" aria-level={2} variant="label" tone="onFill" className="shrink">
        {isSuperOver(card) ? `${inningsName(card.number)} · ${side}` : side}
      </Label>
      {!bowling && (
        <Label variant="heading" tone="onFill">
          {scoreLine(card)}
        </Label>
      )}
    </View>
  );
}
