import { isNamed, nameKey } from "../../../../core/cricket/index.js";
import { nameMatches, teamKey } from "../../../../core/people/keys.js";
import { PLAN_LIMITS } from "../../../../core/series/plan.js";
import { useRemembered } from "../../people/index.js";

/**
 * The teams that this device remembers. `offersFor(typed, taken)` gives names to offer, and
 * `teamCalled(name)` a team for a plan, with its remembered squad if it has one.
 */
export function useKnownTeams() {
  const { teams } = useRemembered();
  const isCalled = (name) => (team) => nameKey(team.name) === nameKey(name);
  return {
    offersFor: (typed, taken) =>
      teams
        .map(({ name }) => name)
        .filter((name) => teamKey(name) && nameMatches(name, typed) && !taken.some(isCalled(name))),
    teamCalled(name) {
      const lineup = (teamKey(name) && teams.find(isCalled(name))?.lineup) || [];
      const squad = lineup
        .filter((place) => isNamed(place) && place.person)
        .map((place) => ({ name: place.name, person: place.person }));
      return { name, squad: squad.slice(0, PLAN_LIMITS.squad.max) };
    },
  };
}
