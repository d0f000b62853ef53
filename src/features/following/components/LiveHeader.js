import { View } from "react-native";
import {
  cardsOf,
  latestCard,
  revisionText,
  scoreLine,
  taskText,
} from "../../../../core/cricket/reading.js";
import { sideText } from "../../../../core/live/totals.js";
import { Label, Panel, Placeholder, useTextScale } from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import {
  BestPerformers,
  PlayerOfTheMatch,
  occasionOf,
  NextBallBanners,
  ScoreHeader,
} from "../../scorecard/index.js";
import { contextTexts, lastWicketText } from "../text.js";

function FinalScore({ board }) {
  const isLarge = useTextScale() >= LARGE_TEXT;
  const notes = [revisionText(board), occasionOf(board)].filter(Boolean);
  return (
    <Panel className="gap-1 px-3 py-2">
      {/* Room for two lines each, so the totals stay put when the served page's font gives way. */}
      <View className="min-h-[3.25rem] justify-center">
        <Label variant={isLarge ? "heading" : "title"} tone="primary">
          {board.result}
        </Label>
      </View>
      {cardsOf(board).map((card) => (
        <View
          key={card.number}
          className="min-h-[2.5rem] flex-row flex-wrap content-center items-center justify-between gap-x-3"
        >
          <Label variant="label" className="shrink grow basis-[6rem]">
            {sideText(board, card)}
          </Label>
          <Label variant="title" className="ml-auto min-w-[7.5rem] shrink text-right">
            {scoreLine(card)}
          </Label>
        </View>
      ))}
      {notes.map((note) => (
        <Label key={note} variant="caption" tone="soft">
          {note}
        </Label>
      ))}
    </Panel>
  );
}

function ScoreSoFar({ board }) {
  const coming = board.coming && taskText(board);
  const notes = [...contextTexts(board), lastWicketText(board), occasionOf(board)].filter(Boolean);
  return (
    <View className="gap-2">
      <ScoreHeader board={board} />
      <NextBallBanners board={board} />
      {coming && (
        <Label variant="label" tone="chase">
          {coming}
        </Label>
      )}
      <View>
        {notes.map((note) => (
          <Label key={note} variant="caption" tone="soft">
            {note}
          </Label>
        ))}
      </View>
    </View>
  );
}

/**
 * Where the match stands, for someone who has just looked in.
 * - board: the match
 */
export default function LiveHeader({ board }) {
  if (board.result) {
    return (
      <View className="gap-2">
        <FinalScore board={board} />
        <PlayerOfTheMatch board={board} />
        <BestPerformers board={board} />
      </View>
    );
  }
  if (latestCard(board)) return <ScoreSoFar board={board} />;
  return (
    <Placeholder
      icon="time-outline"
      title="Play has not started"
      hint="The score shows here from the first ball."
    />
  );
}
