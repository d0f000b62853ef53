import { runChoices } from "../../../../core/cricket/index.js";
import Key from "./Key.js";
import KeyRow from "./KeyRow.js";

const ROWS = [
  runChoices({ declared: true }).map((runs) => ({ label: `${runs}D`, runs, declared: true })),
  [4, 6].map((runs) => ({ label: `All-run ${runs}`, runs, allRun: true })),
];

/** Declared runs, and a 4 or 6 that was run. Props: onChoose(outcome). */
export default function RareRunKeys({ onChoose }) {
  return ROWS.map((row) => (
    <KeyRow key={row[0].label}>
      {row.map(({ label, ...outcome }) => (
        <Key key={label} label={label} kind="tool" onPress={() => onChoose(outcome)} />
      ))}
    </KeyRow>
  ));
}
