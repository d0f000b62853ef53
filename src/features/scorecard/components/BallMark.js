import { memo } from "react";
import { View } from "react-native";
import { boundaryOf, describe, readMark } from "../../../../core/cricket/index.js";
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
  const runs = `${ball.runs}${SHORT[ball.byes] ?? ""}`;
  const scored = ball.call ? [SHORT[ball.call], ball.runs > 0 && `+${runs}`] : [runs];
  if (!ball.dismissal) return { look: ball.call ?? ball.byes ?? boundaryOf(ball), lines: scored };
  const withWicket = (ball.call || ball.runs > 0) && scored.filter(Boolean).join("");
  return { look: "wicket", lines: ["W", withWicket] };
}

const FACES = {
  ball: ballFace,
  penalty: ({ runs }) => ({ look: 0, lines: ["Pen", `+${runs}`] }),
  retire: ({ hurt }) =>
    hurt ? { look: 0, lines: ["Ret"] } : { look: "wicket", lines: ["W", "Ret"] },
  earlyRunOut: () => ({ look: "wicket", lines: ["W", "RO"] }),
};

/** One mark of the feed. Props: mark, and for a ball that can be corrected, number and onPress. */
function BallMark({ mark, number, onPress }) {
  const entry = readMark(mark);
  const { look, lines } = FACES[entry.type](entry);
  const [top, bottom] = lines;
  const { box, tone } = LOOKS[look];
  const circle = `m-0.5 h-10 min-w-10 items-center justify-center rounded-full px-[5px] ${box}`;
  const text = (
    <Label variant={bottom ? "mark" : "key"} tone={tone} className="text-center">
      {bottom ? `${top}\n${bottom}` : top}
    </Label>
  );
  return onPress && entry.type === "ball" ? (
    <Tappable
      label={`Ball ${number}: ${bottom ? `${top} ${bottom}` : top}`}
      hint={`${describe(entry)}. Opens corrections.`}
      hitSlop={2}
      onPress={() => onPress(number)}
      className={circle}
    >
      {text}
    </Tappable>
  ) : (
    <View role="img" accessible aria-label={describe(entry)} className={circle}>
      {text}
    </View>
  );
}

export default memo(BallMark);
