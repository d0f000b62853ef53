// What a backup did, in words.
import { fixtureText } from "../../../core/cricket/index.js";
import { MOST_BACKUP_BYTES } from "../../../core/record/backupText.js";
import { firstFew } from "../../utils/firstFew.js";
import { matchesText } from "../matches/index.js";

const LIMIT = `${MOST_BACKUP_BYTES / 1e6} MB`;
const MOST_NAMED = 3;
const NEED_A_LOOK = ["rival", "deleted", "unreadable"];

const refused = (cause) => `${cause} Nothing was changed.`;

const PROBLEMS = {
  empty: refused("This file is empty."),
  foreign: refused("This file is not a backup or a match from this app."),
  damaged: refused("This file is damaged or cut short. Get another copy of it."),
  newer: refused("This file is from a newer version of the app. Update the app to open it."),
  oversized: refused(`This file is over ${LIMIT}, which is too large to be a backup.`),
  unopened: refused("This file could not be read. Save it to this device and try again."),
  overfull: `These matches come to over ${LIMIT}, the most that a backup holds. Delete some.`,
  storage: "This device is full, or cannot save. Free some space, then open the file again.",
};

const VERDICTS = {
  new: (count) => `Added ${count}.`,
  newer: (count) => `Brought ${count} up to date.`,
  rival: (count, names) => `Found two versions of ${count}: ${names}.`,
  deleted: (count, names) => `Left out ${count} that you deleted: ${names}.`,
  unreadable: (count, names) => `Left ${count} as a newer app saved it here: ${names}.`,
  older: (count) => `Kept this device's later version of ${count}.`,
  same: (count) => `Already here: ${count}.`,
};

const PLAN_VERDICTS = {
  new: (name) => `Added the series ${name}.`,
  newer: (name) => `Brought the series ${name} up to date.`,
  rival: (name) => `Found two plans for ${name}. Open that series to choose one.`,
  deleted: (name) => `You deleted ${name}. To bring it back, open Series and players.`,
};

function mergedLines(merged) {
  return Object.entries(VERDICTS).flatMap(([verdict, say]) => {
    const names = merged
      .filter((match) => match.verdict === verdict)
      .map(({ teams }) => fixtureText(teams));
    return names.length > 0 ? say(matchesText(names.length), firstFew(names, MOST_NAMED)) : [];
  });
}

/** A Notice's `text` and `tint` for the backup service's report. */
export function noticeFor({
  problem,
  merged = [],
  adopted: { plans = [] } = {},
  packed,
  unreadable,
}) {
  const lines = [
    packed !== undefined && `The backup holds ${matchesText(packed)}.`,
    unreadable > 0 && `It leaves out ${matchesText(unreadable)} that this app cannot read.`,
    ...mergedLines(merged),
    ...plans.map(({ name, verdict }) => PLAN_VERDICTS[verdict](name)),
    PROBLEMS[problem],
  ];
  const needsALook =
    unreadable > 0 || [...merged, ...plans].some(({ verdict }) => NEED_A_LOOK.includes(verdict));
  return {
    text: lines.filter(Boolean).join("\n") || "This file holds no matches.",
    tint: problem ? "danger" : needsALook ? "caution" : "good",
  };
}
