// The parts of an innings' card, for the tabs and the image. Each takes the props card and board,
// and a table also takes FiguresTable's `room` and, where names can be tapped, onPlayerPress(id, innings).
import { View } from "react-native";
import {
  countText,
  dismissalText,
  extrasText,
  isClosed,
  isInPairs,
  notBattedOf,
  oversText,
  partnershipsOf,
  runsPerOver,
  strikeRate,
  totalExtras,
} from "../../../../core/cricket/reading.js";
import { orDash } from "../text.js";
import Fact from "./Fact.js";
import FiguresTable from "./FiguresTable.js";

// Only a viewer's board has a code.
const opensFigures = (board) => isClosed(board.state) || Boolean(board.code);

const playerLine = (id, { card, board, onPlayerPress }) => ({
  id,
  name: board.players[id],
  press: onPlayerPress && {
    testID: `line-${card.number}-${id}`,
    label: opensFigures(board) ? board.players[id] : `Correct ${board.players[id]}`,
    onPress: () => onPlayerPress(id, card.number),
  },
});

/** What the total holds beside the batters' runs. */
export function ExtrasAndLosses({ card: { extras, bonus, deducted, wickets } }) {
  const kinds = extrasText(extras);
  return (
    <>
      {kinds !== "" && <Fact name="Extras" value={totalExtras(extras)} note={kinds} />}
      {bonus > 0 && <Fact name="Double runs" value={bonus} />}
      {deducted > 0 && (
        <Fact name="Runs lost" value={-deducted} note={`For ${countText(wickets, "wicket")}`} />
      )}
    </>
  );
}

export function Partnerships({ card, board, room }) {
  const inPairs = isInPairs(card, board);
  const lines = partnershipsOf(card, board).map(({ name, runs, balls, wickets }, id) => ({
    id,
    name,
    figures: inPairs ? [runs, balls, wickets] : [runs, balls],
  }));
  if (lines.length === 0) return null;
  return (
    <View className="border-t border-line">
      <FiguresTable
        heading={inPairs ? "Pairs" : "Partnerships"}
        columns={inPairs ? ["R", "B", "W"] : ["R", "B"]}
        lines={lines}
        room={room}
      />
    </View>
  );
}

export function Batting(props) {
  const { card, board, room } = props;
  const notBatted = notBattedOf(card, board);
  const lines = card.batting.map((line) => ({
    ...playerLine(line.id, props),
    note: dismissalText(line, board.players),
    figures: [
      line.runs,
      line.balls,
      line.fours,
      line.sixes,
      orDash(strikeRate(line.runs, line.balls)),
    ],
  }));
  return (
    <>
      <FiguresTable
        heading="Batter"
        columns={["R", "B", "4s", "6s", "SR"]}
        lines={lines}
        room={room}
      />
      <ExtrasAndLosses card={card} />
      {isInPairs(card, board) && <Partnerships {...props} />}
      {notBatted.names.length > 0 && (
        <Fact name={notBatted.title} note={notBatted.names.join(", ")} />
      )}
    </>
  );
}

export function Bowling(props) {
  const { bowling, ballsPerOver } = props.card;
  const lines = bowling.map(({ id, legalBalls, maidens, runs, wickets }) => ({
    ...playerLine(id, props),
    figures: [
      oversText(legalBalls, ballsPerOver),
      maidens,
      runs,
      wickets,
      orDash(runsPerOver(runs, legalBalls, ballsPerOver)),
    ],
  }));
  return (
    <FiguresTable
      heading="Bowler"
      columns={["O", "M", "R", "W", "Econ"]}
      lead="W"
      lines={lines}
      room={props.room}
    />
  );
}
