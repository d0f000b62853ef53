// Each correction edits a draft of the log (draftLog.js). It returns `{ refusal }`, or nothing, or
// changes to the `setup`, the `names` that stand for others, or the innings that it `resumes`.
import { availableBatters } from "./crease.js";
import { setDouble } from "./doubles.js";
import { draftOf } from "./draftLog.js";
import { EVENT_TYPES, PLACE_FIELDS } from "./entries.js";
import { outcomeOf } from "./outcome.js";
import { movedAlong } from "./overEnds.js";
import { refuse } from "./refusals.js";
import { positionAt, positionOf } from "./replay.js";
import { rework } from "./rework.js";
import { FIXED_RULES, areRules, differingRules } from "./rules.js";
import { TOSS_CHOICES, changedSetup, firstToBat } from "./setup.js";
import { TEAMS, otherTeam, teamOf } from "./sides.js";
import { correctionNote, mirroredIfSidesChange } from "./undo.js";

/** Wraps a correction of the `number`th mark in one of the position's lists. */
const atMark = (list, missing) => (correction) => (draft, action, match) => {
  const mark = positionOf(match)[list][action.number - 1];
  return mark ? correction(draft, mark, action, match) : refuse(missing);
};
const atBall = atMark("deliveries", "no-such-ball");
const atEvent = atMark("events", "no-such-event");

const ballAction = (outcome = {}, { at }) => ({ type: "ball", at, ...outcomeOf(outcome) });

function takeOut(draft, { index }) {
  draft[index].entry = null;
}

const edit = atBall((draft, ball, { outcome, incoming }) => {
  Object.assign(draft[ball.index], { action: ballAction(outcome, ball), incoming });
});

const fielder = atBall((draft, ball, action) => {
  const item = draft[ball.index];
  item.action = ballAction({ ...item.entry, fielder: action.fielder }, ball);
});

/**
 * The items that a ball put in after the one at `index` must wait for, which are the answers to
 * its wicket, and the rest. The end of the over is among the rest.
 */
function splitAfter(items, index) {
  const waitsFor = ({ entry }) => ["batter", "alone", "timedOut"].includes(entry.type);
  let end = index + 1;
  const answers = [];
  for (let vacancy = items[index].leaver; vacancy && end < items.length; end++) {
    const item = items[end];
    if (["ball", "start"].includes(item.entry.type)) break;
    if (waitsFor(item)) answers.push(item);
    vacancy = !waitsFor(item) || item.entry.type === "timedOut";
  }
  const rest = items.slice(index + 1).filter((item) => !answers.includes(item));
  return [[...items.slice(0, index + 1), ...answers], rest];
}

function splitAt(draft, { index }, after) {
  if (after) return splitAfter(draft, index);
  // Double runs stay with the ball that they were put on for.
  const at = draft[index - 1].entry.on ? index - 1 : index;
  return [draft.slice(0, at), draft.slice(at)];
}

/** The position at a ball that is edited, or at a ball or event that is inserted. */
export function positionFor(match, { number, after }) {
  const [earlier] = splitAt(draftOf(match), positionOf(match).deliveries[number - 1], after);
  return positionOf({ setup: match.setup, entries: earlier.map(({ entry }) => entry) });
}

function putIn(draft, ball, { incoming, after }, action) {
  const { innings, overs, over, alone } = draft[ball.index];
  const [earlier, later] = splitAt(draft, ball, after);
  draft.splice(
    0,
    draft.length,
    ...earlier,
    { innings, overs, over, alone, action, incoming },
    ...later
  );
}

const insert = atBall((draft, ball, action) =>
  putIn(draft, ball, action, ballAction(action.outcome, ball))
);

const insertEvent = atBall((draft, ball, { event, incoming }) =>
  EVENT_TYPES.includes(event?.type)
    ? putIn(draft, ball, { incoming }, { ...event, delivery: null })
    : refuse("unknown-value")
);

const remove = atBall((draft, ball, _action, match) => {
  const { finished, deliveries } = draft[ball.index].over;
  const ballsFollow = ball !== positionOf(match).deliveries.at(-1);
  return finished && deliveries === 1 && ballsFollow ? refuse("only-ball") : takeOut(draft, ball);
});

const swapFrom = atBall((draft, { index, innings, striker, nonStriker }) => {
  if (!striker) return refuse("no-players");
  if (!nonStriker) return refuse("no-partner");
  draft.splice(index, 0, { innings, action: { type: "swap" } });
});

const editEvent = atEvent((draft, { index }, { event, incoming }) => {
  if (!EVENT_TYPES.includes(event?.type)) return refuse("unknown-value");
  Object.assign(draft[index], { action: { ...event, delivery: null }, incoming });
});

/** Gives `by` the pick under which the entry at `index` is bowled. */
function changeBowler(draft, index, bowler, by, match) {
  if (!bowler) return refuse("no-players");
  if (!positionOf(match).sides[teamOf(bowler)].includes(by)) return refuse("not-in-side");
  if (by === bowler) return refuse("same-player");
  const item = draft.findLast(
    ({ entry }, at) => at < index && ["start", "bowler"].includes(entry.type)
  );
  const { entry } = item;
  item.entry =
    entry.type === "start"
      ? { ...entry, bowler: by }
      : { ...entry, player: by, why: entry.why === "sole" ? "asked" : entry.why };
}

const bowlerOf = atBall((draft, { index, bowler }, { by }, match) =>
  changeBowler(draft, index, bowler, by, match)
);

