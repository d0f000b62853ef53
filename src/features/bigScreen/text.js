import {
  bowlingFigures,
  chaseOf,
  countText,
  latestCard,
  needText,
  runRateOf,
  targetInForce,
  taskText,
} from "../../../core/cricket/index.js";

/** What the batting side has to do, or null. */
export function chaseText(board) {
  if (board.coming) return taskText(board);
  const target = targetInForce(board);
  return target === null ? null : (needText(board) ?? `Target ${target}`);
}

export function ratesText(board) {
  const rate = runRateOf(latestCard(board));
  const { needed, requiredRate } = chaseOf(board) ?? {};
  const parts = [rate && `Run rate ${rate}`, requiredRate && needed > 0 && `Req. ${requiredRate}`];
  return parts.filter(Boolean).join(" · ");
}

export const overTitle = ({ number, runs }) => `Over ${number} · ${countText(runs, "run")}`;

/** The batters and then the bowler, each `{ part, name, figures }`. There are none in Quick mode. */
export function creaseOf(board) {
  const { batting, bowling, closed, ballsPerOver } = latestCard(board);
  if (board.mode === "quick" || closed) return [];
  function player(part, id, lines, figuresOf) {
    const line = lines.find((each) => each.id === id);
    return line ? [{ part, name: board.players[id] ?? "", figures: figuresOf(line) }] : [];
  }
  const batted = ({ runs, balls }) => `${runs} (${balls})`;
  const bowled = (line) => bowlingFigures(line, ballsPerOver);
  return [
    ...player("Striker", board.striker, batting, batted),
    ...player("Non-striker", board.nonStriker, batting, batted),
    ...player("Bowler", board.bowler, bowling, bowled),
  ];
}
