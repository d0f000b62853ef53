import {
  channelOf,
  isShared,
  logFor,
  movedAway,
  outnumbered,
  posted,
  recoded,
  refused,
} from "../../../core/live/sharing.js";
import { snapshotOf } from "../../../core/live/snapshot.js";
import { readCopy } from "../../../core/record/backupText.js";
import { isSameState, latestState } from "../../../core/record/history.js";
import { receiving } from "../copies/inbox.js";
import { newChannel } from "../identity.js";

const REFUSED = [401, 403, 410];
const UNACCEPTABLE = [400, 413];
const NO_ROOM_FOR_LOG = [413, 507];

const busy = ({ retryAfterMs }) => ({ state: "busy", retryAfterMs });
const tokenOf = (match) => channelOf(match)?.publishToken;
const hasMoved = ({ body }) => body?.movedAtSeq !== undefined;

/** `{ match }` from a reply's body, with its time by this device's clock, or `{ problem }`. */
export function matchIn({ body, ageMs = 0 }) {
  const { match, problem } = readCopy({ text: body?.match });
  return { match: match && { ...match, updatedAt: Date.now() - ageMs }, problem };
}

/**
 * Returns `sync(id, { again })`, one try at making the server agree with a match as it is saved:
 * its record holds the latest snapshot and log, and its other codes hold nothing. With nothing
 * unsent it only asks what the record holds, unless it is to send `again`. `onLoss` hears of a record
 * that has gone.
 *
 * It resolves to an outcome for the send queue, whose `state` is "active", "offline", "busy",
 * "contested" (the server holds another version), "unacceptable" (with the server's `cause`), or
 * absent when there is nothing to publish. An active one names the scorer's link that the server
 * took, as `offeredKey`, or would not, as `refusedKey`.
 */
