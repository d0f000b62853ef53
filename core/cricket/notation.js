// The short text of the ball feed: "4", "wd+1", "nb+2lb", "0 caught", "penalty 5", "retire hurt".
import { DISMISSALS, outcomeOf, teamRuns } from "./outcome.js";

const CALL_MARKS = { wide: "wd", noball: "nb" };
const BYE_MARKS = { bye: "b", legbye: "lb" };
const markedAs = (marks, mark) => Object.keys(marks).find((key) => marks[key] === mark);

const BALL = new RegExp(
  `^(?:(wd|nb)(?:\\+(?=\\d)|(?= |$))|(?=\\d))(?:(\\d+)(r|b|lb)?)?(?: (${DISMISSALS.join("|")}))?$`
);

export function writeBall({ call, runs, byes, allRun, dismissal }) {
  const scored = byes ? runs + BYE_MARKS[byes] : allRun ? `${runs}r` : `${runs}`;
  const text = call ? CALL_MARKS[call] + (runs ? `+${scored}` : "") : scored;
  return dismissal ? `${text} ${dismissal}` : text;
}

const EVENT_WRITERS = {
  penalty: ({ runs }) => `penalty ${runs}`,
  retire: ({ hurt }) => (hurt ? "retire hurt" : "retire out"),
  earlyRunOut: () => "early-runout",
};

export const writeEvent = (entry) => EVENT_WRITERS[entry.type](entry);

/** The entry that a mark stands for, without its players, or null when it is no mark. */
export function readMark(text) {
  const ball = BALL.exec(text);
  if (ball) {
    const [, call, runs = 0, how, dismissal] = ball;
    const outcome = outcomeOf({
      call: markedAs(CALL_MARKS, call),
      runs: Number(runs),
      byes: markedAs(BYE_MARKS, how),
      allRun: how === "r",
      dismissal,
    });
    return { type: "ball", ...outcome };
  }
  if (text === "early-runout") return { type: "earlyRunOut" };
  if (/^retire (hurt|out)$/.test(text)) return { type: "retire", hurt: text.endsWith("hurt") };
  const penalty = /^penalty (\d+)$/.exec(text);
  return penalty && { type: "penalty", runs: Number(penalty[1]) };
}

/** The deliveries in one over of the feed. Every tap counts them all, so no mark is read whole. */
export const ballsInMarks = (marks) =>
  marks.reduce((count, mark) => count + Number(/^[\dwn]/.test(mark)), 0);

/** The runs in one over of the feed. */
export const runsInMarks = (marks) =>
  marks
    .map(readMark)
    .reduce((sum, entry) => sum + (entry.type === "ball" ? teamRuns(entry) : (entry.runs ?? 0)), 0);
