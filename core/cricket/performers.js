// Who did best in a match, from its Scoreboard. Super Overs count towards nobody's figures.
import { DISMISSALS } from "./dismissals.js";
import { countText, oversText } from "./figures.js";
import { otherTeam } from "./sides.js";

const BEST_COUNT = 2;

const hasScored = ({ runs }) => runs > 0;
const hasBowled = ({ legalBalls, wickets }) => legalBalls > 0 || wickets > 0;

const byBatting = (one, other) => other.runs - one.runs || one.balls - other.balls;

/** Wickets, then fewer runs. Those with no wicket go by economy. */
const byBowling = (one, other) =>
  other.wickets - one.wickets ||
  (one.wickets > 0 && one.runs - other.runs) ||
  one.runs * other.legalBalls - other.runs * one.legalBalls ||
  other.legalBalls - one.legalBalls;

const isNotOut = ({ out, outs }) => (out ? DISMISSALS[out]?.wicket === false : outs === 0);

/** "34* (20)" */
const battingFigures = (line) => `${line.runs}${isNotOut(line) ? "*" : ""} (${line.balls})`;

/** "3/12 (2.0)" */
export const bowlingFigures = ({ wickets, runs, legalBalls }, ballsPerOver) =>
  `${wickets}/${runs} (${oversText(legalBalls, ballsPerOver)})`;

export const PLAYER_OF_THE_MATCH = "Player of the match";

/** "1 catch, 2 run outs" */
export const fieldingText = ({ catches, stumpings, runOuts }) =>
  [
    catches > 0 && `${catches} ${catches === 1 ? "catch" : "catches"}`,
    stumpings > 0 && countText(stumpings, "stumping"),
    runOuts > 0 && countText(runOuts, "run out"),
  ]
    .filter(Boolean)
    .join(", ");

/** "34* (20), 3/12 (2.0), 1 catch": a place's lines (contributions.js) in its board or digest. */
export const contributionText = ({ batting, bowling, fielding }, { innings }) =>
  [
    batting && battingFigures(batting),
    bowling && bowlingFigures(bowling, innings[0].ballsPerOver),
    fielding && fieldingText(fielding),
  ]
    .filter(Boolean)
    .join(", ");

/**
 * `{ team, batters, bowlers }` for each side that has any, in batting order. Each is a list of
 * `{ id, name, figures }`, the best first.
 */
export function performersOf({ innings, players }) {
  if (innings.length === 0) return [];
  const [{ team: first, ballsPerOver }] = innings;
  const best = (lines, order, figuresOf) =>
    lines
      .sort(order)
      .slice(0, BEST_COUNT)
      .map((line) => ({
        id: line.id,
        name: players[line.id],
        figures: figuresOf(line, ballsPerOver),
      }));
  return [first, otherTeam(first)]
    .map((team, turn) => ({
      team,
      batters: best(innings[turn]?.batting.filter(hasScored) ?? [], byBatting, battingFigures),
      bowlers: best(innings[1 - turn]?.bowling.filter(hasBowled) ?? [], byBowling, bowlingFigures),
    }))
    .filter(({ batters, bowlers }) => batters.length + bowlers.length > 0);
}
