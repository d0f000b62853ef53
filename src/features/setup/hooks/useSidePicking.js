import { useState } from "react";
import { namesToPick, nextSide, withPicked } from "../../../../core/people/index.js";

/** The names to pick from, and what a tap on one does. `arrange(lineups)` saves it. */
export function useSidePicking(context, arrange) {
  const [putAway, setPutAway] = useState([]);
  const [asks, setAsks] = useState(0);
  const { lineups } = context;
  const isSame = (one) => (other) => one.person === other.person && one.name === other.name;

  function put(pick, team) {
    const { name, person } = pick;
    const at = putAway.findIndex(isSame(pick));
    if (pick.id && !team) setPutAway([...putAway, { name, person }]);
    if (!pick.id && team) setPutAway(putAway.filter((_each, index) => index !== at));
    arrange(withPicked(lineups, pick, team));
  }
  // One who was put away may have come back by another road, such as typing.
  const playing = [...lineups.A, ...lineups.B];
  const away = putAway.filter((one) => !playing.some(isSame(one)));
  return {
    ...namesToPick(context, { putAway: away, asks }),
    put,
    tap: (pick) => put(pick, nextSide(lineups, pick)),
    showMore: () => setAsks(asks + 1),
  };
}
