import { blankMatch, lineupsOf } from "../core/cricket/index.js";
import { digestOf } from "../core/digest/digest.js";
import { rememberedFrom } from "../core/people/remembered.js";
import { rosterOf } from "../core/people/roster.js";

/** "Ravi#2" is a second person called Ravi, "Ravi?" a name only typed, and "-" an unnamed place. */
export const side = (text) =>
  text.split(" ").map((word) => {
    if (word === "-") return {};
    return { name: word.split(/[#?]/)[0], person: word.endsWith("?") ? null : word };
  });

export const sideText = (lineup) =>
  lineup
    .map(({ name = "Player 1", person }) => person ?? (/^Player/.test(name) ? "-" : `${name}?`))
    .join(" ");

/** The choices of a Detailed match, from each team's name and its `side`. */
export function choicesFor(sides, more) {
  const [[A, first], [B, second]] = Object.entries(sides);
  const lineups = { A: side(first), B: side(second) };
  return { overs: 5, mode: "detailed", teams: { A, B }, lineups, ...more };
}

/** What core/people/whoIsWho.js takes, for a match with these `sides` after the `earlier` choices. */
export function contextAfter(earlier, sides, mixedSeries = null) {
  const digests = earlier.map((choices, at) =>
    digestOf({ id: `m${at}`, createdAt: at, ...blankMatch(choices) })
  );
  const match = blankMatch(choicesFor(sides));
  const known = rememberedFrom(digests, rosterOf(digests), {}).people;
  return { teams: match.setup.teams, lineups: lineupsOf(match), known, mixedSeries };
}
