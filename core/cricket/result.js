import { chaseGoesFullLength, isSuperOver } from "./rules.js";
import { otherTeam } from "./sides.js";

const result = (kind, winner = null, margin = null) => ({ kind, winner, margin });

const isPlayedOut = ({ current, inningsDue }) => current?.number === inningsDue && current.closed;

export const awaitsSuperOver = ({ current, inningsDue }) => inningsDue - current?.number === 2;

export const isDecided = (position) => position.award !== null || isPlayedOut(position);

/** Whether the last innings that was due has ended with the scores level. */
export const endedLevel = (position) =>
  isPlayedOut(position) && position.current.runs === position.current.target - 1;

/**
 * The result that the entries give, or null while the match is undecided. Its `kind` is "runs" or
 * "wickets" with a `margin`, "tie" with no `winner`, "superOver", "tieBreak" or "awarded".
 */
export function resultOf(position) {
  const { award, current: chase } = position;
  if (award) return result(award.tieBreak ? "tieBreak" : "awarded", award.team);
  if (!isPlayedOut(position)) return null;
  if (endedLevel(position)) return result("tie");
  const lead = chase.runs - (chase.target - 1);
  const winner = lead > 0 ? chase.team : otherTeam(chase.team);
  if (isSuperOver(chase)) return result("superOver", winner);
  if (lead < 0 || chaseGoesFullLength(chase.rules)) return result("runs", winner, Math.abs(lead));
  return result("wickets", winner, Math.max(chase.wicketLimit - chase.wickets, 1));
}
