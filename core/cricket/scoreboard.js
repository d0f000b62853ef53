import { roundOf } from "../series/filing.js";
import { awardedPlayer, contributionsOf } from "./contributions.js";
import { nonStrikerOf, strikerOf } from "./crease.js";
import { comingInnings } from "./effects.js";
import { bowlingLine } from "./inningsState.js";
import { contributionText } from "./performers.js";
import { awaitedAt, positionOf, stateOf } from "./replay.js";
import { resultOf } from "./result.js";
import { resultText } from "./wording.js";

function cardOf(innings, { award }) {
  const { number, team, overs, target, runs, wickets, legalBalls, deducted, bowler } = innings;
  const closed = innings.closed || award !== null;
  const aboutToBowl =
    !closed && bowler && !innings.bowling.has(bowler) ? [bowlingLine(bowler)] : [];
  return {
    number,
    team,
    overs,
    ballsPerOver: innings.rules.ballsPerOver,
    target,
    closed,
    runs,
    wickets,
    legalBalls,
    deducted,
    bonus: innings.bonus,
    extras: innings.extras,
    fall: innings.fall,
    batting: [...innings.batting.values()],
    bowling: [...innings.bowling.values(), ...aboutToBowl],
    partnerships: innings.partnerships,
    overByOver: innings.overByOver,
  };
}

function doubleOf({ doubleOver, doubleBall }) {
  if (doubleOver) return "over";
  return doubleBall ? "ball" : null;
}

// The same players give the same object, so a screen can skip the parts that only show names.
const names = new WeakMap();
const NOBODY = {};

function namesOf({ players, setup }) {
  if (setup.mode === "quick") return NOBODY;
  if (!names.has(players)) {
    names.set(
      players,
      Object.fromEntries(Object.entries(players).map(([id, { name }]) => [id, name]))
    );
  }
  return names.get(players);
}

function playerOfTheMatchIn(board, chosen) {
  const places = contributionsOf(board);
  const id = awardedPlayer(places, board.winner, chosen);
  const place = places.find((each) => each.id === id);
  return place ? { id, name: board.players[id], figures: contributionText(place, board) } : null;
}

/** All that the score header and the Scorecard show, as plain data. Viewers get the same. */
export function scoreboardOf(match) {
  const { teams, mode, overs, rules, tossWinner, tossChoice } = match.setup;
  const position = positionOf(match);
  const state = stateOf(match);
  const cards = position.innings.map((innings) => cardOf(innings, position));
  const inPlay = state === "live" && cards.at(-1)?.closed === false ? position.current : null;
  const coming = awaitedAt(position) === "start" ? comingInnings(position) : null;
  const result = state === "completed" ? resultOf(position) : null;
  const board = {
    createdAt: match.createdAt ?? null,
    series: match.filing?.name ?? null,
    round: roundOf(match.filing),
    state,
    mode,
    teams,
    rules,
    sides: position.sides,
    players: namesOf(match),
    tossWinner,
    tossChoice,
    overs: (cards[1] ?? cards[0])?.overs ?? overs,
    target: (cards[1] ?? coming)?.target ?? null,
    coming,
    result: result && resultText(result, teams),
    winner: result && result.winner,
    striker: inPlay && strikerOf(inPlay),
    nonStriker: inPlay && nonStrikerOf(inPlay),
    bowler: inPlay && inPlay.bowler,
    freeHit: inPlay?.freeHit ?? false,
    double: inPlay && doubleOf(inPlay),
    innings: cards.slice(0, 2),
    superOvers: cards.slice(2),
    playerOfTheMatch: null,
  };
  if (result && mode === "detailed")
    board.playerOfTheMatch = playerOfTheMatchIn(board, match.playerOfTheMatch);
  return board;
}
