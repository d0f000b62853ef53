import { memo } from "react";
import { View } from "react-native";
import { DISMISSALS, boundaryOf, describe } from "../../../../core/cricket/reading.js";
import { Label, Tappable } from "../../../components/index.js";

const LOOKS = {
  wicket: { box: "bg-wicket", tone: "onFill" },
  4: { box: "bg-four", tone: "onFill" },
  6: { box: "bg-six", tone: "onFill" },
  wide: { box: "bg-wide", tone: "onWide" },
  noball: { box: "bg-noball", tone: "onFill" },
  bye: { box: "bg-bye", tone: "onFill" },
  legbye: { box: "bg-legbye", tone: "onFill" },
  0: { box: "border border-key-line bg-run-key", tone: "ink" },
};
const SHORT = { wide: "Wd", noball: "Nb", bye: "b", legbye: "lb" };

function ballFace(ball) {
  const runs = `${ball.runs}${SHORT[ball.byes] ?? (ball.declared ? "D" : "")}`;
  const scored = ball.call ? [SHORT[ball.call], ball.runs > 0 && `+${runs}`] : [runs];
  if (!ball.dismissal) return { look: ball.call ?? ball.byes ?? boundaryOf(ball), lines: scored };
  const withWicket = (ball.call || ball.runs > 0) && scored.filter(Boolean).join("");
  return { look: "wicket", lines: ["W", withWicket] };
}

const FACES = {
  ball: ballFace,
  penalty: ({ runs }) => ({ look: 0, lines: ["Pen", runs > 0 ? `+${runs}` : `−${-runs}`] }),
  retire: ({ dismissal }) =>
    !DISMISSALS[dismissal].wicket
      ? { look: 0, lines: ["Ret"] }
      : { look: "wicket", lines: ["W", "Ret"] },
  earlyRunOut: () => ({ look: "wicket", lines: ["W", "RO"] }),
  timedOut: () => ({ look: "wicket", lines: ["W", "TO"] }),
  unknown: ({ text }) => ({ look: 0, lines: [text] }),
};

// It takes only plain values, because the replay after an Undo or a correction makes every mark anew.
const Circle = memo(function Circle({
  type,
  number,
  look,
  top,
  bottom,
  description,
  small,
  instant,
  onPress,
}) {
  const { box, tone } = LOOKS[look];
  const circle = `m-0.5 ${small ? "min-h-8 min-w-8" : "h-10 min-w-10"} items-center justify-center rounded-full px-[5px] ${box}`;
  const text = (
    <Label variant={bottom ? "mark" : "key"} tone={tone} className="text-center">
      {bottom ? `${top}\n${bottom}` : top}
    </Label>
  );
  return onPress ? (
    <Tappable
      label={type === "ball" ? `Ball ${number}: ${bottom ? `${top} ${bottom}` : top}` : description}
      hint={`${description}. Opens corrections.`}
      hitSlop={2}
      instant={instant}
      onPress={() => onPress({ type, number })}
      className={circle}
    >
      {text}
    </Tappable>
  ) : (
    <View role="img" accessible aria-label={description} className={circle}>
      {text}
    </View>
  );
});

/**
 * One mark of the feed. Props: mark, small, and, where it can be corrected, onPress({ type, number })
 * and Tappable's instant.
 */
export default function BallMark({ mark, small = false, instant = false, onPress }) {
  const { look, lines } = FACES[mark.type](mark);
  const below = [lines[1], mark.doubled && "×2"].filter(Boolean).join(" ");
  return (
    <Circle
      type={mark.type}
      number={mark.number}
      look={look}
      top={lines[0]}
      bottom={below}
      description={describe(mark)}
      small={small}
      instant={instant}
      onPress={onPress}
    />
  );
}
