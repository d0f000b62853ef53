import { View } from "react-native";
import { Button, ScrollBody, useTextScale } from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import { BestPerformers, PlayerOfTheMatch, ResultPanel, Worm } from "../../scorecard/index.js";
import CorrectionNotice from "./CorrectionNotice.js";
import FielderChips from "./FielderChips.js";
import NextMatchButton from "./NextMatchButton.js";
import TieOffer, { isTied } from "./TieOffer.js";

/** A completed or abandoned match. Props: match, board, flow, notice, onScorecard. */
export default function MatchOver({ match, board, flow, notice, onScorecard }) {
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
      <NextMatchButton match={match} variant={isTied(match) ? "outline" : "primary"} />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <ResultPanel board={board} />
      <CorrectionNotice text={notice} onUndo={flow.undoCorrection} />
      <TieOffer match={match} flow={flow} />
      <FielderChips match={match} flow={flow} />
      <PlayerOfTheMatch board={board} onChange={() => flow.open({ name: "playerOfTheMatch" })} />
      <BestPerformers board={board} />
      {isLarge && lesserActions}
      <Worm board={board} />
    </ScrollBody>
  );
}
