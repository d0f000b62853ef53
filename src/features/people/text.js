import { countText, isNamed } from "../../../core/cricket/index.js";
import { firstFew } from "../../utils/firstFew.js";

const MOST_NAMED = 4;
const DAY = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short" });

/** Enough of a remembered person's last match to tell two of one name apart. */
export const lastPlayedText = ({ team, order, at }) => `${team}, no. ${order} · ${DAY.format(at)}`;

export function lineupText(lineup) {
  const names = lineup.filter(isNamed).map(({ name }) => name);
  return [countText(lineup.length, "player"), firstFew(names, MOST_NAMED)]
    .filter(Boolean)
    .join(": ");
}
