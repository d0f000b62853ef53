import { positionOf, resultOf, stateOf, targetOf } from "./replay.js";

function inningsCard(innings) {
  const { team, overs, closed, runs, wickets, legalBalls, extras, fall, feed } = innings;
  const hasBowled = (line) => line.legalBalls > 0 || line.runs > 0;
  const isBowling = (line) => !closed && line.id === innings.bowler;
  return {
    team,
    overs,
    closed,
    runs,
    wickets,
    legalBalls,
    extras,
    fall,
    batting: [...innings.batting.values()],
    bowling: [...innings.bowling.values()].filter((line) => hasBowled(line) || isBowling(line)),
    feed,
  };
}

/** All that the score header and the Scorecard show, as plain data. Viewers get the same. */
export function scoreboardOf(match) {
  const { teams, mode, overs, tossWinner, tossChoice } = match.setup;
  const position = positionOf(match);
  const state = stateOf(match);
  const inPlay = state === "live" && !position.current.closed ? position.current : null;
  return {
    state,
    mode,
    teams,
    players: match.names,
    tossWinner,
    tossChoice,
    overs: position.current?.overs ?? overs,
    target: targetOf(position),
    result: state === "completed" ? resultOf(position) : null,
    striker: inPlay?.striker ?? null,
    nonStriker: inPlay?.nonStriker ?? null,
    bowler: inPlay?.bowler ?? null,
    freeHit: inPlay?.freeHit ?? false,
    innings: position.innings.map(inningsCard),
  };
}
