// Marks as short text, for snapshots and scripts: "4", "wd+1", "nb+2lb", "0 caught", "double 6".
import { BALL_DISMISSALS } from "./dismissals.js";
import { outcomeOf } from "./outcome.js";

const CALL_WORDS = { wide: "wd", noball: "nb" };
const BYE_WORDS = { bye: "b", legbye: "lb" };
const RETIREMENT_WORDS = {
  "retired hurt": "hurt",
  "retired not out": "notout",
  "retired out": "out",
};
const EVENT_WORDS = { earlyRunOut: "early-runout", timedOut: "timed-out" };
const meaningOf = (words, word) => Object.keys(words).find((key) => words[key] === word);

const BALL = new RegExp(
  `^(double )?(?:(wd|nb)(?:\\+(?=\\d)|(?= |$))|(?=\\d))(?:(\\d+)(r|b|lb|d)?)?(?: (${BALL_DISMISSALS.join("|")}))?$`
);

function writeBall({ call, runs, byes, allRun, declared, doubled, dismissal }) {
  const scored = `${runs}${BYE_WORDS[byes] ?? (declared ? "d" : allRun ? "r" : "")}`;
  const text = call ? CALL_WORDS[call] + (runs ? `+${scored}` : "") : scored;
  return (doubled ? "double " : "") + (dismissal ? `${text} ${dismissal}` : text);
}

export function writeMark(mark) {
  if (mark.type === "ball") return writeBall(mark);
  if (mark.type === "penalty") return `penalty ${mark.runs}${mark.toFielding ? " fielding" : ""}`;
  return EVENT_WORDS[mark.type] ?? `retire ${RETIREMENT_WORDS[mark.dismissal]}`;
}

/** The action that the text stands for, without its players, or null when it is no mark. */
export function readMark(text) {
  const ball = BALL.exec(text);
  if (ball) {
    const [, doubled, call, runs = 0, how, dismissal] = ball;
    const outcome = outcomeOf({
      call: meaningOf(CALL_WORDS, call),
      runs: Number(runs),
      byes: meaningOf(BYE_WORDS, how),
      allRun: how === "r",
      declared: how === "d",
      doubled,
      dismissal,
    });
    return { type: "ball", ...outcome };
  }
  const type = meaningOf(EVENT_WORDS, text);
  if (type) return { type };
  const dismissal = meaningOf(RETIREMENT_WORDS, /^retire (\w+)$/.exec(text)?.[1]);
  if (dismissal) return { type: "retire", dismissal };
  const penalty = /^penalty (-?\d+)( fielding)?$/.exec(text);
  return penalty && { type: "penalty", runs: Number(penalty[1]), toFielding: Boolean(penalty[2]) };
}
