// Opens a match of format 2, whose rows are still today's. It had no history, and its device's
// state lay flat beside what was scored.
import { filingFromFormat2 } from "../series/filing.js";
import { blankChannel } from "./deviceState.js";
import { joined } from "./history.js";

const OLD_LINE = "@";
// A match's id is a UUIDv7, which begins with the millisecond of its making.
const TIME_IN_ID = 13;

/** Release 2.0.0 named a state by its `updatedAt`. Only the name is used, never its order. */
export const oldState = (updatedAt) => [OLD_LINE + updatedAt, 1];

/** The match with the `versions` that release 2.0.0 noted of it: the states that went into files. */
export const withOldVersions = (match, versions) => ({
  ...match,
  history: joined(match.history, [...new Set(versions)].map(oldState)),
});

export const isFromRelease2 = ({ history }) => history.some(([line]) => line.startsWith(OLD_LINE));

/** Release 2.0.0 gave a second copy of a match an id of its own. Such twins share this part. */
export const twinKeyOf = (id) => id.slice(0, TIME_IN_ID);

/** Whether these are one match under two ids. */
export function areTwins(one, other) {
  const both = [one, other];
  const madeAt = ({ id }) => parseInt(twinKeyOf(id).replace("-", ""), 16);
  const sharesTeam = ["A", "B"].some((team) => one.setup.teams[team] === other.setup.teams[team]);
  const sharesState = one.history.some(([line]) => other.history.some(([its]) => its === line));
  return (
    both.every((match) => isFromRelease2(match) && madeAt(match) === one.createdAt) &&
    one.createdAt === other.createdAt &&
    (sharesTeam || sharesState)
  );
}

function deviceStateOf(stored) {
  const { seq, publisherId, code, publishToken, handOverKey, shownCode, nextCode, moved } = stored;
  const channel = publishToken && {
    ...blankChannel({ code, publishToken }),
    posted: stored.publishedSeq > 0,
    refused: stored.publishRefused,
    handOverKey,
    wasOffered: Boolean(stored.unsentBallSeqs),
  };
  const unsent = moved && {
    balls: moved.unsentBalls,
    undone: 0,
    others: Boolean(moved.unsentChanges) && moved.unsentBalls === 0,
  };
  return {
    seq,
    channel,
    publisher: { id: publisherId, secret: null },
    shownCode,
    handedOver: moved && { lastCode: code, unsent },
    follows: stored.follows ?? null,
    nextCode,
    rivals: [],
  };
}

/** The parsed text of format 2 as that of format 3, unchecked. */
export function fromFormat2(stored) {
  const { id, createdAt, updatedAt, setup, players, openers, lineupSet } = stored;
  const { entries, corrections, reopened, abandoned } = stored;
  return {
    format: 3,
    ...{ id, createdAt, updatedAt, setup, players, openers, lineupSet },
    ...{ entries, corrections, reopened, abandoned },
    ...filingFromFormat2(stored),
    playerOfTheMatch: null,
    history: [oldState(updatedAt)],
    device: deviceStateOf(stored),
  };
}
