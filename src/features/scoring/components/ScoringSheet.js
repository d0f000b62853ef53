import { useState } from "react";
import { scoreboardOf } from "../../../../core/cricket/index.js";
import { Sheet } from "../../../components/index.js";
import { momentOf } from "../moment.js";
import { STEPS } from "../steps/index.js";

/** The one sheet, showing the last of its steps. Props: match, flow, steps, error, notice, onDismiss. */
export default function ScoringSheet({ match, flow, steps, error, notice, onDismiss }) {
  // Kept here, so that what was typed on a step is still there on coming Back to it.
  const [typed, setTyped] = useState(() => new Map());
  const step = steps.at(-1);
  const { name, ...fields } = step;
  const Step = STEPS[name];
  const moment = momentOf(match, steps.find((each) => each.correction)?.correction);
  return (
    <Sheet onDismiss={onDismiss}>
      <Step
        key={steps.length}
        {...fields}
        page={{ error, onClose: onDismiss, onBack: steps.length > 1 ? flow.back : undefined }}
        match={match}
        names={scoreboardOf(match).players}
        flow={flow}
        notice={notice}
        moment={moment}
        enter={(outcome) => flow.choose(moment.ballAction(outcome))}
        typed={typed.get(step) ?? {}}
        onType={(values) =>
          setTyped((all) => new Map(all).set(step, { ...all.get(step), ...values }))
        }
      />
    </Sheet>
  );
}
