import { memo } from "react";
import { View } from "react-native";
import { latestCard } from "../../../../core/cricket/index.js";
import { Label, Tappable, useTextScale } from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import { bowlingText } from "../text.js";

// A longer name is a size smaller and wraps, so that two Mohammeds can be told apart.
const SHORT_NAME = 12;
const SIZES = {
  usual: { short: "label", long: "small", figures: "label" },
  large: { short: "title", long: "heading", figures: "title" },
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
  const box = `min-h-11 grow justify-center rounded-xl border px-2 py-px ${shared ? "shrink basis-0" : ""} ${onStrike ? "border-primary bg-tint" : "border-line bg-card"}`;
  const nameLabel = (
    <Label
      variant={name.length > SHORT_NAME ? size.long : size.short}
      className={shared ? "" : "shrink grow"}
    >
      {name}
    </Label>
  );
  const figuresLabel = <Label variant={size.figures}>{figures}</Label>;
  const partLabel = (
    <Label variant="small" tone={onStrike ? "primary" : "soft"}>
      {part}
    </Label>
  );
  const line = `flex-row flex-wrap items-baseline justify-between ${shared ? "gap-x-1" : "gap-x-3"}`;
  const content = shared ? (
    <>
      {nameLabel}
      <View className={line}>
        {figuresLabel}
        {partLabel}
      </View>
    </>
  ) : (
    <>
      <View className={line}>
        {nameLabel}
        {!legend && partLabel}
        {figuresLabel}
      </View>
      {legend && (
        <View className={line}>
          {partLabel}
          <Label variant="small" tone="soft">
            {legend}
          </Label>
        </View>
      )}
    </>
  );
  return id && onPress ? (
    <Tappable
      testID={part}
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

/** The batters and the bowler, while there are any. Props: board, large, onPlayerPress(id). */
export default function Crease({ board, large = false, onPlayerPress }) {
  const sideBySide = useTextScale() < LARGE_TEXT;
  const { batting, bowling, closed, ballsPerOver } = latestCard(board);
  if (board.mode === "quick" || closed) return null;

  function cell(id, lines, figuresOf) {
    const line = lines.find((each) => each.id === id);
    const size = large ? SIZES.large : SIZES.usual;
    return {
      id,
      size,
      name: board.players[id],
      figures: line && figuresOf(line),
      onPress: onPlayerPress,
    };
  }
  const batter = (id) => cell(id, batting, ({ runs, balls }) => `${runs} (${balls})`);
  return (
    <View className={`gap-1 ${large ? "grow" : ""}`}>
      <View className={`grow gap-1 ${sideBySide ? "flex-row" : ""}`}>
        <PlayerCell part="Striker" shared={sideBySide} {...batter(board.striker)} />
        {!board.rules.oneBatter && (
          <PlayerCell
            part="Non-striker"
            shared={sideBySide}
            {...batter(board.nonStriker)}
            name={board.players[board.nonStriker] ?? "Nobody"}
          />
        )}
      </View>
      <PlayerCell
        part="Bowler"
        legend="O-M-R-W"
        {...cell(board.bowler, bowling, (line) => bowlingText(line, ballsPerOver))}
      />
    </View>
  );
}
