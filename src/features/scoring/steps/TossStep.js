import { firstToBat, refusalOf } from "../../../../core/cricket/index.js";
import { Button, Notice } from "../../../components/index.js";
import { TossFields } from "../../setup/index.js";
import CorrectionPage from "../components/CorrectionPage.js";

const SIDES_CHANGE = {
  quick: "The two teams swap scores.",
  detailed: "The two teams swap scores. If a name is wrong after this, tap it.",
};

/** Corrects the toss of a match that has started. */
export default function TossStep({ page, match, flow, typed, onType }) {
  const setup = { ...match.setup, ...typed };
  const action = { type: "toss", ...typed };
  const isChanged = Object.keys(typed).some((field) => typed[field] !== match.setup[field]);
  const refusal = isChanged && refusalOf(match, action);
  const sidesChange = firstToBat(setup) !== firstToBat(match.setup);
  return (
    <CorrectionPage {...page} match={match} flow={flow} title="Toss">
      <TossFields setup={setup} onChange={onType} />
      {sidesChange && <Notice tint="caution" text={refusal?.message ?? SIDES_CHANGE[setup.mode]} />}
      <Button
        label="Save"
        disabled={Boolean(refusal)}
        onPress={() => (isChanged ? flow.choose(action) : flow.close())}
      />
    </CorrectionPage>
  );
}
