import { positionOf, resultOf, resultText } from "../../../../core/cricket/index.js";
import { Button, Notice } from "../../../components/index.js";

/** For a reopened match that is still decided. Props: match, flow. */
export default function FinishOffer({ match, flow }) {
  const result = resultText(resultOf(positionOf(match)), match.setup.teams);
  return (
    <>
      <Notice tint="caution" text={`As it stands: ${result}. Correct it, or finish.`} />
      <Button label="Finish" onPress={() => flow.choose({ type: "finish" })} />
    </>
  );
}
