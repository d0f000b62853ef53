import { useState } from "react";
import { comingInnings, positionOf, sidesOf } from "../../../../core/cricket/index.js";

/** The openers of the coming innings: the first in each list until others are picked. */
export function useOpeners(match) {
  const { team } = comingInnings(positionOf(match));
  const sides = sidesOf(match.setup, team);
  const [picks, setPicks] = useState({});
  const [first, second] = sides.batters;
  const openers = picks[team] ?? { striker: first, nonStriker: second, bowler: sides.bowlers[0] };

  function pick(part, id) {
    // Picking the other opener exchanges the two, so nobody ever stands at both ends.
    const holder = Object.keys(openers).find((other) => openers[other] === id) ?? part;
    setPicks({ ...picks, [team]: { ...openers, [holder]: openers[part], [part]: id } });
  }
  return { openers, sides, pick };
}
