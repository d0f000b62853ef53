import { countText, positionOf } from "../../../../core/cricket/index.js";
import { filingText } from "../../../../core/series/filing.js";
import { Row } from "../../../components/index.js";
import { MODE_NAMES, rulesName } from "../../rules/index.js";

/** What was chosen on New Match, in a line. Props: match, onPress. */
export default function SetupRow({ match, onPress }) {
  const { mode, overs, rules } = match.setup;
  const { A, B } = positionOf(match).sides;
  const parts = [
    MODE_NAMES[mode],
    countText(overs, "over"),
    `${A.length} v ${B.length}`,
    rulesName(rules),
    filingText(match.filing),
  ].filter(Boolean);
  return (
    <Row label="Match setup" icon="options-outline" detail={parts.join(" · ")} onPress={onPress} />
  );
}
