// Plays a corrected draft as the right taps would have gone: what the scorer named stays, and what
// the app worked out is worked out again.
//
// The walk takes the items in order, and keeps a map from each entered name to the player whom it
// now stands for. Take this log, whose first ball is corrected from 1 to 2:
//
//   entered             it meant             it is played as
//   start A1 A2 B1
//   1                   A2 takes strike      2, so A1 keeps the strike
//   0 bowled            A2 is out            A1 is out. From here A2 stands for A1, and A1 for A2
//   batter A3           A3 replaces A2       as named, in place of A1
//   1 runout A1         the survivor         1 runout A2, who is the survivor now
//
// An entry that no longer fits is dropped if it is a pick or a swap, and falls away if the innings
// has ended. Any other is in the way, and the correction is refused. Overs keep their balls here:
// overEnds.js has moved their ends beforehand, if the scorer asked for that.
import {
  availableBatters,
  battersIn,
  isAllOut,
  isPairs,
  needsBatter,
  needsBowler,
  nonStrikerOf,
  soleBowler,
  strikerOf,
} from "./crease.js";
import { isOwnStumping } from "./dismissals.js";
import { ballOf, leaverOf } from "./draftLog.js";
import { EVENT_TYPES, OVER_END, entryFor } from "./entries.js";
import { inTheWay } from "./inTheWay.js";
import { whyUnplayable, whyRefused } from "./legality.js";
import { pickForOver, pickInstead } from "./missingPicks.js";
import { refusal } from "./refusals.js";
import { openingPosition } from "./replay.js";
import { endedLevel, isDecided } from "./result.js";
import { teamOf } from "./sides.js";
import { admitLatecomers, exchange, nameNow, play, renamed } from "./walk.js";

const isPlay = ({ type }) => type === "ball" || EVENT_TYPES.includes(type);

/** The others hold no runs or wickets, so one that has lost its place can go. */
const mustStay = (entry) => isPlay(entry) || ["revise", "end", "dropPlayer"].includes(entry.type);

/** A player who joined an innings that went on had arrived already, if it would now be all out. */
function admitIfAllOut(walk, item) {
  const innings = walk.position.current;
  if (item.closed || !isAllOut(innings)) return;
  const waiting = [...walk.latecomers.keys()].filter(
    (id) => teamOf(id) === innings.team && walk.latecomers.get(id) === innings.number
  );
  admitLatecomers(walk, { player: waiting[0] });
}

/** What happened stands: an innings with a later ball had ended, and a lone batter was alone. */
function keepWhatHappened(walk, item, entry, ballsFollow) {
  const innings = walk.position.current;
  if (!innings || innings.closed) return;
  const followsEnd =
    ["start", "superOver"].includes(entry.type) ||
    (entry.type === "penalty" && item.late && item.closed);
  if (ballsFollow && followsEnd) play(walk, { type: "end" });
  const alone = { type: "alone" };
  if (entry.type === "ball" && item.alone && !whyUnplayable(walk.position, alone))
    play(walk, alone);
}

function ballWorkedOutAgain(innings, { mark, from }, ball) {
  // The ball has moved to another pair, so the batter at the same end is run out.
  if (from && isPairs(innings) && ball.out && !battersIn(innings).includes(ball.out))
    return {
      ...ball,
      out: (mark.out === mark.nonStriker && nonStrikerOf(innings)) || strikerOf(innings),
    };
  const { bowler } = innings;
  return bowler !== mark.bowler && isOwnStumping({ ...ball, bowler })
    ? { ...ball, fielder: null }
    : ball;
}

function workedOutAgain({ position, players }, item, entry) {
  if (entry.type === "ball") return ballWorkedOutAgain(position.current, item, entry);
  if (entry.type === "award" && endedLevel(position)) return { ...entry, tieBreak: true };
  if (entry.type === "revise" && position.current.closed) return { ...entry, chase: true };
  if (entry.why !== "sole" || !needsBowler(position.current)) return entry;
  return { ...entry, player: soleBowler(position.current, players) ?? entry.player };
}

