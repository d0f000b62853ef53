import { View } from "react-native";
import { BYE_NAMES, CALL_NAMES } from "../../../../core/cricket/index.js";
import Key from "./Key.js";

const EXTRAS = [
  ...Object.entries(CALL_NAMES).map(([call, label]) => ({ label, outcome: { call } })),
  ...Object.entries(BYE_NAMES).map(([byes, label]) => ({ label, outcome: { byes } })),
];
const RUN_ROWS = [
  [3, 4, 6],
  [0, 1, 2],
];

/** The pad's three lower rows. Props: onRuns(runs), onStep(step), disabled. */
export default function BallKeys({ onRuns, onStep, disabled = false }) {
  return (
    <>
      <View className="grow flex-row gap-1.5">
        {EXTRAS.map(({ label, outcome }) => (
          <Key
            key={label}
            label={label}
            kind="extra"
            disabled={disabled}
            onPress={() => onStep({ name: "extra", outcome })}
          />
        ))}
      </View>
      {RUN_ROWS.map((row) => (
        <View key={row[0]} className="min-h-13 grow-3 flex-row gap-1.5">
          {row.map((runs) => (
            <Key key={runs} label={String(runs)} disabled={disabled} onPress={() => onRuns(runs)} />
          ))}
        </View>
      ))}
    </>
  );
}
