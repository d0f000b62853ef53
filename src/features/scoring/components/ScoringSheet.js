import { Sheet } from "../../../components/index.js";
import { deliveryFor } from "../delivery.js";
import { STEPS } from "../steps/index.js";

/** The one sheet, showing the last of its steps. Props: match, flow, steps, error, onDismiss. */
export default function ScoringSheet({ match, flow, steps, error, onDismiss }) {
  const { name, ...fields } = steps.at(-1);
  const Step = STEPS[name];
  const delivery = deliveryFor(match, steps.find((step) => step.correction)?.correction);
  return (
    <Sheet onDismiss={onDismiss}>
      <Step
        {...fields}
        page={{ error, onClose: onDismiss, onBack: steps.length > 1 ? flow.back : undefined }}
        match={match}
        flow={flow}
        delivery={delivery}
        enter={(outcome) => flow.choose(delivery.actionFor(outcome))}
      />
    </Sheet>
  );
}
