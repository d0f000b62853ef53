// Plays a corrected draft as the right taps would have gone: what the scorer named stays, and what
// the app worked out is worked out again.
import {
  availableBatters,
  battersIn,
  isAllOut,
  isPairs,
  needsBatter,
  needsBowler,
  soleBowler,
} from "./crease.js";
import { leaverOf } from "./draft.js";
import { advance } from "./effects.js";
import { EVENT_TYPES, OVER_END, PLACE_FIELDS, entryFor } from "./entries.js";
import { inTheWay } from "./inTheWay.js";
import { misfit, objection } from "./legality.js";
import { refusal } from "./refusals.js";
import { openingPosition } from "./replay.js";
import { endedLevel, isDecided } from "./result.js";
import { teamOf } from "./sides.js";

const isPlay = ({ type }) => type === "ball" || EVENT_TYPES.includes(type);
const isBall = ({ entry, action }) => (action ?? entry)?.type === "ball";

/** The others hold no runs or wickets, so one that has lost its place can go. */
const mustStay = (entry) => isPlay(entry) || ["revise", "end", "dropPlayer"].includes(entry.type);

const nameNow = (walk, id) => walk.names.get(id) ?? id;

/** From here on, each of the two stands wherever the log would have named the other. */
function exchange(walk, one, other) {
  const enteredAs = (id) => [...walk.names].find(([, now]) => now === id)?.[0] ?? id;
  const [first, second] = [enteredAs(one), enteredAs(other)];
  walk.names.set(first, other).set(second, one);
}

function renamed(walk, entry) {
  if (walk.names.size === 0 || ["addPlayer", "dropPlayer"].includes(entry.type)) return entry;
  return PLACE_FIELDS.filter((field) => walk.names.has(entry[field])).reduce(
    (changed, field) => ({ ...changed, [field]: nameNow(walk, entry[field]) }),
    entry
  );
}

function play(walk, entry) {
  return advance(walk.position, entry, walk.entries.push(entry) - 1);
}

/** A player who was added later, and now takes part here, had in truth arrived already. */
function admitLatecomers(walk, entry) {
  if (walk.latecomers.size === 0) return;
  for (const field of PLACE_FIELDS) {
    if (walk.latecomers.delete(entry[field]))
      play(walk, { type: "addPlayer", player: entry[field] });
  }
}

/** So had one who joined an innings that went on, if the side would now be all out without them. */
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
  if (ballsFollow && ["start", "superOver"].includes(entry.type)) play(walk, { type: "end" });
  const alone = { type: "alone" };
  if (entry.type === "ball" && item.alone && !misfit(walk.position, alone)) play(walk, alone);
}

function workedOutAgain({ position }, entry) {
  if (entry.type === "award" && endedLevel(position)) return { ...entry, tieBreak: true };
  if (entry.type === "revise" && position.current.closed) return { ...entry, chase: true };
  if (entry.why !== "sole" || !needsBowler(position.current)) return entry;
  return { ...entry, player: soleBowler(position.current) ?? entry.player };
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
    walk.vacancy = refusal("needs-incoming");
    return;
  }
  const pick = { type: "batter", player: item.incoming };
  admitLatecomers(walk, pick);
  const code = objection(walk.position, pick);
  if (code) return refusal(code);
  play(walk, pick);
  exchange(walk, leaver, item.incoming);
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
  const code = objection(walk.position, entry);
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
    if (index > walk.lastBall || isWon || losesBalls) return;
    if (!closed) walk.shortOverEnd = walk.entries.length;
  }
  play(walk, item.entry);
}

function takeEntry(walk, item, index) {
  if (item.entry.type === "overEnd" && !item.entry.byHand) return takeOverEnd(walk, item, index);
  const { position } = walk;
  keepNamedBatter(walk, item.entry);
  const entry = workedOutAgain(walk, renamed(walk, item.entry));
  if (walk.stayed.delete(item.replaces))
    return exchange(walk, entry.player, nameNow(walk, item.replaces));
  admitLatecomers(walk, entry);
  keepWhatHappened(walk, item, entry, index < walk.lastBall);

  const innings = position.current;
  const belongsToTheMatch = ["start", "penalty", "revise", "dropPlayer", "award"].includes(
    entry.type
  );
  const lostItsInnings = position.innings.length < item.innings && !belongsToTheMatch;
  const code = lostItsInnings ? "innings-reopened" : misfit(position, entry);
  if (!code) return playItem(walk, item, entry, index);

  if (innings?.closed && entry.type !== "dropPlayer") {
    if (isPlay(entry)) walk.fallen.push(item.mark);
  } else if (mustStay(entry)) {
    return (innings && needsBatter(innings) && walk.vacancy) || inTheWay(item, code);
  } else if (code === "batter-unavailable") {
    walk.vacancy ??= inTheWay(item, code);
  }
}

const awaitsPair = ({ current }) =>
  current && isPairs(current) && !current.over && battersIn(current).length === 0;

/**
 * Returns `{ refusal }`, or the new log's `entries`, the marks that have `fallen` away, and for
 * each mark that was `replayed`, the pair `[before, after]`. `names` maps places to those that
 * stand for them in every innings.
 */
export function rework(setup, draft, names = []) {
  const added = draft.filter(({ entry }) => entry?.type === "addPlayer");
  const lastBalls = new Map();
  draft.forEach((item, index) => isBall(item) && lastBalls.set(item.innings, index));
  const walk = {
    position: openingPosition(setup),
    entries: [],
    fallen: [],
    replayed: [],
    lastBalls,
    lastBall: draft.findLastIndex(isBall),
    // Each player who is yet to be added, with the innings of that entry.
    latecomers: new Map(added.map(({ entry, innings }) => [entry.player, innings])),
    // Who each entered name now stands for, and the entered leavers who now stay in.
    names: new Map(names),
    stayed: new Set(),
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
    if (picksAfresh) Object.assign(walk, { names: new Map(names), stayed: new Set() });
    if (item.exchange) exchange(walk, ...item.exchange);
    if (!item.entry && !item.action) {
      followLeaver(walk, item, null);
      continue;
    }
    const refused = (item.action ? takeAction : takeEntry)(walk, item, index);
    if (refused) return { refusal: refused };
  }
  const { entries, fallen, replayed, shortOverEnd } = walk;
  // They all fell away. Unless it is ended by hand, the next correction would reopen it.
  if (shortOverEnd) entries[shortOverEnd] = { ...OVER_END, byHand: true };
  return { entries, fallen, replayed };
}
