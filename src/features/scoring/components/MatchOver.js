import { View } from "react-native";
import { Button, ScrollBody } from "../../../components/index.js";
import { InningsBand, ResultBand } from "../../scorecard/index.js";
import { PlayAgainButton } from "../../setup/index.js";
import CorrectionNotice from "./CorrectionNotice.js";
import TieOffer from "./TieOffer.js";

/** A completed or abandoned match. Props: match, board, flow, notice, onScorecard, the score header as children. */
export default function MatchOver({ match, board, flow, notice, onScorecard, children }) {
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Reopen"
        variant="outline"
        className="grow"
        onPress={() => flow.choose({ type: "reopen" })}
      />
      <Button label="Scorecard" variant="outline" className="grow" onPress={onScorecard} />
      <PlayAgainButton match={match} className="w-full" />
    </View>
  );
  return (
    <ScrollBody footer={footer}>
      <ResultBand board={board} />
      <CorrectionNotice text={notice} onUndo={flow.undoCorrection} />
      <TieOffer match={match} flow={flow} />
      {board.innings.length > 1 && (
        <InningsBand
          title={board.teams[board.innings[0].team]}
          innings={board.innings[0]}
          className="rounded-xl"
        />
      )}
      {children}
    </ScrollBody>
  );
}
