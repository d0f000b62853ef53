import { refusalOf } from "../../../../core/cricket/index.js";
import { Row } from "../../../components/index.js";

/** A row that does an action, or says why it cannot. Props: match, flow, action, those of Row. */
export default function ActionRow({ match, flow, action, ...props }) {
  return <Row refusal={refusalOf(match, action)} onPress={() => flow.choose(action)} {...props} />;
}
