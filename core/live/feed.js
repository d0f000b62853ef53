// An innings' overs in a snapshot: as text, because every ball travels with every change.
import { SUBSTITUTE } from "../cricket/dismissals.js";
import { readMark, writeMark } from "../cricket/notation.js";
import { PLACE_ID } from "../cricket/sides.js";

const NOBODY = "-";

/** "4 B1 A2": the ball's number in its over, its bowler, its striker, who is out and the fielder. */
function writeCast({ ballInOver, bowler, striker, out, fielder }) {
  const words = [ballInOver, bowler, striker, out, fielder].map((word) => word ?? NOBODY);
  while (words.at(-1) === NOBODY) words.pop();
  return words.join(" ");
}

function readCast(text) {
  const [ballInOver, ...words] = text.split(" ", 5);
  // Screens look these up among the players' names, where "__proto__" would find something too.
  const [bowler = null, striker = null, out = null, fielder = null] = words.map((word) =>
    PLACE_ID.test(word) || word === SUBSTITUTE ? word : null
  );
  return { ballInOver: Number(ballInOver) || 0, bowler, striker, out, fielder };
}

/** `feed` has each over's marks. `feedDetail` has `[runs, total, wickets, casts]` for each over. */
export const writeFeed = (overByOver) => ({
  feed: overByOver.map(({ marks }) => marks.map(writeMark)),
  feedDetail: overByOver.map(({ runs, total, wickets, marks }) => [
    runs,
    total,
    wickets,
    marks.map(writeCast).join(),
  ]),
});

/** Release 1.0.0 sent no detail. There, every wide and no-ball was worth 1 and was bowled again. */
function detailOfFirstRelease(feed) {
  let total = 0;
  let wickets = 0;
  return feed.map((marks) => {
    const before = total;
    let legalBalls = 0;
    const casts = marks.map(({ type, runs = 0, call, dismissal }) => {
      total += runs + (call ? 1 : 0);
      if (type === "earlyRunOut" || (dismissal && dismissal !== "retired hurt")) wickets += 1;
      if (type !== "ball") return "";
      return call ? legalBalls + 1 : (legalBalls += 1);
    });
    return [total - before, total, wickets, casts.join()];
  });
}

function markOf(text) {
  const mark = readMark(text);
  return mark && Number.isSafeInteger(mark.runs ?? 0) ? mark : { type: "unknown", text };
}

/** The overs of a Scoreboard. A mark from a later release becomes `{ type: "unknown", text }`. */
export function readFeed({ feed, feedDetail }) {
  const overs = feed.map((texts) => texts.map(markOf));
  const details = feedDetail ?? detailOfFirstRelease(overs);
  return overs.map((marks, over) => {
    const [runs, total, wickets, text] = details[over];
    const casts = text.split(",");
    return {
      number: over + 1,
      runs,
      total,
      wickets,
      marks: marks.map((mark, index) => ({ ...mark, over, ...readCast(casts[index] ?? "") })),
    };
  });
}