export function createRecordSync({ api, matches, outbox, retired, onLoss }) {
  /** Outcomes that stand until the match changes, as `{ seq, outcome }`. */
  const standing = new Map();

  /** Changes nothing if the match has left this channel meanwhile. */
  function applyOn(match, transition, ...more) {
    const isStillOn = (now) => tokenOf(now) === tokenOf(match);
    matches.open(match.id).apply((now) => isStillOn(now) && transition(now, ...more));
    return {};
  }

  function settle(match, outcome) {
    standing.set(match.id, { seq: match.device.seq, outcome });
    return outcome;
  }

  /** Sends the snapshot, and the `log` unless that is undefined. */
  async function send(match, log, isLost) {
    const { code, publishToken, posted: wasPosted, handOverKey } = channelOf(match);
    const { history, device } = match;
    const key = log && handOverKey;
    const snapshot = snapshotOf(match);
    const bodyWith = (fields) => ({ ...snapshot, scorer: { history, ...fields } });
    const options = { ageMs: Math.max(Date.now() - match.updatedAt, 0) };
    const update = () =>
      key
        ? api.offer(code, { snapshot: bodyWith(), key, match: log }, publishToken, options)
        : api.update(code, bodyWith({ match: log }), publishToken, options);

    if (wasPosted && !isLost) {
      const reply = await update();
      if (reply.status !== 404) return reply;
    }
    if (wasPosted) onLoss(match.id);
    const first = bodyWith({ match: log, secret: device.publisher.secret ?? undefined });
    const reply = await api.create(first, publishToken, options);
    return key && reply.status < 300 ? update() : reply;
  }

  async function retire(id, channel, { status, ...reply }) {
    await retired.add(channel, { isSettled: hasMoved(reply) || ![401, 403].includes(status) });
    await outbox.forgetChannel(id, channel);
  }

  async function refusal(match, reply) {
    if (!REFUSED.includes(reply.status)) return busy(reply);
    if (!hasMoved(reply)) return applyOn(match, refused);
    await retire(match.id, channelOf(match), reply);
    return applyOn(match, movedAway, channelOf(match).code, matchIn(reply).match);
  }

  /** The server holds a state that the match has not passed through: it catches up, or it asks. */
  function meetServer(match, reply) {
    const { match: theirs } = matchIn(reply);
    let verdict;
    if (theirs) applyOn(match, (now) => ({ verdict } = receiving(now, theirs)).match);
    if (verdict === "newer") matches.open(match.id).noteCaughtUp(true);
    // Only a state can prove that a later write has passed through the server's.
    if (!theirs || !reply.body.state) return applyOn(match, refused);
    return verdict === "rival" ? { state: "contested" } : { state: "active" };
  }

  async function publish(match, { isLost = false } = {}) {
    const withLog = await send(match, logFor(match), isLost);
    // Viewers still get the score from a server that will not take the log.
    const lacksRoom = NO_ROOM_FOR_LOG.includes(withLog.status);
    const reply = lacksRoom ? await send(match, undefined, isLost) : withLog;
    const { status, body, seq, stored } = reply;
    if (status === 409) return { ...applyOn(match, recoded, newChannel()), counted: true };
    if (status === 412) return meetServer(match, reply);
    if (UNACCEPTABLE.includes(status))
      return settle(match, { state: "unacceptable", cause: body?.error });
    if (status !== 200 && status !== 201) return refusal(match, reply);
    applyOn(match, posted);
    // Viewers take only a higher seq, and the server has had one from a clone or a restored phone.
    if (stored === false)
      return applyOn(match, (now) => now.device.seq === match.device.seq && outnumbered(now, seq));
    const key = channelOf(match).handOverKey ?? undefined;
    const outcome = { state: "active", [lacksRoom ? "refusedKey" : "offeredKey"]: key };
    return { ...settle(match, outcome), counted: status === 201 };
  }

  async function check(match, outcome) {
    const { code, publishToken, handOverKey } = channelOf(match);
    const reply = await api.check(code, publishToken);
    if (reply.status === 404) return publish(match, { isLost: true });
    if (reply.status !== 200) return refusal(match, reply);
    const { seq, state } = reply.body;
    const agrees = state
      ? isSameState(state, latestState(match.history)) && seq >= match.device.seq
      : seq === match.device.seq;
    // After a launch, only sending tells whether the server has the scorer's link.
    if (!agrees || (handOverKey && !outcome)) return publish(match);
    return outcome ?? { state: "active" };
  }

  async function keepPublished(match, again) {
    if (channelOf(match).refused) return {};
    const last = standing.get(match.id);
    const outcome = last?.seq === match.device.seq && !again ? last.outcome : undefined;
    if (outcome?.state === "unacceptable") return outcome;
    await outbox.noteChannel(match.id, channelOf(match));
    return again || outbox.isUnsent(match.id) ? publish(match) : check(match, outcome);
  }

  /** It goes by the match in memory, so that Stop sharing works on a device that is full. */
  async function eraseOtherChannels(id, saved) {
    let counted = false;
    for (const channel of await outbox.channelsOf(id)) {
      const { code, publishToken } = channel;
      if (tokenOf(saved.view.getState().match) === publishToken) continue;
      const reply = await api.remove(code, publishToken);
      if (![...REFUSED, 204, 404].includes(reply.status)) return busy(reply);
      // Stop sharing came too late, as another phone had taken over.
      if (hasMoved(reply))
        saved.apply((now) => !isShared(now) && movedAway(now, code, matchIn(reply).match));
      await retire(id, channel, reply);
      counted ||= reply.status !== 204;
    }
    return counted ? { counted } : {};
  }

  return async function sync(id, { again }) {
    const saved = matches.open(id);
    // Read afresh, since another tab may have shared the match or given it a new code.
    await saved.sync();
    const match = saved.stored();
    const { status, match: shown } = saved.view.getState();
    if (status === "failed") return { state: "busy" };
    // A match that cannot be read, or is not saved yet, may still be shared.
    if (!match && status !== "missing") return {};
    const isPublished = isShared(match) && tokenOf(match) === tokenOf(shown);
    const outcome = {
      ...(isPublished && (await keepPublished(match, again))),
      ...(await eraseOtherChannels(id, saved)),
    };
    const isDone = !outcome.state || outcome.state === "active";
    const isUnchanged = saved.view.getState().match?.device.seq === match?.device.seq;
    if (isDone && isUnchanged) await outbox.markSent(id);
    return outcome;
  };
}
