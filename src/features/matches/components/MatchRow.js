import { memo, useState } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { View } from "react-native";
import { Label, PANEL, Tappable } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useShownStore } from "../../../hooks/useShownStore.js";
import { PROBLEMS } from "../problems.js";
import MatchSummary from "./MatchSummary.js";

const DELETE_ACTION = [{ name: "longpress", label: "Delete" }];

/** A match in the list. Props: id, MatchSummary's latest, and onOpen and onHold, which get `{ id, match }`. */
function MatchRow({ id, latest, onOpen, onHold }) {
  const { matches } = useServices();
  const { status, match, unsaved } = useShownStore(matches.open(id).view);
  // In a browser, letting go of a long-press is also a click, on whatever is under the finger.
  const [held, setHeld] = useState(false);
  const hold = () => onHold({ id, match });
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .withTestId(`hold-${id}`)
    .onStart(() => {
      setHeld(true);
      hold();
    });
  if (status === "loading") return <View className={`h-28 ${PANEL}`} />;
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <Tappable
        testID="match-row"
        hint="Opens the match. Hold to delete it."
        accessibilityActions={DELETE_ACTION}
        onAccessibilityAction={hold}
        onKeyDown={({ key }) => (key === "Delete" ? hold() : setHeld(false))}
        onPressIn={() => setHeld(false)}
        onTouchEnd={(event) => held && event.cancelable && event.preventDefault()}
        onPress={() => !held && onOpen({ id, match })}
        className={`min-h-28 justify-center gap-1 px-4 py-3 ${PANEL}`}
      >
        {match ? (
          <MatchSummary match={match} latest={latest} unsaved={unsaved} />
        ) : (
          <>
            <Label variant="heading" tone="danger">
              {PROBLEMS[status].title}
            </Label>
            <Label tone="soft">{PROBLEMS[status].hint}</Label>
          </>
        )}
      </Tappable>
    </GestureDetector>
  );
}

export default memo(MatchRow);
