// One match of a player, as `matchesOf` gives it, in words.
import { contributionText, otherTeam, resultText, teamOf } from "../../../core/cricket/index.js";
import { countsForFigures } from "../../../core/people/figures.js";
import { filingText } from "../../../core/series/filing.js";
import { dayOf } from "../../utils/dates.js";

/** Their own side comes first. */
export function sidesText({ digest: { teams }, appearances: [{ place }] }) {
  const own = teamOf(place.id);
  return `${teams[own]} v ${teams[otherTeam(own)]}`;
}

export const whenText = ({ digest }) =>
  [dayOf(digest.createdAt), filingText(digest.filing)].filter(Boolean).join(" · ");

export function partText({ digest, appearances }) {
  const parts = appearances.map(({ place }) => contributionText(place, digest)).filter(Boolean);
  return parts.join("; ") || (countsForFigures(digest) ? "Did not bat or bowl" : "");
}

export function outcomeText({ digest }) {
  const { result, teams, state, hasBall } = digest;
  if (!result && state !== "abandoned")
    return state === "setup" ? "Not started" : "Not over, so not counted yet";
  const outcome = result ? resultText(result, teams) : "Match abandoned";
  return hasBall ? outcome : `${outcome}. No ball, so not counted`;
}
