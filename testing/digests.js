import assert from "node:assert/strict";
import { digestOf } from "../core/digest/digest.js";
import { playOn, scriptedMatch } from "../tools/script.js";

let made = 0;

/**
 * A match played from entries between commas. `people` gives places their "name" or "name#id", and
 * other fields are of the setup. Each match is newer than the one before.
 */
export function matchWithPeople(script, { A = "Lions", B = "Tigers", people = {}, ...setup } = {}) {
  const blank = scriptedMatch({ overs: 2, players: 3, teams: { A, B }, ...setup });
  const { match, refused } = playOn(blank, script ? script.split(", ") : []);
  assert.deepEqual([...refused], []);
  const named = Object.entries(people).map(([id, person]) => [
    id,
    { name: person.split("#")[0], person },
  ]);
  made += 1;
  return {
    ...match,
    id: `match-${String(made).padStart(5, "0")}`,
    createdAt: made,
    players: { ...match.players, ...Object.fromEntries(named) },
  };
}

export const digestWithPeople = (script, choices) => digestOf(matchWithPeople(script, choices));
