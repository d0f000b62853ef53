// What each entry does to a position, in place.
import { nonStrikerOf } from "./crease.js";
import { bowl, endOver, hasEnded, playEvent, sendIn } from "./innings.js";
import { blankInnings, copyInnings } from "./inningsState.js";
import { awaitsSuperOver } from "./result.js";
import { isSuperOver, superOverRules, wicketLimitOf } from "./rules.js";
import { firstToBat } from "./setup.js";
import { otherTeam, teamOf } from "./sides.js";

/** The terms of the innings that starts next. From the third on, they are Super Overs. */
export function comingInnings({ setup, current: last, chaseTerms }) {
  if (!last) return { number: 1, team: firstToBat(setup), overs: setup.overs, target: null };
  const number = last.number + 1;
  if (number % 2 === 1) return { number, team: last.team, overs: 1, target: null };
  const revised = number === 2 ? chaseTerms : {};
  return {
    number,
    team: otherTeam(last.team),
    overs: revised.overs ?? last.overs,
    target: revised.target ?? last.runs + 1,
  };
}

function fieldSides(innings, sides) {
  innings.batters = sides[innings.team];
  innings.bowlers = sides[otherTeam(innings.team)];
  innings.wicketLimit = wicketLimitOf(innings.rules, innings.batters.length);
}

/** Penalty runs from outside the innings, which belong to none of its overs. */
function grantRuns(innings, runs) {
  innings.runs += runs;
  innings.extras.penalty += runs;
}

function start(position, { striker, nonStriker, bowler }) {
  const { rules, mode } = position.setup;
  const terms = comingInnings(position);
  const innings = blankInnings({
    ...terms,
    rules: isSuperOver(terms) ? superOverRules(rules) : rules,
    named: mode === "detailed",
  });
  fieldSides(innings, position.sides);
  grantRuns(innings, position.headStart);
  if (striker) sendIn(innings, striker);
  if (nonStriker) sendIn(innings, nonStriker);
  innings.bowler = bowler;
  position.headStart = 0;
  position.current = innings;
  position.innings.push(innings);
}

function addEvent({ current, events }, { type }, index, fields) {
  const mark = {
    type,
    number: events.length + 1,
    index,
    innings: current.number,
    runs: 0,
    toFielding: false,
    dismissal: null,
    out: null,
    ...fields,
  };
  events.push(mark);
  playEvent(current, mark);
  return mark;
}

function penalty(position, entry, index) {
  const { current, innings, chaseTerms } = position;
  const { runs } = entry;
  const toFielding = entry.team !== current.team;
  if (toFielding && current.target === null) position.headStart += runs;
  if (toFielding && current.target !== null) {
    // A copy, because earlier positions share an innings that has ended.
    const batted = copyInnings(innings.at(-2));
    grantRuns(batted, runs);
    innings[innings.length - 2] = batted;
    current.target += runs;
  }
  if (!toFielding && current.number === 1 && chaseTerms.target !== null)
    position.chaseTerms = { ...chaseTerms, target: chaseTerms.target + runs };
  // The scores are no longer level, so there is no tie to break.
  if (position.award?.tieBreak) position.award = null;
  return addEvent(position, entry, index, { runs, toFielding });
}

function revise(position, { overs, target, chase }) {
  const waits = chase && position.current.number === 1;
  const terms = waits ? (position.chaseTerms = { ...position.chaseTerms }) : position.current;
  terms.overs = overs ?? terms.overs;
  terms.target = target ?? terms.target;
}

function changeSide(position, team, side) {
  const { current, award } = position;
  position.sides = { ...position.sides, [team]: side };
  if (!current || award || awaitsSuperOver(position)) return;
  if (team === current.team && side.length > current.batters.length) current.choseAlone = false;
  fieldSides(current, position.sides);
}

const EFFECTS = {
  start,
  penalty,
  revise,
  overEnd: ({ current }, { byHand }) => endOver(current, byHand),
  batter: ({ current }, { player }) => sendIn(current, player),
  retire: (position, entry, index) =>
    addEvent(position, entry, index, { dismissal: entry.dismissal, out: entry.player }),
  timedOut: (position, entry, index) =>
    addEvent(position, entry, index, { dismissal: "timed out", out: entry.player }),
  earlyRunOut(position, entry, index) {
    const out = entry.player ?? nonStrikerOf(position.current);
    return addEvent(position, entry, index, { dismissal: "runout", out });
  },
  bowler({ current }, { player }) {
    current.bowler = player;
    current.bowlerLine = null;
  },
  alone({ current }) {
    current.choseAlone = true;
  },
  swap({ current }, { player }) {
    current.onStrike = current.crease.indexOf(player);
  },
  noFreeHit({ current }) {
    current.freeHit = false;
  },
  doubleBall({ current }, { on }) {
    current.doubleBall = on;
  },
  doubleOver({ current }) {
    current.doubleOver = true;
  },
  batOn({ current }) {
    current.batsOn = true;
  },
  end({ current }) {
    current.endedByHand = true;
  },
  addPlayer(position, { player }) {
    changeSide(position, teamOf(player), [...position.sides[teamOf(player)], player]);
  },
  dropPlayer(position, { player }) {
    const side = position.sides[teamOf(player)].filter((id) => id !== player);
    changeSide(position, teamOf(player), side);
  },
  superOver(position) {
    position.inningsDue += 2;
  },
  award(position, entry) {
    position.award = entry;
  },
};

function deliver({ current, deliveries }, entry, index) {
  const mark = bowl(current, entry, deliveries.length + 1, index);
  deliveries.push(mark);
  return mark;
}

/** Plays the entry at `index` of the log, which must fit. Returns its mark, if it makes one. */
export function advance(position, entry, index) {
  // Nearly every entry is a ball, and a direct call is much cheaper than the table's.
  const mark =
    entry.type === "ball"
      ? deliver(position, entry, index)
      : EFFECTS[entry.type](position, entry, index);
  if (position.current !== null) position.current.closed = hasEnded(position.current);
  return mark;
}
