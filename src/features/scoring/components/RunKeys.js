// The keys of the sheets of runs. Each key is `{ label, outcome }`.
import { useState } from "react";
import { runChoices } from "../../../../core/cricket/index.js";
import { raiseTapShield } from "../../../components/index.js";
import Key from "./Key.js";
import KeyRow from "./KeyRow.js";

export const runKeys = (choices, prefix = "") =>
  choices.map((runs) => ({ label: `${prefix}${runs}`, outcome: { runs } }));

export const DECLARED_KEYS = runChoices({ declared: true }).map((runs) => ({
  label: `${runs}D`,
  outcome: { runs, declared: true },
}));

export const ALL_RUN_KEYS = [4, 6].map((runs) => ({
  label: `All-run ${runs}`,
  outcome: { runs, allRun: true },
}));

/** A row of them. Props: keys, Key's kind, onChoose(outcome), and children to stand before them. */
export function RunRow({ keys, kind = "run", onChoose, children }) {
  return (
    <KeyRow className={kind === "run" ? "min-h-14" : ""}>
      {children}
      {keys.map(({ label, outcome }) => (
        <Key key={label} label={label} kind={kind} onPress={() => onChoose(outcome)} />
      ))}
    </KeyRow>
  );
}

/**
 * Keeps `rows` of rare keys behind one key. Returns `opener`, the props of that Key, and `rare`, the
 * rows once it is pressed. Put them above it, so that no key moves.
 */
export function useRareKeys(rows, onChoose) {
  const [isOpen, setOpen] = useState(false);
  function toggle() {
    raiseTapShield();
    setOpen(!isOpen);
  }
  return {
    opener: { kind: "tool", "aria-expanded": isOpen, onPress: toggle },
    rare:
      isOpen &&
      rows.map((keys) => (
        <RunRow key={keys[0].label} keys={keys} kind="tool" onChoose={onChoose} />
      )),
  };
}
