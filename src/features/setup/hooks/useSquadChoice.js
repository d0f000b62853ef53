import { useState } from "react";
import { TEAMS, isNamed, nameKey, otherTeam } from "../../../../core/cricket/index.js";

const isIn = (lineup) => (one) => lineup.some(({ person }) => person && person === one.person);

/**
 * Which remembered team each side of the form is, and so whose players it has.
 * - fieldOf(team): the props of its TeamField
 * - change(changes): as `onChange`, but first sets a `question` if the match would lose names
 */
export function useSquadChoice({ form, draft, base, remembered, onChange }) {
  const [asked, setAsked] = useState(null);
  const ownNames = (team) =>
    draft.picked?.[team] ? [] : form.choices.lineups[team].filter(isNamed);
  const isRemembered = ({ person }) => remembered.people.some(({ ids }) => ids.includes(person));

  function change(changes) {
    const going = TEAMS.filter((team) => changes.picked?.[team]).flatMap((team) =>
      ownNames(team).filter((one) => !isIn(changes.picked[team].lineup)(one))
    );
    if (going.length > 0) setAsked({ changes, going });
    else onChange(changes);
  }

  function fieldOf(team) {
    const lineup = form.choices.lineups[team];
    const named = lineup.filter(isNamed);
    const picked = draft.picked?.[team];
    const opponent = nameKey(form.teams[otherTeam(team)].text);
    const others = remembered.teams.filter(({ name }) => nameKey(name) !== opponent);
    const calledAs = (text) => others.find(({ name }) => nameKey(name) === nameKey(text));
    const itself = calledAs(form.teams[team].text);
    const hasItsOwn = itself && (named.length > 0 ? named.some(isIn(itself.lineup)) : picked);

    /** Another team's name, typed in full, takes over from a squad that was only remembered. */
    function onType(text) {
      const teams = { [team]: text };
      const isAsItWas = base.lineups[team] && nameKey(text) === nameKey(base.teams[team]);
      if (isAsItWas) return onChange({ teams, picked: { [team]: null } });
      const mayGo = picked || (named.length > 0 && named.every(isRemembered));
      const meant = calledAs(text);
      onChange(
        meant && meant !== itself && mayGo ? { teams, picked: { [team]: meant } } : { teams }
      );
    }
    const pick = (one) =>
      change({ teams: { [team]: one?.name ?? base.teams[team] }, picked: { [team]: one } });

    return {
      ...form.teams[team],
      onType,
      offered: others.filter((one) => !(hasItsOwn && one === itself)),
      onPick: pick,
      onUnpick: picked ? () => pick(null) : undefined,
      lineup: picked || named.length > 0 || lineup.length !== form.players.value ? lineup : null,
    };
  }

  function answer(changes) {
    setAsked(null);
    if (changes) onChange(changes);
  }
  const { picked: _squads, ...withoutSquads } = asked?.changes ?? {};
  const question = asked && {
    going: asked.going,
    onReplace: () => answer(asked.changes),
    onKeep: () => answer(withoutSquads),
    onClose: () => answer(null),
  };
  return { fieldOf, change, question };
}
