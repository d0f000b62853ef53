// What each entry does to an innings. These change the innings in place: a replay owns it, and a
// copy per ball would cost more than all the rest. Whether an entry is allowed is legality.js's job.
import { RETIRED_HURT, availableBatters, sidesOf } from "./crease.js";
import { completedOvers } from "./figures.js";
import { battingLine, blankInnings, bowlingLine } from "./inningsState.js";
import { writeBall, writeEvent } from "./notation.js";
import { batRuns, boundaryOf, bowlerRuns, isLegal, isNoBall, isWide, teamRuns } from "./outcome.js";
import { BALLS_PER_OVER, wicketLimit } from "./setup.js";

export function openInnings(setup, { team, overs, target }, openers) {
  const innings = blankInnings({
    team,
    overs,
    target,
    ...sidesOf(setup, team),
    wicketLimit: wicketLimit(setup),
    freeHitRule: setup.freeHit,
  });
  if (openers.striker) {
    sendIn(innings, openers.striker);
    sendIn(innings, openers.nonStriker);
    handBall(innings, openers.bowler);
  }
  return innings;
}

export const hasReachedTarget = (innings) =>
  innings.target !== null && innings.runs >= innings.target;

export const isOver = (innings) =>
  innings.legalBalls >= innings.overs * BALLS_PER_OVER ||
  innings.wickets >= innings.wicketLimit ||
  hasReachedTarget(innings);

function changeEnds(innings) {
  if (innings.alone) return;
  const { striker } = innings;
  innings.striker = innings.nonStriker;
  innings.nonStriker = striker;
}

function batAlone(innings) {
  innings.striker ??= innings.nonStriker;
  innings.nonStriker = null;
  innings.alone = true;
}

function batAloneIfLast(innings) {
  const oneIn = !innings.striker !== !innings.nonStriker;
  if (oneIn && availableBatters(innings).length === 0) batAlone(innings);
}

function sendIn(innings, id) {
  const returning = innings.batting.get(id);
  if (returning) returning.out = null;
  else innings.batting.set(id, battingLine(id));
  if (innings.striker) innings.nonStriker = id;
  else innings.striker = id;
  batAloneIfLast(innings);
}

function handBall(innings, id) {
  innings.bowler = id;
  if (!innings.bowling.has(id)) innings.bowling.set(id, bowlingLine(id));
}

/** Takes a batter off and leaves that end empty. In Quick mode `id` is null. */
function sendOff(innings, id, how) {
  if (how !== RETIRED_HURT) {
    innings.wickets += 1;
    innings.fall.push({ id, runs: innings.runs, legalBalls: innings.legalBalls });
  }
  if (!id) return;
  innings.batting.get(id).out = how;
  if (innings.striker === id) innings.striker = null;
  else innings.nonStriker = null;
  innings.alone = false;
  innings.ballsInPartnership = 0;
  batAloneIfLast(innings);
}

function addToFeed(innings, mark) {
  (innings.feed[completedOvers(innings.legalBalls)] ??= []).push(mark);
}

function creditExtras(extras, ball) {
  if (isWide(ball)) extras.wides += teamRuns(ball);
  if (isNoBall(ball)) extras.noBalls += 1;
  if (ball.byes) extras[ball.byes === "bye" ? "byes" : "legByes"] += ball.runs;
}

function creditPlayers(innings, ball) {
  const batter = innings.batting.get(ball.striker);
  const boundary = boundaryOf(ball);
  batter.runs += batRuns(ball);
  if (!isWide(ball)) batter.balls += 1;
  if (boundary === 4) batter.fours += 1;
  if (boundary === 6) batter.sixes += 1;

  const bowler = innings.bowling.get(ball.bowler);
  bowler.runs += bowlerRuns(ball);
  if (isLegal(ball)) bowler.legalBalls += 1;
  innings.chargedThisOver += bowlerRuns(ball);
  innings.thisOver.push(ball.bowler);
}

function takeWicket(innings, ball) {
  if (ball.dismissal === "runout") {
    const atKeepersEnd = innings.striker === ball.out;
    if (atKeepersEnd !== (ball.end === "keepers-end")) changeEnds(innings);
    sendOff(innings, ball.out, "runout");
    return;
  }
  sendOff(innings, ball.striker, ball.dismissal);
  if (!ball.bowler) return;
  innings.batting.get(ball.striker).by = ball.bowler;
  innings.bowling.get(ball.bowler).wickets += 1;
}

function closeOver(innings) {
  const { bowler, thisOver } = innings;
  if (bowler && innings.chargedThisOver === 0 && thisOver.every((id) => id === bowler)) {
    innings.bowling.get(bowler).maidens += 1;
  }
  innings.lastOver = thisOver;
  innings.thisOver = [];
  innings.chargedThisOver = 0;
  innings.bowler = null;
  changeEnds(innings);
}

/** Returns the ball as it counts: without its wicket if its runs had already won (Law 16.6). */
export function bowl(innings, ball) {
  // A ball keeps the batters that it was recorded with, whatever was edited before it.
  innings.striker = ball.striker;
  innings.nonStriker = ball.nonStriker;
  innings.ballsInPartnership += 1;

  innings.runs += teamRuns(ball);
  const wicketIsVoid = ball.dismissal !== null && hasReachedTarget(innings);
  const counted = wicketIsVoid
    ? { ...ball, allRun: !ball.byes && ball.runs >= 4, dismissal: null, out: null, end: null }
    : ball;
  addToFeed(innings, writeBall(counted));
  creditExtras(innings.extras, counted);
  if (ball.striker) creditPlayers(innings, counted);

  if (isLegal(ball)) innings.legalBalls += 1;
  if (!isWide(ball)) innings.freeHit = innings.freeHitRule && isNoBall(ball);

  if (ball.runs % 2 === 1) changeEnds(innings);
  if (counted.dismissal) takeWicket(innings, counted);
  if (isLegal(ball) && innings.legalBalls % BALLS_PER_OVER === 0) closeOver(innings);
  return counted;
}

/** The entries, besides balls, that happen within an innings. */
export const EFFECTS = {
  batter: (innings, { player }) => sendIn(innings, player),
  bowler: (innings, { player }) => handBall(innings, player),
  bowlerChange: (innings, { player }) => handBall(innings, player),
  alone: batAlone,
  swap(innings, { player }) {
    if (innings.striker !== player) changeEnds(innings);
  },
  retire(innings, entry) {
    addToFeed(innings, writeEvent(entry));
    sendOff(innings, entry.player, entry.hurt ? RETIRED_HURT : "retired out");
  },
  earlyRunOut(innings, entry) {
    addToFeed(innings, writeEvent(entry));
    sendOff(innings, entry.player, "runout");
  },
  penalty(innings, entry) {
    addToFeed(innings, writeEvent(entry));
    innings.runs += entry.runs;
    innings.extras.penalty += entry.runs;
  },
  revise(innings, { overs, target }) {
    innings.overs = overs ?? innings.overs;
    innings.target = target ?? innings.target;
  },
  end(innings) {
    innings.closed = true;
  },
};
