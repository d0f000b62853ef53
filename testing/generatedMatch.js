import { act, availableBatters, awaited, openersOf, positionOf } from "../core/cricket/index.js";
import { eligibleBowlers } from "../core/cricket/crease.js";
import { unnamedPlayer } from "../core/cricket/sides.js";
import { asStored } from "../tools/asStored.js";
import { readAction, scriptedMatch } from "../tools/script.js";

// Roughly as often as they come in a limited-overs match.
const BALLS =
  "0 0 0 0 0 0 0 0 0 0 0 1 1 1 1 1 1 1 1 1 2 2 2 3 4 4 4 6 wd wd+1 nb nb+1 1b 1lb".split(" ");

function seeded(seed) {
  let state = seed;
  return (list) => {
    state = (state * 48271) % 2147483647;
    return list[state % list.length];
  };
}

function nextText(match, pick, wickets) {
  const innings = positionOf(match).current;
  const next = awaited(match);
  if (next === "start") return ["start", ...Object.values(openersOf(match))].join(" ");
  if (next === "batter") return `batter ${availableBatters(innings)[0]}`;
  if (next === "bowler") return `bowler ${pick(eligibleBowlers(innings))}`;
  const { number } = innings;
  const due = ((innings.wickets + 1) * innings.overs * 5) / wickets[number - 1];
  if (innings.wickets < wickets[number - 1] && innings.legalBalls >= due && !innings.freeHit) {
    return pick(["0 caught", "0 bowled", "0 lbw"]);
  }
  // The chase stays well short, so that it lasts its overs and leaves room to score more.
  const mayScore = number === 1 || innings.target - innings.runs > innings.overs * 2 + 8;
  return mayScore ? pick(BALLS) : "0";
}

/** A stored match played out from a seed, until it ends or `until(position)` says so. */
export function generatedMatch({ seed = 1, wickets = [8, 7], until, fields, ...setup }) {
  const pick = seeded(seed * 7919);
  let match = scriptedMatch({
    players: 11,
    teams: { A: "Lane Lions", B: "Park Rangers" },
    ...setup,
  });
  for (let at = 0; awaited(match) && !until?.(positionOf(match)); at += 30) {
    match = act(match, { ...readAction(nextText(match, pick, wickets)), at }).match;
  }
  const players = Object.keys(match.players).map((id) => [id, unnamedPlayer(id)]);
  return asStored(match, { players: Object.fromEntries(players), ...fields });
}
