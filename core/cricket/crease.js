// Who is on the field in an innings, and who may come on.
import { DISMISSALS } from "./dismissals.js";
import { batRuns, isWide } from "./outcome.js";
import { isSamePerson } from "./sides.js";

export const isPairs = (innings) => innings.rules.pairOvers > 0;

export const isAllOut = ({ wickets, wicketLimit }) =>
  wicketLimit !== null && wickets >= wicketLimit;

export const yetToBat = (innings) => innings.batters.filter((id) => !innings.batting.has(id));

export const availableBatters = (innings) =>
  innings.batters.filter((id) => {
    const out = innings.batting.get(id)?.out;
    return out ? !DISMISSALS[out].wicket : !innings.crease.includes(id);
  });

export function isAlone(innings) {
  const { crease } = innings;
  if ((crease[0] === null) === (crease[1] === null)) return false;
  return innings.rules.oneBatter || innings.choseAlone || availableBatters(innings).length === 0;
}

/** A batter alone always has the strike. */
export const strikerSlot = (innings) =>
  isAlone(innings) ? 1 - innings.crease.indexOf(null) : innings.onStrike;

export const strikerOf = (innings) => innings.crease[strikerSlot(innings)];
export const nonStrikerOf = (innings) => innings.crease[1 - strikerSlot(innings)];
export const battersIn = (innings) => [strikerOf(innings), nonStrikerOf(innings)].filter(Boolean);

/** Quick mode has nobody at the crease, so there it goes by the wickets. */
export function hasPartner(innings) {
  if (innings.named) return !isAlone(innings);
  if (innings.rules.oneBatter) return false;
  return isPairs(innings) || innings.wickets < innings.batters.length - 1;
}

export const needsBatter = (innings) =>
  innings.named && innings.crease.includes(null) && !isAlone(innings);

export const needsBowler = (innings) => innings.named && innings.bowler === null;

/** Nobody bowls in two overs running, unless the whole side shared the last one (Law 17.6). */
export function eligibleBowlers({ bowlers, overByOver, rules }) {
  const lastOver = overByOver.findLast((over) => over.finished);
  if (!lastOver || rules.consecutiveOvers) return bowlers;
  const rested = bowlers.filter((id) => !lastOver.bowlers.includes(id));
  return rested.length > 0 ? rested : bowlers.filter((id) => id !== lastOver.bowlers.at(-1));
}

/** The balls that the bowler may still bowl, or null when the match sets no limit. */
export function ballsLeftFor({ rules, bowling }, id) {
  if (rules.bowlerOvers === null) return null;
  return Math.max(rules.bowlerOvers * rules.ballsPerOver - (bowling.get(id)?.legalBalls ?? 0), 0);
}

/** Whether finishing this over would take the bowler past the limit. */
export function wouldOverbowl(innings, id) {
  const { ballsPerOver } = innings.rules;
  const toCome = ballsPerOver - (innings.legalBalls % ballsPerOver);
  return (ballsLeftFor(innings, id) ?? toCome) < toCome;
}

/** Whether the person who holds this place is at the crease, under any place of theirs. */
export const isAtCrease = (innings, players, id) =>
  battersIn(innings).some((batter) => isSamePerson(players, batter, id));

/** The bowler whom nobody need be asked about, or null. */
export function soleBowler(innings, players) {
  const [first, other] = eligibleBowlers(innings);
  return other || wouldOverbowl(innings, first) || isAtCrease(innings, players, first)
    ? null
    : first;
}

/** The batter whom the latest ball took to the score for retiring, and who is still in, or null. */
export function dueToRetire({ current: innings, deliveries, events }) {
  const ball = deliveries.at(-1);
  const at = innings?.rules.retireAt;
  if (!at || innings.closed || innings.batsOn || ball?.innings !== innings.number) return null;
  if (!battersIn(innings).includes(ball.striker)) return null;
  if (events.some(({ index, out }) => index > ball.index && out === ball.striker)) return null;
  const line = innings.batting.get(ball.striker);
  const [past, added] = at.runs
    ? [line.runs - at.runs, batRuns(ball)]
    : [line.balls - at.balls, Number(!isWide(ball))];
  return past >= 0 && past < added ? ball.striker : null;
}

/** The bowling rule that giving this over to this bowler would break, in words, or null. */
export function bowlingWarning(innings, overNumber, id) {
  const bowled = (number) => innings.overByOver[number - 1]?.bowlers.includes(id);
  if (ballsLeftFor(innings, id) === 0) return "Has no overs left";
  if (innings.rules.consecutiveOvers) return null;
  if (bowled(overNumber - 1)) return "Also bowled the over before";
  return bowled(overNumber + 1) ? "Also bowled the next over" : null;
}
