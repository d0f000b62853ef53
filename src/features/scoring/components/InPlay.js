import { ScrollView, View } from "react-native";
import {
  awaited,
  describeBriefly,
  positionOf,
  resultOf,
  resultText,
  undoTarget,
} from "../../../../core/cricket/index.js";
import { Button, Notice } from "../../../components/index.js";
import { FreeHitBanner } from "../../scorecard/index.js";
import CorrectionNotice from "./CorrectionNotice.js";
import Pad from "./Pad.js";

const REMINDERS = { batter: "Choose the new batter", bowler: "Choose the next bowler" };

/** The score above the pad. Props: match, board, flow, notice, and the score header as children. */
export default function InPlay({ match, board, flow, notice, children }) {
  const next = awaited(match);
  const undoable = undoTarget(match);
  return (
    <>
      <ScrollView testID="score-area" tabIndex={0} contentContainerClassName="px-4">
        {children}
      </ScrollView>
      <View className="gap-1 px-4">
        <CorrectionNotice text={notice} />
        {board.freeHit && <FreeHitBanner />}
        {REMINDERS[next] && <Button label={REMINDERS[next]} onPress={flow.prompt} />}
        {next === "finish" && (
          <>
            <Notice
              tint="caution"
              text={`As it stands: ${resultText(resultOf(positionOf(match)), board.teams)}. Correct it, or finish.`}
            />
            <Button label="Finish" onPress={() => flow.choose({ type: "finish" })} />
          </>
        )}
      </View>
      <Pad
        flow={flow}
        setup={match.setup}
        undoText={undoable && describeBriefly(undoable)}
        canBowl={next === "ball"}
        canSwap={Boolean(board.striker && board.nonStriker)}
        inPlay={next !== "finish"}
      />
    </>
  );
}
