import { PLAN_LIMITS } from "../../../../core/series/plan.js";
import { Segments } from "../../../components/index.js";
import { Toggle } from "../../../components/forms/index.js";
import ChoiceChips from "./ChoiceChips.js";

const KINDS = { league: "League", knockout: "Knockout", none: "None" };
const KIND_HINTS = {
  league: "Every team in a group plays every other.",
  knockout: "Lose once and go out. Teams at the top of the list get any byes.",
  none: "Play any match at any time. They all count for one table.",
};

const numbers = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

const mostGroupsFor = (teams) => Math.min(Math.floor(teams / 2), PLAN_LIMITS.groups.max);
const usualQualifiers = (teams) => (teams >= 6 ? 4 : teams >= 3 ? 2 : 0);

/** The draw for this many `teams`, from whatever was `chosen` for that or another number. */
export function drawFor(teams, chosen = {}) {
  if (teams < 2) return { groups: 0, meetings: 1, qualifiers: 0 };
  const { groups = teams > 2 ? 1 : 0, meetings = 1, qualifiers = usualQualifiers(teams) } = chosen;
  return {
    groups: Math.min(groups, mostGroupsFor(teams)),
    meetings,
    qualifiers: groups === 0 && qualifiers > 0 ? teams : Math.min(qualifiers, teams),
  };
}

/** How the teams meet. Props: teams (how many), draw (of `drawFor`), onChange(changed fields). */
export default function DrawFields({ teams, draw: { groups, meetings, qualifiers }, onChange }) {
  const kind = groups > 0 ? "league" : qualifiers > 0 ? "knockout" : "none";
  const draws = {
    league: { groups: 1, qualifiers: usualQualifiers(teams) },
    knockout: { groups: 0, qualifiers: teams },
    none: { groups: 0, qualifiers: 0 },
  };
  return (
    <>
      <Segments
        label="Fixtures"
        options={KINDS}
        hint={KIND_HINTS[kind]}
        value={kind}
        onChange={(chosen) => chosen !== kind && onChange(draws[chosen])}
      />
      {kind === "league" && (
        <>
          <ChoiceChips
            label="Groups"
            options={numbers(1, mostGroupsFor(teams)).map((count) => [count])}
            value={groups}
            onChange={(count) => onChange({ groups: count })}
          />
          <ChoiceChips
            label="Teams in the knockouts"
            options={[[0, "None"], ...numbers(2, teams).map((count) => [count])]}
            value={qualifiers}
            onChange={(count) => onChange({ qualifiers: count })}
          />
          <Toggle
            label="Teams meet twice"
            value={meetings === 2}
            onChange={(twice) => onChange({ meetings: twice ? 2 : 1 })}
          />
        </>
      )}
    </>
  );
}