/** Overs keep their balls, so a full one ends by itself only where its innings' balls run out. */
function endOverIfDue(walk, { over: was }, mark, isLast) {
  const { over, rules, closed } = walk.position.current;
  if (over.legalBalls < rules.ballsPerOver) return;
  const filledUp = isLast && !was.finished && over.legalBalls > was.legalBalls;
  if (filledUp || (closed && mark.legal)) play(walk, OVER_END);
}

/** Keeps later entries with the right batters when it is no longer the same one who left. */
function followLeaver(walk, item, leaver) {
  const innings = walk.position.current;
  if (item.leaver && leaver) return exchange(walk, nameNow(walk, item.leaver), leaver);
  if (item.leaver) walk.stayed.add(item.leaver);
  if (!leaver || innings.closed) return;
  if (!item.incoming) {
    if (item.action) walk.vacancy = refusal("needs-incoming");
    return;
  }
  const pick = { type: "batter", player: item.incoming };
  admitLatecomers(walk, pick);
  const code = whyRefused(walk.position, pick);
  if (code) return refusal(code);
  play(walk, pick);
  exchange(walk, leaver, item.incoming);
  walk.missedLeaver = leaver;
}

function playItem(walk, item, entry, index) {
  const mark = play(walk, entry);
  if (!mark) return;
  admitIfAllOut(walk, item);
  const leaver = leaverOf(walk.position.current, mark);
  if (!item.action) walk.replayed.push([item.mark, mark]);
  if (entry.type === "ball") {
    walk.vacancy = null;
    walk.shortOverEnd = null;
    walk.owesBall = Boolean(item.action && item.mark?.legal) && !mark.legal;
    endOverIfDue(walk, item, mark, walk.lastBalls.get(item.innings) === index);
  }
  return followLeaver(walk, item, leaver);
}

function takeAction(walk, item, index) {
  const entry = entryFor(item.action, walk.position);
  admitLatecomers(walk, entry);
  keepWhatHappened(walk, item, entry, true);
  // A wicket that stands on a free hit can still have its other details corrected.
  const stands = item.entry?.type === entry.type && item.entry.dismissal === entry.dismissal;
  const code = whyRefused(walk.position, entry);
  if (code && !(stands && code === "free-hit")) return refusal(code);
  return playItem(walk, item, entry, index);
}

/** A pick stays as named when only that batter, and not the one they stand for, could come in. */
function keepNamedBatter(walk, { type, player }) {
  if (type !== "batter" || nameNow(walk, player) === player) return;
  const available = availableBatters(walk.position.current);
  const standIn = nameNow(walk, player);
  if (
    available.includes(player) &&
    walk.position.current.batting.has(standIn) &&
    !available.includes(standIn)
  )
    exchange(walk, player, standIn);
}

/** An over that ended by itself stays ended if it is still full, or if play went on after it. */
function takeOverEnd(walk, item, index) {
  const { position } = walk;
  const { over, rules, closed, number } = position.current;
  if (number !== item.innings || !over?.deliveries) return;
  if (over.legalBalls < rules.ballsPerOver || walk.owesBall) {
    const isWon = isDecided(position) && !endedLevel(position);
    const losesBalls =
      walk.fallen.at(-1)?.innings === number || (closed && index < walk.lastBalls.get(number));
    if (index > walk.lastBall || isWon || losesBalls || (closed && item.from)) return;
    if (!closed) walk.shortOverEnd = walk.entries.length;
  }
  play(walk, item.entry);
}

/** Penalty runs can follow a match's last ball, but not outlast the play that they came in. */
const outlastsItsPlay = ({ position, fallen }, item) =>
  isDecided(position) &&
  (position.innings.length < item.innings ||
    (!item.late && fallen.at(-1)?.innings === item.innings));

