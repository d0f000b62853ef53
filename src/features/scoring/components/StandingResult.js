import { positionOf, resultOf, resultText } from "../../../../core/cricket/index.js";
import { Notice } from "../../../components/index.js";

/** For a reopened match that is still decided. Props: match. */
export default function StandingResult({ match }) {
  const result = resultText(resultOf(positionOf(match)), match.setup.teams);
  return <Notice tint="caution" text={`${result}. Correct a ball, or tap Finish.`} />;
}
