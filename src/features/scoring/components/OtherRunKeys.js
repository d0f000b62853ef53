import Key from "./Key.js";
import { ALL_RUN_KEYS, DECLARED_KEYS, RunRow, runKeys, useRareKeys } from "./RunKeys.js";

const [ALL_RUN_FOUR, ALL_RUN_SIX] = ALL_RUN_KEYS;

/** The runs off the bat that the pad has no key for. Props: onChoose(outcome). */
export default function OtherRunKeys({ onChoose }) {
  const { opener, rare } = useRareKeys([[ALL_RUN_SIX, ...runKeys([8, 9])]], onChoose);
  return (
    <>
      {rare}
      <RunRow keys={DECLARED_KEYS} kind="tool" onChoose={onChoose}>
        <Key label="Other" {...opener} />
      </RunRow>
      <RunRow keys={runKeys([5, 7])} onChoose={onChoose}>
        <Key
          label={ALL_RUN_FOUR.label}
          kind="tool"
          onPress={() => onChoose(ALL_RUN_FOUR.outcome)}
        />
      </RunRow>
    </>
  );
}
