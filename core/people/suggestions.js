// Whom to offer for a place. See whoIsWho.js for the `context`.
import { isNamed, teamOf } from "../cricket/sides.js";
import { nameMatches } from "./keys.js";
import { isCalled, placesIn, playedFor } from "./whoIsWho.js";

export const absentFrom = (places, known) =>
  known.filter(({ ids }) => !places.some(({ person }) => ids.includes(person)));

/**
 * For what is typed so far in the place `id`, likeliest first. Each is a remembered person, or the
 * place of one who is in this match already and would get a second.
 */
export function suggestionsFor(context, id, typed) {
  const team = teamOf(id);
  const others = placesIn(context.lineups).filter((place) => place.id !== id && isNamed(place));
  const playing = others.filter(
    ({ person }, at) => !person || others.findIndex((place) => place.person === person) === at
  );
  const absent = absentFrom(others, context.known);
  const isOwn = (one) => playedFor(context, team, one) || one.seriesIds.has(context.mixedSeries);
  const offered = [
    ...absent.filter(isOwn),
    ...playing.filter((place) => teamOf(place.id) !== team),
    ...absent.filter((one) => !isOwn(one)),
    ...playing.filter((place) => teamOf(place.id) === team),
  ].filter(({ name }) => nameMatches(name, typed));
  return [...new Set([...offered.filter(isCalled(typed)), ...offered])];
}
