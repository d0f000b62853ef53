import { View } from "react-native";
import { Label, useTextScale } from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import { LISTS, clubOf, countIn } from "../text.js";

export const ROW = "min-h-14 flex-row flex-wrap items-center gap-x-3 px-3 py-2";

const Rank = ({ rank }) => (
  <View
    className={`h-8 min-w-8 items-center justify-center rounded-full px-1 ${rank === 1 ? "bg-primary" : "bg-tint"}`}
  >
    <Label variant="mark" tone={rank === 1 ? "onPrimary" : "primary"}>
      {rank ?? "–"}
    </Label>
  </View>
);

/**
 * What a row of a list holds, for a parent with the ROW style. Props: player, rank, list, and
 * `isWide` in an image, which grows with the text as a screen cannot.
 */
export default function PlayerRow({ player, rank, list, isWide = false }) {
  // The rank and the count then go above, so that the name has the whole width.
  const isStacked = useTextScale() >= LARGE_TEXT && !isWide;
  const count = countIn(list, player);
  const club = clubOf(player);
  const total = (
    <View className={`ml-auto ${isStacked ? "flex-row items-baseline gap-1" : "items-end"}`}>
      <Label variant="title" tone="primary">
        {count}
      </Label>
      <Label variant="caption" tone="soft">
        {LISTS[list].unit + (count === 1 ? "" : "s")}
      </Label>
    </View>
  );
  return (
    <>
      <Rank rank={rank} />
      {isStacked && total}
      <View
        className={`flex-row flex-wrap items-baseline gap-x-2 ${isStacked ? "w-full" : "min-w-0 flex-1"}`}
      >
        <Label variant="label" className="max-w-full">
          {player.name}
        </Label>
        {club && (
          <Label variant="caption" tone="soft" className="max-w-full">
            {club}
          </Label>
        )}
        <Label variant="caption" tone="soft" className="w-full">
          {LISTS[list].detail(player.figures)}
        </Label>
      </View>
      {!isStacked && total}
    </>
  );
}
