// Every change to whether and where a device publishes a match (record/deviceState.js). Each
// transition takes the match and gives the changed one, or null where it does not apply.
import { stateOf } from "../cricket/replay.js";
import { isClosed } from "../cricket/figures.js";
import { isSameScore } from "../record/copies.js";
import { NEW_DEVICE_STATE, blankChannel } from "../record/deviceState.js";
import { unsentSince } from "../record/difference.js";
import { isSameState, latestState } from "../record/history.js";
import { writeCopy } from "../record/matchText.js";

const NOTHING_UNSENT = { balls: 0, undone: 0, others: false };

export const channelOf = (match) => match?.device.channel ?? null;

/** Whether this device publishes the match. */
export const isShared = (match) => channelOf(match) !== null;

export const isHandedOver = (match) => match.device.handedOver !== null;

const isFinished = (match) => isClosed(stateOf(match));

const withState = (match, fields) => ({ ...match, device: { ...match.device, ...fields } });

const withChannel = (match, fields) =>
  isShared(match) ? withState(match, { channel: { ...channelOf(match), ...fields } }) : null;

const withoutChannel = (match, fields) =>
  withState(match, { channel: null, publisher: null, shownCode: null, ...fields });

/** All that the server is told of a match. */
const toldOf = ({ device: { channel, nextCode }, ...scored }) => ({
  ...scored,
  code: channel?.code,
  key: channel?.handOverKey,
  nextCode,
});

/** The changed match, under its next `seq` if the server has to hear of the change. */
export function revised(before, after) {
  const [was, now] = [toldOf(before), toldOf(after)];
  const isNews = Object.keys(now).some((field) => now[field] !== was[field]);
  const seq = Math.max(after.device.seq, before.device.seq + 1);
  return isNews ? withState(after, { seq }) : after;
}

/** `fresh` is a new `{ code, publishToken, publisher }`. */
const onChannel = (match, fresh) =>
  withState(match, { channel: blankChannel(fresh), publisher: fresh.publisher });

export const shared = (match, fresh) =>
  isShared(match) || isHandedOver(match) ? null : onChannel(match, fresh);

/** For a copy that stands in for its match in a shared series, until it is scored on here. */
export function sharedAsSpare(match, fresh) {
  const published = shared(match, fresh);
  return published && withChannel(published, { spareAt: latestState(match.history) });
}

export function isSpare(match) {
  const { spareAt } = channelOf(match);
  return spareAt !== null && isSameState(spareAt, latestState(match.history));
}

/** A shared series has taken it in, so its record goes when the series lets go of it. */
export const enrolled = (match) =>
  channelOf(match)?.isMember ? null : withChannel(match, { isMember: true });

/** Its series has the match already, from another phone and under `code`. */
export const heldElsewhere = (match, code) =>
  isFinished(match) ? stopped(match) : movedAway(match, code);

export const recoded = (match, fresh) => (isShared(match) ? onChannel(match, fresh) : null);

export const stopped = (match) => (isShared(match) ? withoutChannel(match) : null);

export function codeShown(match) {
  const code = channelOf(match)?.code;
  return code && code !== match.device.shownCode ? withState(match, { shownCode: code }) : null;
}

export const posted = (match) =>
  channelOf(match)?.posted ? null : withChannel(match, { posted: true });

export const refused = (match) => withChannel(match, { refused: true });

/** The server holds `seq` for a state that the match has passed, and takes only a higher one. */
export const outnumbered = (match, seq) =>
  seq >= match.device.seq ? withState(match, { seq: seq + 1 }) : null;

export const offered = (match, handOverKey) =>
  channelOf(match)?.handOverKey
    ? null
    : withChannel(match, { handOverKey, wasOffered: true, cameBack: false });

export const withdrawn = (match) =>
  channelOf(match)?.handOverKey ? withChannel(match, { handOverKey: null }) : null;

/** What whoever publishes next must know of this device's state. */
export const passedOnOf = ({ device: { seq, publisher, nextCode } }) => ({
  ...NEW_DEVICE_STATE,
  seq,
  publisher,
  nextCode,
});

/** The match as the server keeps it. One in a series, or with a link out, can be taken over. */
export const logFor = (match, { isInSeries }) =>
  writeCopy(match, isInSeries || channelOf(match).handOverKey ? passedOnOf(match) : undefined);

/** `passedOn` is the device's state that came in the log. */
export const takenOver = (match, { code, publishToken }, passedOn) =>
  withState(match, {
    seq: Math.max(match.device.seq, passedOn.seq) + 1,
    channel: { ...blankChannel({ code, publishToken }), posted: true },
    publisher: passedOn.publisher,
    nextCode: passedOn.nextCode,
    shownCode: code,
    handedOver: null,
  });

/** Another phone took over `code`. `taken` is the match as it got it, if the server still knows. */
export function movedAway(match, code, taken) {
  const cameBack = channelOf(match)?.cameBack;
  if (cameBack && isFinished(match)) return withoutChannel(match);
  const unsent = cameBack ? NOTHING_UNSENT : taken && unsentSince(taken, match);
  return withoutChannel(match, { handedOver: { lastCode: code, unsent: unsent ?? null } });
}

export const carriedOn = (match) =>
  isHandedOver(match) ? withState(match, { handedOver: null }) : null;

/** The match, which was `before` until it met `other`, a copy from elsewhere, or chose it. */
export function cameHome(match, before, other) {
  if (!isSameScore(match, other)) return match;
  const isChanged = !isSameScore(match, before);
  if (isHandedOver(match) && isFinished(other)) return carriedOn(match);
  if (isHandedOver(match) && isChanged)
    return withState(match, { handedOver: { ...match.device.handedOver, unsent: NOTHING_UNSENT } });
  // This device may not have heard yet that its link was used.
  return isChanged && channelOf(match)?.wasOffered ? withChannel(match, { cameBack: true }) : match;
}

/** The match plays `id` again. It `shares` itself at its start, or not; null once that is past. */
export const following = (match, id, shares) => withState(match, { follows: { id, shares } });

export const leadingOn = (match, nextCode) =>
  nextCode === match.device.nextCode ? null : withState(match, { nextCode });
