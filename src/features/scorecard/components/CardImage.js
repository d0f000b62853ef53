import { View } from "react-native";
import { fallTexts, fixtureText, totalsOf } from "../../../../core/cricket/reading.js";
import { Label, Panel, useTextScale } from "../../../components/index.js";
import Worm from "../charts/Worm.js";
import { occasionOf } from "../text.js";
import BestPerformers from "./BestPerformers.js";
import Fact from "./Fact.js";
import InningsBand from "./InningsBand.js";
import { Batting, Bowling, ExtrasAndLosses } from "./InningsFigures.js";
import MatchTerms from "./MatchTerms.js";
import PlayerOfTheMatch from "./PlayerOfTheMatch.js";
import ResultPanel from "./ResultPanel.js";

const COLUMN_WIDTH = 440;
const TABLE_ROOM = 380;

// Chats shrink an image by its longer side, so the innings stand side by side.
const columnsOf = ({ mode, innings }) => (mode === "detailed" && innings.length === 2 ? 2 : 1);

export const imageWidthOf = (board) => COLUMN_WIDTH * columnsOf(board);

function Innings({ card, board }) {
  const room = TABLE_ROOM * useTextScale();
  const isDetailed = board.mode === "detailed";
  const fall = fallTexts(card, board).map((text) => text.replace(" (", "\u00a0("));
  return (
    <Panel className="grow overflow-hidden">
      <InningsBand card={card} board={board} />
      {isDetailed ? (
        <Batting card={card} board={board} room={room} />
      ) : (
        <ExtrasAndLosses card={card} />
      )}
      {fall.length > 0 && <Fact name="Fall of wickets" note={fall.join(" · ")} />}
      {isDetailed && (
        <View className="border-t border-line">
          <Bowling card={card} board={board} room={room} />
        </View>
      )}
    </Panel>
  );
}

/** The whole card, laid out to be one image. Props: board. */
export default function CardImage({ board }) {
  const [row, cell] =
    columnsOf(board) === 2 ? ["flex-row gap-4", "flex-1 gap-4"] : ["gap-4", "gap-4"];
  return (
    <View className="gap-4 p-4">
      <View>
        <Label variant="title">{fixtureText(board.teams)}</Label>
        <Label tone="soft">{occasionOf(board)}</Label>
      </View>
      <View className={row}>
        <View className={cell}>
          <ResultPanel board={board} />
          <PlayerOfTheMatch board={board} />
          <BestPerformers board={board} />
        </View>
        <View className={cell}>
          <Worm board={board} />
          <MatchTerms board={board} />
        </View>
      </View>
      {totalsOf(board).map(({ title, sides }) => (
        <View key={title} className={row}>
          {sides.map(
            ({ team, card }) =>
              card && (
                <View key={team} className={cell}>
                  <Innings card={card} board={board} />
                </View>
              )
          )}
        </View>
      ))}
      <Label variant="small" tone="soft" className="text-center">
        Live Cricket Scoring
      </Label>
    </View>
  );
}