function replace(draft, { player, by, innings: number }, match) {
  const { innings: all, current, sides } = positionOf(match);
  const innings = number ? all[number - 1] : current;
  if (match.setup.mode === "quick") return refuse("no-players");
  if (player && innings === current && player === current?.bowler) {
    return changeBowler(draft, draft.length, player, by, match);
  }
  if (!innings?.batting.has(player)) return refuse("did-not-bat");
  if (!sides[innings.team].includes(by)) return refuse("not-in-side");
  if (by === player) return refuse("same-player");

  const picks = (id) => (item) =>
    item.innings === innings.number &&
    ["batter", "timedOut"].includes(item.entry.type) &&
    item.entry.player === id;
  function wasFree(id, index) {
    const then = index >= 0 && positionAt(match, index).current;
    return then && (!then.batting.has(id) || availableBatters(then).includes(id));
  }
  const cameIn = draft.findLastIndex(picks(player));
  const from = wasFree(by, cameIn)
    ? cameIn
    : draft.findIndex((item) => item.innings === innings.number);
  draft[from].exchange = [player, by];
  // A later pick of the right one stays as named if it can be a return, as after retiring hurt.
  const returned = draft.findIndex(
    (item, index) => index > Math.max(cameIn, from) && picks(by)(item)
  );
  if (wasFree(player, returned)) draft[returned].exchange = [player, by];
}

function oneMore(draft, _action, match) {
  const ball = positionOf(match).deliveries.at(-1);
  const over = ball && draft[ball.index].over;
  if (!over?.finished || over.byHand) return refuse("no-over-to-reopen");
  draft.findLast(({ entry }) => entry.type === "overEnd").entry = null;
  return { resumes: ball.innings };
}

function rules(_draft, action, match) {
  if (!action.rules || !areRules(action.rules)) return refuse("unknown-rule");
  const { rules: was } = match.setup;
  const changed = differingRules({ ...was, ...action.rules }, was);
  const isFixed = positionOf(match).current && changed.some((name) => FIXED_RULES.includes(name));
  if (isFixed) return refuse("rule-fixed");
  return { setup: { rules: pick(action.rules, changed) } };
}

/** Pairs each place that the log names with the one as far down the other side's list. */
function oppositeNumbers(match) {
  const { sides } = positionOf(match);
  const named = new Set(
    match.entries
      .filter(({ type }) => type !== "addPlayer" && type !== "dropPlayer")
      .flatMap((entry) => PLACE_FIELDS.map((field) => entry[field]))
  );
  return TEAMS.flatMap((team) => {
    const [own, other] = [sides[team], sides[otherTeam(team)]];
    const spare = other.filter((_id, at) => !named.has(own[at]));
    return own.flatMap((id, at) => (named.has(id) ? [[id, other[at] ?? spare.shift()]] : []));
  });
}

function toss(draft, action, match) {
  const { tossWinner, tossChoice } = { ...match.setup, ...action };
  if (!TEAMS.includes(tossWinner) || !TOSS_CHOICES.includes(tossChoice))
    return refuse("unknown-value");
  const setup = { tossWinner, tossChoice };
  if (firstToBat(setup) === firstToBat(match.setup)) return { setup };
  const names = oppositeNumbers(match);
  if (names.some(([, opposite]) => !opposite)) return refuse("side-too-small");
  for (const item of draft) {
    if (item.entry.type === "penalty")
      item.entry = { ...item.entry, team: otherTeam(item.entry.team) };
  }
  return { setup, names };
}

const CORRECTIONS = {
  edit,
  insert,
  remove,
  swapFrom,
  replace,
  bowlerOf,
  insertEvent,
  editEvent,
  removeEvent: atEvent(takeOut),
  fielder,
  double: setDouble,
  oneMore,
  rules,
  toss,
};

export const CORRECTION_TYPES = Object.keys(CORRECTIONS);

function pick(object, fields) {
  return Object.fromEntries(fields.map((field) => [field, object[field]]));
}

const overwrittenBy = ({ rules: changed, ...fields }, setup) =>
  changed ? { rules: pick(setup.rules, Object.keys(changed)) } : pick(setup, Object.keys(fields));

/**
 * Returns `{ refusal }`, or the corrected `match` with rework.js's `fallen` and `replayed`. Any
 * correction may move the later balls `along`, and name the `batters` and `bowlers` that it needs.
 */
export function correct(match, action) {
  const draft = draftOf(match);
  const plan = CORRECTIONS[action.type](draft, action, match) ?? {};
  if (plan.refusal) return plan;
  const setup = plan.setup ? changedSetup(match.setup, plan.setup) : match.setup;
  const { batters, bowlers, along } = action;
  const { entries, ...reworked } = rework(
    { setup, players: match.players },
    along ? movedAlong(draft, setup.rules) : draft,
    { names: plan.names, batters, bowlers }
  );
  if (!entries) return reworked;
  const { current, award } = positionOf({ setup, entries });
  if (plan.resumes && (current.closed || award || current.number !== plan.resumes))
    return refuse("innings-ended");
  const overwritten = plan.setup && overwrittenBy(plan.setup, match.setup);
  const before = mirroredIfSidesChange(match.entries, match.setup, setup);
  const note = correctionNote(action.type, before, entries, overwritten);
  return {
    ...reworked,
    match: { ...match, setup, entries, corrections: [...match.corrections, note] },
  };
}
