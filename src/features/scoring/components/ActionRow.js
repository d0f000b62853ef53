import { useDeferredValue } from "react";
import { obstacleTo } from "../../../../core/cricket/index.js";
import { Row } from "../../../components/index.js";

/**
 * A row that does an action, or says why it cannot. Props: match, flow, action, those of Row, and
 * - rare: it is left out instead
 * - slow: the action replays the log, so it is tried only once the row is on screen
 */
export default function ActionRow({ match, flow, action, rare = false, slow = false, ...props }) {
  const isTried = useDeferredValue(true, !slow);
  const refusal = isTried ? obstacleTo(match, action) : null;
  if (rare && refusal) return null;
  return <Row refusal={refusal} onPress={() => flow.choose(action)} {...props} />;
}
