import { obstacleTo } from "../../../../core/cricket/index.js";
import { Row } from "../../../components/index.js";

/**
 * A row that does an action, or says why it cannot. Props: match, flow, action, `rare` (it is left
 * out instead), and those of Row.
 */
export default function ActionRow({ match, flow, action, rare = false, ...props }) {
  const refusal = obstacleTo(match, action);
  if (rare && refusal) return null;
  return <Row refusal={refusal} onPress={() => flow.choose(action)} {...props} />;
}
