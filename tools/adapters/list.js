import { readList, tickedNames } from "../../core/people/pastedList.js";

/** The names that start ticked when `list` is pasted for `team`. */
export const listAnswer = ({ list, team, teams }) => ({
  names: tickedNames(readList(list, { team, teams }).lines),
});
