import { memo } from "react";
import { View } from "react-native";
import { latestCard } from "../../../../core/cricket/reading.js";
import { Label, Tappable, useTextScale } from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import { bowlingText } from "../text.js";

// A name past each of these lengths is a size smaller, and wraps, so that two Mohammeds can be told
// apart.
const NAME_LENGTHS = [11, 17];
const SIZES = {
  usual: { names: ["label", "small", "small"], figures: "label" },
  medium: { names: ["heading", "label", "small"], figures: "heading" },
  large: { names: ["title", "label", "small"], figures: "title" },
  stacked: { names: ["title", "title", "heading"], figures: "title" },
};

/** A player, on a row that may be `shared`. A `legend` names the figures. */
const PlayerCell = memo(function PlayerCell({
  part,
  id,
  name = "–",
  figures,
  legend,
  size,
  shared,
  onPress,
}) {
  const onStrike = part === "Striker";
  const look = onStrike ? "border-primary bg-tint" : "border-line bg-card";
  const box = `min-h-11 grow flex-row flex-wrap content-center items-center justify-between rounded-xl border px-2 py-px ${shared ? "shrink basis-0 gap-x-1" : "gap-x-3"} ${look}`;
  const partLabel = (
    <Label variant="small" tone={onStrike ? "primary" : "soft"}>
      {part}
    </Label>
  );
  const hasSecondLine = Boolean(legend) || size === SIZES.stacked;
  const content = (
    <>
      <Label
        variant={size.names[NAME_LENGTHS.filter((most) => name.length > most).length]}
        className={shared ? "w-full" : "shrink grow"}
      >
        {name}
      </Label>
      {!shared && !hasSecondLine && partLabel}
      <Label variant={size.figures}>{figures}</Label>
      {shared && partLabel}
      {hasSecondLine && (
        <View className="w-full flex-row flex-wrap justify-between gap-x-3">
          {partLabel}
          {legend && (
            <Label variant="small" tone="soft">
              {legend}
            </Label>
          )}
        </View>
      )}
    </>
  );
  return id && onPress ? (
    <Tappable
      testID={part}
      instant
      hint="Rename or change this player"
      onPress={() => onPress(id)}
      className={box}
    >
      {content}
    </Tappable>
  ) : (
    <View testID={part} className={box}>
      {content}
    </View>
  );
});

/**
 * The batters and the bowler, while there are any. Their rows share whatever height is spare.
 * Props: board, size (a key of SIZES), onPlayerPress(id).
 */
export default function Crease({ board, size = "usual", onPlayerPress }) {
  const sideBySide = useTextScale() < LARGE_TEXT && size !== "stacked";
  const { batting, bowling, closed, ballsPerOver } = latestCard(board);
  if (board.mode === "quick" || closed) return null;

  function cell(id, lines, figuresOf) {
    const line = lines.find((each) => each.id === id);
    return {
      id,
      size: SIZES[size],
      name: board.players[id],
      figures: line && figuresOf(line),
      onPress: onPlayerPress,
    };
  }
  const batter = (id) => cell(id, batting, ({ runs, balls }) => `${runs} (${balls})`);
  const batters = (
    <>
      <PlayerCell part="Striker" shared={sideBySide} {...batter(board.striker)} />
      {!board.rules.oneBatter && (
        <PlayerCell
          part="Non-striker"
          shared={sideBySide}
          {...batter(board.nonStriker)}
          name={board.players[board.nonStriker] ?? "Nobody"}
        />
      )}
    </>
  );
  return (
    <View className="grow gap-1">
      {sideBySide ? <View className="grow flex-row gap-1">{batters}</View> : batters}
      <PlayerCell
        part="Bowler"
        legend="O-M-R-W"
        {...cell(board.bowler, bowling, (line) => bowlingText(line, ballsPerOver))}
      />
    </View>
  );
}
