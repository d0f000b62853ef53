import { useWindowDimensions, View } from "react-native";
import BallKeys from "./BallKeys.js";
import Key from "./Key.js";
import UndoKey from "./UndoKey.js";

const SHARE_OF_SCREEN = 0.37;
const MOST_HEIGHT = 380;

/** The fixed keys. Props: flow, undoText (null when there is nothing to undo), and what is allowed. */
export default function Pad({ flow, undoText, canBowl, canSwap, inPlay }) {
  const { height } = useWindowDimensions();
  return (
    <View
      testID="pad"
      className="gap-1.5 px-4 pt-1 pb-2"
      style={{ minHeight: Math.min(height * SHARE_OF_SCREEN, MOST_HEIGHT) }}
    >
      <View className="grow flex-row gap-1.5">
        <UndoKey target={undoText} onPress={() => flow.tap({ type: "undo" })} />
        <Key
          label="Swap"
          kind="tool"
          hint="Swaps the strike"
          disabled={!canSwap}
          onPress={() => flow.tap({ type: "swap" })}
        />
        <Key
          label="More"
          kind="tool"
          hint="Other runs and penalties"
          disabled={!inPlay}
          onPress={() => flow.open({ name: "more" })}
        />
        <Key
          label="Wicket"
          kind="wicket"
          disabled={!inPlay}
          onPress={() => flow.open({ name: "wicket" })}
        />
      </View>
      <BallKeys
        onRuns={(runs) => flow.tap({ type: "ball", runs })}
        onStep={flow.open}
        disabled={!canBowl}
      />
    </View>
  );
}
