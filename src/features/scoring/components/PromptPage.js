import { View } from "react-native";
import { latestCard, refusalOf, scoreLine, scoreboardOf } from "../../../../core/cricket/index.js";
import { Row, SheetPage } from "../../../components/index.js";
import CorrectionNotice from "./CorrectionNotice.js";
import UndoRow from "./UndoRow.js";

const ONE_MORE = { type: "oneMore" };

/** A prompt, with the score above and the ways back below. Props: match, flow, notice, SheetPage's. */
export default function PromptPage({ match, flow, notice, ...page }) {
  const footer = (
    <>
      <CorrectionNotice text={notice} />
      <View className="flex-row gap-2">
        <UndoRow match={match} flow={flow} className="flex-1" />
        {!refusalOf(match, ONE_MORE) && (
          <Row label="One more ball" className="flex-1" onPress={() => flow.choose(ONE_MORE)} />
        )}
      </View>
    </>
  );
  return (
    <SheetPage subtitle={scoreLine(latestCard(scoreboardOf(match)))} footer={footer} {...page} />
  );
}
