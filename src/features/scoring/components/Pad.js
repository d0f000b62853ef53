import { memo, useCallback } from "react";
import { useWindowDimensions, View } from "react-native";
import BallKeys from "./BallKeys.js";
import Key from "./Key.js";
import UndoKey from "./UndoKey.js";

const SHARE_OF_SCREEN = 0.37;
const MOST_HEIGHT = 380;

const StillKey = memo(Key);

/** The fixed keys. Props: flow, undoText (null when there is nothing to undo), and what is allowed. */
function Pad({ flow, undoText, canBowl, canSwap, inPlay }) {
  const { height } = useWindowDimensions();
  const onRuns = useCallback((runs) => flow.tap({ type: "ball", runs }), [flow]);
  const onSwap = useCallback(() => flow.tap({ type: "swap" }), [flow]);
  const onMore = useCallback(() => flow.open({ name: "more" }), [flow]);
  const onWicket = useCallback(() => flow.open({ name: "wicket" }), [flow]);
  return (
    <View
      testID="pad"
      className="gap-1.5 px-4 pt-1 pb-2"
      style={{ minHeight: Math.min(height * SHARE_OF_SCREEN, MOST_HEIGHT) }}
    >
      <View className="grow flex-row gap-1.5">
        <UndoKey target={undoText} onPress={() => flow.tap({ type: "undo" })} />
        <StillKey
          label="Swap"
          kind="tool"
          hint="Swaps the strike"
          disabled={!canSwap}
          onPress={onSwap}
        />
        <StillKey
          label="More"
          kind="tool"
          hint="Other runs and penalties"
          disabled={!inPlay}
          onPress={onMore}
        />
        <StillKey label="Wicket" kind="wicket" disabled={!inPlay} onPress={onWicket} />
      </View>
      <BallKeys onRuns={onRuns} onStep={flow.open} disabled={!canBowl} />
    </View>
  );
}

export default memo(Pad);
