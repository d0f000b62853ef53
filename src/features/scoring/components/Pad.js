import { View } from "react-native";
import BallKeys from "./BallKeys.js";
import Key from "./Key.js";
import KeyRow from "./KeyRow.js";
import UndoKey from "./UndoKey.js";

/** The fixed keys. Props: flow, setup, height, undoText (null for nothing), and what is allowed. */
export default function Pad({
  flow,
  setup: { mode, rules },
  height,
  undoText,
  canBowl,
  canSwap,
  inPlay,
}) {
  return (
    <View testID="pad" className="gap-1.5 px-4 pt-1 pb-2" style={{ minHeight: height }}>
      <KeyRow className="grow">
        <UndoKey text={undoText} onUndo={flow.tap} />
        {mode === "detailed" && !rules.oneBatter && (
          <Key
            label="Swap"
            kind="tool"
            hint="The batters change ends"
            disabled={!canSwap}
            onPress={() => flow.tap({ type: "swap" })}
          />
        )}
        <Key
          label="More"
          kind="tool"
          hint="Other runs, penalty runs, and End over"
          onPress={() => flow.open({ name: "more" })}
        />
        <Key
          label="Wicket"
          kind="wicket"
          disabled={!inPlay}
          onPress={() => flow.open({ name: "wicket" })}
        />
      </KeyRow>
      <BallKeys
        rules={rules}
        onBall={(outcome) => flow.tap({ type: "ball", ...outcome })}
        onStep={flow.open}
        isDisabled={() => !canBowl}
      />
    </View>
  );
}
