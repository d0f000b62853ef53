import { BYE_NAMES, CALL_NAMES } from "../../../../core/cricket/index.js";
import Key from "./Key.js";
import KeyRow from "./KeyRow.js";
import { DECLARED_KEYS, runKeys } from "./RunKeys.js";

const CALLS = Object.entries(CALL_NAMES).map(([call, label]) => ({ label, outcome: { call } }));
const BYES = Object.entries(BYE_NAMES).map(([byes, label]) => ({ label, outcome: { byes } }));
const DECLARED = DECLARED_KEYS.slice(0, 2);
const RUN_ROWS = [
  [3, 4, 6],
  [0, 1, 2],
].map((row) => runKeys(row));

function extraRows({ byes, declaredRuns }) {
  if (!declaredRuns) return [byes ? [...CALLS, ...BYES] : CALLS];
  return byes ? [[...CALLS, ...BYES], DECLARED] : [[...CALLS, ...DECLARED]];
}

/** Each key's `label`, and its `outcome`, which for an extra still lacks the runs. */
export const ballKeysFor = (rules) => [...extraRows(rules), ...RUN_ROWS].flat();

/** The pad's lower rows. Props: rules, onBall(outcome), onStep(step), isDisabled(label). */
export default function BallKeys({ rules, onBall, onStep, isDisabled }) {
  const rowOf = (keys, kind, className) => (
    <KeyRow key={keys[0].label} className={className}>
      {keys.map(({ label, outcome }) => (
        <Key
          key={label}
          label={label}
          kind={kind}
          disabled={isDisabled(label)}
          onPress={() => ("runs" in outcome ? onBall(outcome) : onStep({ name: "extra", outcome }))}
        />
      ))}
    </KeyRow>
  );
  return (
    <>
      {extraRows(rules).map((keys) => rowOf(keys, "extra", "grow"))}
      {RUN_ROWS.map((keys) => rowOf(keys, "run", "min-h-13 grow-3"))}
    </>
  );
}
