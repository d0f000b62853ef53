import { TEAMS, lineupsOf } from "../../../../core/cricket/index.js";
import { tellingApart } from "../../../../core/people/edits.js";
import {
  meaningOf,
  placesIn,
  settled,
  withPlace,
  withSquads,
} from "../../../../core/people/index.js";
import { teamsIn } from "../../../../core/series/teams.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useSeriesList } from "../../../hooks/useSeriesList.js";
import { useRemembered } from "./useRemembered.js";

/**
 * What it takes to tell whom a name in this match means (core/people/whoIsWho.js).
 * - isReady: false until the other matches are read. A name settled sooner would be someone new
 * - settle(meanings, answers): gives the lineups, and remembers who was told apart
 * - meaningOf(id, name), playerFor(id, name, answer): the same for one name put in one place
 */
export function useWhoIsWho(match) {
  const { people } = useServices();
  const series = useSeriesList().byId.get(match.filing?.series);
  const { people: remembered, status } = useRemembered(match.id, series);
  const plan = series?.plan;
  const mixedSeries = plan?.sidesChange ? plan.id : null;
  const squads = TEAMS.flatMap((side) => {
    const name = match.setup.teams[side];
    const team = plan && teamsIn(plan, []).named(name);
    return team ? { name, squad: team.squad } : [];
  });
  const known = withSquads(remembered, squads);
  const context = { teams: match.setup.teams, lineups: lineupsOf(match), known, mixedSeries };

  function settleIn(some, meanings, answers) {
    const { lineups, apart } = settled(some, meanings, answers, people.newId);
    apart.forEach((pair) => people.edit(tellingApart(pair)));
    return lineups;
  }
  function withName(id, name) {
    const place = { id, name, person: null };
    const changed = { ...context, lineups: withPlace(context.lineups, place) };
    return { changed, meaning: meaningOf(changed, place) };
  }

  return {
    context,
    isReady: status !== "loading",
    settle: (meanings, answers) => settleIn(context, meanings, answers),
    meaningOf: (id, name) => withName(id, name).meaning,
    playerFor(id, name, answer) {
      const { changed, meaning } = withName(id, name);
      const places = placesIn(settleIn(changed, [{ ...meaning, answer }]));
      return { name, person: places.find((place) => place.id === id).person };
    },
  };
}
