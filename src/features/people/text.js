import { countText, isNamed, teamOf } from "../../../core/cricket/index.js";
import { isCalled, placesIn, rememberedAs } from "../../../core/people/index.js";
import { firstFew } from "../../utils/firstFew.js";

const MOST_NAMED = 4;
const DAY = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short" });

/** Enough of a remembered person's last match to tell two of one name apart. */
export const lastPlayedText = ({ team, order, at }) =>
  at === undefined ? team : `${team}, no. ${order} · ${DAY.format(at)}`;

export function lineupText(lineup) {
  const names = lineup.filter(isNamed).map(({ name }) => name);
  return [countText(lineup.length, "player"), firstFew(names, MOST_NAMED)]
    .filter(Boolean)
    .join(": ");
}

/** What the scorer should know of who has a place, or null when the name says it all. */
export function placeNote(context, { id, name, person }) {
  if (!person) return null;
  const twin = placesIn(context.lineups).find((each) => each.id !== id && each.person === person);
  if (twin) return teamOf(twin.id) === teamOf(id) ? "Bats twice" : "Plays for both sides";
  const remembered = rememberedAs(context, person);
  if (remembered && !isCalled(name)(remembered)) return `Same person as ${remembered.name}`;
  if (!context.known.some((one) => one !== remembered && isCalled(name)(one))) return null;
  return remembered ? lastPlayedText(remembered) : "Someone new";
}
