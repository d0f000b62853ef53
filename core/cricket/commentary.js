// A ball or an event as one line of the feed. It uses only what a viewer's marks hold too.
import { ballNumber, describe, dismissalText } from "./wording.js";

function whatHappened(ball, names) {
  const { dismissal, out, bowler, fielder, call, runs } = ball;
  const scored = describe({ ...ball, dismissal: null }).toLowerCase();
  if (!dismissal) return scored;
  const how = dismissalText({ out: dismissal, by: bowler, fielder }, names);
  const wicket = `wicket: ${names[out]} ${how}`;
  return call || runs > 0 ? `${scored}, ${wicket}` : wicket;
}

/** "2.4 Amit to Ravi, four", or where nobody is named, "2.4 · Four". */
export function commentaryOf(mark, names) {
  const { type, bowler, striker, out } = mark;
  if (type === "unknown") return mark.text;
  if (type !== "ball")
    return out ? `${names[out]} ${describe(mark).toLowerCase()}` : describe(mark);
  if (!striker) return `${ballNumber(mark)} · ${describe(mark)}`;
  return `${ballNumber(mark)} ${names[bowler]} to ${names[striker]}, ${whatHappened(mark, names)}`;
}
