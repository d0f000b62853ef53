import { useState } from "react";
import { countText, isNamed, lineupsOf, readName, teamOf } from "../../../../core/cricket/index.js";
import {
  hasLineEnd,
  hasSeparator,
  personFor,
  readNameList,
  withAdded,
  withDropped,
  withList,
  withMovedAcross,
  withMovedUp,
} from "../../../../core/people/index.js";
import { raiseTapShield } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { firstFew } from "../../../utils/firstFew.js";
import { useCompany } from "../../people/index.js";

const MOST_NAMED = 3;

const only = (typing, keeps) =>
  Object.fromEntries(Object.entries(typing).filter(([id, each]) => keeps(id, each)));

/**
 * The state and actions of the Players screen. Every change is saved as it is made.
 * - typing: by place, `{ text, error, held }`. While its text is refused, a place goes back to who
 *   `held` it, so half a name is never left behind
 * - active: the place whose suggestions show
 * - pasting: `{ team, from, text }` while the sheet for a list is open
 * - done: `{ text, before }` for the last change, while it can be taken back
 */
export function useLineupEditor(saved, match) {
  const { people } = useServices();
  const companyOf = useCompany(match);
  const [typing, setTyping] = useState({});
  const [active, setActive] = useState(null);
  const [pasting, setPasting] = useState(null);
  const [done, setDone] = useState(null);
  const lineups = lineupsOf(match);
  const { teams } = match.setup;
  const indexOf = (id) => lineups[teamOf(id)].findIndex((place) => place.id === id);

  function arrange(changed, text) {
    saved.dispatch({ type: "setup", lineups: changed });
    const isKept = (id) => changed[teamOf(id)].some((place) => place.id === id);
    setTyping((all) => only(all, (id, { error }) => error && isKept(id)));
    setActive(null);
    setDone(text ? { text, before: lineups } : null);
  }

  function move(change, id, text) {
    // Another player's button slides under the thumb.
    raiseTapShield();
    arrange(change(lineups, teamOf(id), indexOf(id)), text);
  }

  function name(id, player) {
    saved.dispatch({ type: "rename", player: id, ...player });
    setDone(null);
  }

  /** `{ names, aside, lineups }` or `{ error }`. The aside says what was not taken for a name. */
  function readList({ team, from, text }) {
    const { names, leftOut, error } = readNameList(text, { team, teams });
    if (error) return { error };
    const aside = leftOut.length > 0 ? ` Left out: ${firstFew(leftOut, MOST_NAMED)}.` : "";
    return { names, aside, ...withList(companyOf(team), names, from, people.newId) };
  }

  function fill(list) {
    const { names, aside, lineups: filled, error } = readList(list);
    setPasting(error ? list : null);
    if (error) return;
    arrange(filled, `${countText(names.length, "name")} pasted.${aside}`);
    setTyping((all) => only(all, (id) => teamOf(id) !== list.team));
  }

  const fillFrom = (id, text) => fill({ team: teamOf(id), from: indexOf(id), text });
  const isList = (id, text) =>
    hasSeparator(text.trim()) &&
    readNameList(text, { team: teamOf(id), teams }).names?.length !== 1;

  function type(id, text) {
    // A list typed with commas is not whole until Enter. One that arrives at once was pasted.
    const isAtOnce = hasLineEnd(text) || !hasSeparator(typing[id]?.text ?? match.players[id].name);
    if (isAtOnce && text.length > 1 && isList(id, text)) return fillFrom(id, text);
    const held = typing[id]?.held ?? match.players[id];
    const { value, error } = readName(text);
    setTyping({ ...typing, [id]: { text, error, held } });
    setActive(id);
    const company = companyOf(teamOf(id), id);
    name(
      id,
      error ? held : { name: value, person: personFor(value, company, people.newId(), held) }
    );
  }

  return {
    lineups,
    teams,
    typing,
    active,
    pasting,
    done,
    companyOf,
    setPasting,
    readList,
    fill,
    type,
    focus(id) {
      setActive(id);
      setTyping((all) => only(all, (other, { error }) => error || other === id));
    },
    /** For Enter. Returns whether the text was a list, and has been taken as one. */
    submit(id) {
      const text = typing[id]?.text ?? "";
      if (isList(id, text)) fillFrom(id, text);
      return isList(id, text);
    },
    choose(id, player) {
      name(id, player);
      setTyping((all) => only(all, (other) => other !== id));
      setActive(null);
    },
    add: (team) => arrange(withAdded(lineups, team)),
    moveUp: ({ id }) => move(withMovedUp, id),
    moveAcross: (place) => move(withMovedAcross, place.id, `${place.name} changed sides.`),
    drop: (place) => move(withDropped, place.id, isNamed(place) && `${place.name} dropped.`),
    undo: () => arrange(done.before),
  };
}
