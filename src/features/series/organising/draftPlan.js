import { nameKey } from "../../../../core/cricket/index.js";
import { blankPlan } from "../../../../core/series/membership.js";
import { GROUP_LETTERS } from "../../../../core/series/plan.js";
import { replanAll } from "../../../../core/series/planning.js";
import { drawFor } from "./DrawFields.js";

/** The headings that a pasted list put all of the teams under, if each can be a group. */
function headingsOf(teams) {
  const headings = [...new Set(teams.map(({ heading }) => heading))];
  const isGroup = (heading) =>
    heading && teams.filter((team) => team.heading === heading).length > 1;
  return headings.length > 1 && headings.every(isGroup) ? headings : [];
}

/** The `plan` that New series' draft makes, less its name and format, and its `draw`; or `{ error }`. */
export function planFrom({ sidesChange = false, teams: listed = [], draw: chosen }, id = "new") {
  const teams = sidesChange ? [] : listed;
  const headings = headingsOf(teams);
  const draw = drawFor(teams.length, { groups: headings.length || undefined, ...chosen });
  const regrouped = (headings.length === draw.groups && draw.groups > 0 ? teams : []).map(
    (team) => ({
      type: "team",
      team: nameKey(team.name),
      group: GROUP_LETTERS[headings.indexOf(team.heading)],
    })
  );
  const changes = [
    { type: "set", sidesChange },
    { type: "addTeams", teams },
    { type: "draw", ...draw },
    ...regrouped,
  ];
  return { ...replanAll(blankPlan(id, "New series"), [], changes), draw };
}
