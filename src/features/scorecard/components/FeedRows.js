// The rows of the Balls tab. `names` is the board's players, and each handler is the scorer's.
import { View } from "react-native";
import { commentaryOf, countText, scoreText, spellsOf } from "../../../../core/cricket/reading.js";
import { Label, Tappable } from "../../../components/index.js";
import BallMark from "./BallMark.js";

/** The bowler of an `over`, from the ball with this `number` on. */
function Bowler({ name, over, number, onPress }) {
  return onPress ? (
    <Tappable
      label={`Over ${over} bowler: ${name}`}
      hint="Change who bowled"
      onPress={() => onPress({ number })}
      className="min-h-11 min-w-11 shrink justify-center"
    >
      <Label tone="primary" className="underline">
        {name}
      </Label>
    </Tappable>
  ) : (
    <Label tone="soft" className="shrink">
      {name}
    </Label>
  );
}

/** An over's runs, its bowlers and the score after it. Props: over, names, onBowlerPress({ number }). */
export function OverHeading({ over, names, onBowlerPress }) {
  const { number, runs, total, wickets } = over;
  return (
    <View
      testID="over"
      className="mt-2 mb-1 min-h-11 flex-row flex-wrap content-center items-center gap-x-3 rounded-xl border border-line bg-card px-3"
    >
      <Label role="heading" aria-level={3} variant="label" className="shrink">
        {`Over ${number} · ${countText(runs, "run")}`}
      </Label>
      {spellsOf(over).map((ball, index) => (
        <Bowler
          key={index}
          name={names[ball.bowler]}
          over={number}
          number={ball.number}
          onPress={onBowlerPress}
        />
      ))}
      <Label variant="label" className="ml-auto">
        {scoreText({ runs: total, wickets })}
      </Label>
    </View>
  );
}

/** A ball or an event, in words. Props: mark, names, onPress(mark). */
export function BallLine({ mark, names, onPress }) {
  return (
    <View className="flex-row items-center">
      <BallMark mark={mark} onPress={onPress} />
      <View className="min-h-11 flex-1 justify-center py-0.5 pl-2">
        <Label>{commentaryOf(mark, names)}</Label>
        {onPress && (
          // For the thumb alone: a keyboard or a screen reader has the mark.
          <Tappable
            aria-hidden
            tabIndex={-1}
            onPress={() => onPress(mark)}
            className="absolute top-0 left-0 size-full active:bg-page"
          />
        )}
      </View>
    </View>
  );
}

/** An over's marks, side by side. Props: marks, onPress(mark). */
export function MarkRow({ marks, onPress }) {
  return (
    <View className="flex-row flex-wrap">
      {marks.map((mark, index) => (
        <BallMark key={index} mark={mark} onPress={onPress} />
      ))}
    </View>
  );
}
