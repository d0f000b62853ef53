import { useState } from "react";
import { positionOf, refusalOf, teamOf } from "../../../../core/cricket/index.js";
import { freePlace } from "../../../../core/cricket/sides.js";
import {
  SOMEONE_NEW,
  isCalled,
  isUnsettled,
  placesIn,
  playsElsewhere,
} from "../../../../core/people/index.js";
import { NamePage, WhoIsItPage, useWhoIsWho } from "../../people/index.js";

const RESPELT = "respelt";

/**
 * Asks for the name of the place `id`, and then who that is if there is any doubt.
 * `onSave(player, ids)` gets the places to give it to: a new spelling is for all of that person's.
 */
function NameAndPerson({ match, id, typed, onType, onSave, ...page }) {
  const { context, isReady, meaningOf, playerFor } = useWhoIsWho(match);
  const [asked, setAsked] = useState(null);
  const places = placesIn(context.lineups);
  const held = places.find((place) => place.id === id);
  const mayBeRespelt = held && playsElsewhere(context, held);

  function save(name, answer) {
    if (answer !== RESPELT) return onSave(playerFor(id, name, answer), [id]);
    const own = places.filter(({ person }) => person === held.person).map((place) => place.id);
    onSave({ name, person: held.person }, own);
  }

  function take(player) {
    if (!isUnsettled(player)) return onSave(player, [id]);
    const meaning = meaningOf(id, player.name);
    if (meaning.answer && !mayBeRespelt) save(player.name, meaning.answer);
    else setAsked(meaning);
  }

  const another = mayBeRespelt &&
    isCalled(typed.name ?? held.name)(held) && {
      label: `Another ${held.name}`,
      onPress: () => save(held.name, SOMEONE_NEW),
    };
  return asked ? (
    <WhoIsItPage
      error={page.error}
      onClose={page.onClose}
      onBack={() => setAsked(null)}
      doubt={asked}
      teams={context.teams}
      first={
        mayBeRespelt
          ? { key: RESPELT, label: `Same person as ${held.name}`, detail: "Only the name changes." }
          : null
      }
      onAnswer={(answer) => save(asked.place.name, answer)}
    />
  ) : (
    <NamePage
      {...page}
      context={context}
      id={id}
      held={held}
      text={typed.name}
      onType={(name) => onType({ name })}
      isReady={isReady}
      more={[another]}
      onSave={take}
    />
  );
}

/** Returns to the list that it came from, unless it `closes` the sheet. */
export function RenameStep({ page, match, flow, id, closes = false, typed, onType }) {
  function save(player, ids) {
    const then = closes ? flow.close : flow.back;
    for (const each of ids)
      flow.apply({ type: "rename", player: each, ...player }, each === ids.at(-1) ? then : null);
  }
  return (
    <NameAndPerson
      {...page}
      title="Rename"
      subtitle={match.setup.teams[teamOf(id)]}
      label="Save"
      match={match}
      id={id}
      typed={typed}
      onType={onType}
      onSave={save}
    />
  );
}

/** With `as`, "batter" or "bowler", the new player also answers that prompt. */
export function AddPlayerStep({ page, match, flow, team, as, typed, onType }) {
  function bringOn(after) {
    const pick = { type: as, player: positionOf(after).sides[team].at(-1) };
    if (as && !refusalOf(after, pick)) flow.tap(pick);
    else flow.back();
  }
  return (
    <NameAndPerson
      {...page}
      title="Add a player"
      subtitle={match.setup.teams[team]}
      label="Add"
      match={match}
      id={freePlace(team, Object.keys(match.players))}
      typed={typed}
      onType={onType}
      onSave={(player) => flow.apply({ type: "addPlayer", team, ...player }, bringOn)}
    />
  );
}
