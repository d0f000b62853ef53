import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { lineupsOf } from "../../../../core/cricket/index.js";
import { companyOf, rememberedFrom } from "../../../../core/people/index.js";
import { useServices } from "../../../context/ServicesContext.js";

/** The `teams`, `people` and `lastRules` of this device's matches, leaving out the one `exceptId`. */
export function useRemembered(exceptId) {
  const { people } = useServices();
  useEffect(() => {
    people.load();
  }, [people]);
  const forgotten = useStore(people.view, (state) => state.forgotten);
  const sheets = useStore(
    people.view,
    useShallow(({ teamSheets }) =>
      Object.keys(teamSheets)
        .filter((id) => id !== exceptId)
        .map((id) => teamSheets[id])
    )
  );
  return useMemo(() => rememberedFrom(sheets, forgotten), [sheets, forgotten]);
}

/** Returns `(team, id) => company`, for a place in this match: see core/people/identity.js. */
export function useCompany(match) {
  const { people: known } = useRemembered(match.id);
  const everyone = { teams: match.setup.teams, lineups: lineupsOf(match), known };
  return (team, id) => companyOf(everyone, team, id);
}
