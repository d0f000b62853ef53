import { View } from "react-native";
import { latestCard } from "../../../../core/cricket/index.js";
import { Button, ScrollBody, useTextScale } from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import {
  BestPerformers,
  OverMarks,
  ResultPanel,
  ShareResult,
  Worm,
} from "../../scorecard/index.js";
import { PlayAgainButton } from "../../setup/index.js";
import CorrectionNotice from "./CorrectionNotice.js";
import TieOffer from "./TieOffer.js";

/** A completed or abandoned match. Props: match, board, flow, notice, onScorecard. */
export default function MatchOver({ match, board, flow, notice, onScorecard }) {
  const lastOver = latestCard(board)?.overByOver.at(-1);
  // Three large buttons would pin half of a small screen.
  const isLarge = useTextScale() >= LARGE_TEXT;
  const lesserActions = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Reopen"
        variant="outline"
        className="grow"
        onPress={() => flow.choose({ type: "reopen" })}
      />
      <Button label="Scorecard" variant="outline" className="grow" onPress={onScorecard} />
    </View>
  );
  const footer = (
    <>
      {!isLarge && lesserActions}
      <PlayAgainButton match={match} />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <ResultPanel board={board} />
      <CorrectionNotice text={notice} onUndo={flow.undoCorrection} />
      <TieOffer match={match} flow={flow} />
      <BestPerformers board={board} />
      <ShareResult board={board} />
      {isLarge && lesserActions}
      {lastOver && <OverMarks over={lastOver} onMarkPress={flow.openMark} />}
      <Worm board={board} />
    </ScrollBody>
  );
}
