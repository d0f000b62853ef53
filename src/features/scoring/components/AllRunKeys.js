import Key from "./Key.js";
import KeyRow from "./KeyRow.js";

/** A 4 or 6 that was run, and so is no boundary. Props: onChoose({ runs, allRun }). */
export default function AllRunKeys({ onChoose }) {
  return (
    <KeyRow>
      {[4, 6].map((runs) => (
        <Key
          key={runs}
          label={`All-run ${runs}`}
          kind="tool"
          onPress={() => onChoose({ runs, allRun: true })}
        />
      ))}
    </KeyRow>
  );
}
