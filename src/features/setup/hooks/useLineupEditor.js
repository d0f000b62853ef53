import { useState } from "react";
import { countText, isNamed, lineupsOf, teamOf } from "../../../../core/cricket/index.js";
import { withAdded, withDropped, withList, withMovedUp } from "../../../../core/people/index.js";
import { raiseTapShield } from "../../../components/index.js";
import { useNameTyping } from "./useNameTyping.js";

/**
 * The changes that Players makes to the sides, each saved as it is made.
 * - names: see `useNameTyping`
 * - done: words for the last change, while `undo` can take it back
 */
export function useLineupEditor(saved, match) {
  const names = useNameTyping(saved, match);
  const [last, setLast] = useState(null);
  const lineups = lineupsOf(match);
  const indexOf = (id) => lineups[teamOf(id)].findIndex((place) => place.id === id);

  function arrange(changed, text, refilledTeam) {
    const { match: after } = saved.dispatch({ type: "setup", lineups: changed });
    const isKept = (id) => changed[teamOf(id)].some((place) => place.id === id);
    names.end((id) => !isKept(id) || teamOf(id) === refilledTeam);
    setLast(text ? { text, before: lineups, players: after?.players } : null);
  }

  function move(change, id, text) {
    // Another player's button slides under the thumb.
    raiseTapShield();
    arrange(change(lineups, teamOf(id), indexOf(id)), text);
  }

  return {
    names,
    lineups,
    done: last?.players === match.players ? last.text : null,
    undo: () => arrange(last.before),
    arrange,
    add: (team) => arrange(withAdded(lineups, team)),
    moveUp: ({ id }) => move(withMovedUp, id),
    drop: (place) => move(withDropped, place.id, isNamed(place) && `${place.name} dropped.`),
    fill({ team, from }, pasted) {
      const text = `${countText(pasted.length, "name")} pasted.`;
      arrange(withList(lineups, team, from, pasted).lineups, text, team);
    },
  };
}