function takeEntry(walk, item, index) {
  if (item.entry.type === "overEnd" && !item.entry.byHand) return takeOverEnd(walk, item, index);
  const { position } = walk;
  const unanswered = pickInstead(walk, item);
  if (unanswered) return unanswered;
  keepNamedBatter(walk, item.entry);
  const entry = workedOutAgain(walk, item, renamed(walk, item.entry));
  if (walk.stayed.delete(item.replaces))
    return exchange(walk, entry.player, nameNow(walk, item.replaces));
  admitLatecomers(walk, entry);
  keepWhatHappened(walk, item, entry, index < walk.lastBall);

  const innings = position.current;
  const belongsToTheMatch = ["start", "penalty", "revise", "dropPlayer", "award"].includes(
    entry.type
  );
  const lostItsInnings = position.innings.length < item.innings && !belongsToTheMatch;
  const code = lostItsInnings ? "innings-reopened" : whyUnplayable(position, entry);
  const falls = entry.type === "penalty" && outlastsItsPlay(walk, item);
  if (!code && !falls) return playItem(walk, item, entry, index);

  if (innings?.closed && entry.type !== "dropPlayer") {
    if (isPlay(entry)) walk.fallen.push(item.mark);
  } else if (mustStay(entry)) {
    return (innings && needsBatter(innings) && walk.vacancy) || inTheWay(item, code);
  } else if (code === "batter-unavailable") {
    walk.vacancy ??= inTheWay(item, code);
  }
}

function takeItem(walk, item, index) {
  if (item.opensOver) return walk.position.current.number === item.innings && pickForOver(walk);
  if (item.action) return takeAction(walk, item, index);
  return item.entry ? takeEntry(walk, item, index) : followLeaver(walk, item, null);
}

const awaitsPair = ({ current }) =>
  current && isPairs(current) && !current.over && battersIn(current).length === 0;

/**
 * Returns `{ refusal }`, or the new log's `entries`, the marks that have `fallen` away, and for
 * each mark that was `replayed`, the pair `[before, after]`. `names` maps places to those that
 * stand for them in every innings. `batters` and `bowlers` are for missingPicks.js.
 */
export function rework({ setup, players }, draft, { names = [], batters = [], bowlers = [] }) {
  const added = draft.filter(({ entry }) => entry?.type === "addPlayer");
  const lastBalls = new Map();
  draft.forEach((item, index) => ballOf(item) && lastBalls.set(item.innings, index));
  const walk = {
    position: openingPosition(setup),
    players,
    batters: [...batters],
    bowlers: [...bowlers],
    entries: [],
    fallen: [],
    replayed: [],
    lastBalls,
    lastBall: draft.findLastIndex(ballOf),
    // Each player who is yet to be added, with the innings of that entry.
    latecomers: new Map(added.map(({ entry, innings }) => [entry.player, innings])),
    // Who each entered name now stands for, and the entered leavers who now stay in.
    names: new Map(names),
    stayed: new Set(),
    // Who left by a missed wicket, and so stands for the one who came in.
    missedLeaver: null,
    // Why an end is empty, should a later ball need it filled.
    vacancy: null,
    // The last ball played is the corrected one, and is now to be bowled again.
    owesBall: false,
    // Where a short over was left ended because balls follow, until one of them is played.
    shortOverEnd: null,
  };
  const replacesBatter = draft.some((item) => item.exchange);
  for (const [index, item] of draft.entries()) {
    const picksAfresh =
      item.entry?.type === "start" || (!replacesBatter && awaitsPair(walk.position));
    if (picksAfresh)
      Object.assign(walk, { names: new Map(names), stayed: new Set(), missedLeaver: null });
    if (item.exchange) exchange(walk, ...item.exchange);
    const refused = takeItem(walk, item, index);
    if (refused) return { refusal: refused };
  }
  const { entries, fallen, replayed, shortOverEnd } = walk;
  // They all fell away. Unless it is ended by hand, the next correction would reopen it.
  if (shortOverEnd) entries[shortOverEnd] = { ...OVER_END, byHand: true };
  return { entries, fallen, replayed };
}
