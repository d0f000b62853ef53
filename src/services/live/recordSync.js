import { snapshotOf } from "../../../core/live/snapshot.js";
import { isShared } from "../../../core/record/sharingFields.js";
import { newChannel } from "../identity.js";
import { movedFields, offeredText } from "./handOver.js";

const REFUSED = [401, 403, 410];
const UNACCEPTABLE = [400, 413];
const OFFER_REFUSED = [...UNACCEPTABLE, 404, 507];

const busy = ({ retryAfterMs }) => ({ state: "busy", retryAfterMs });

/**
 * Returns `sync(id, { whole })`, one try at making the server agree with a match as it is saved:
 * its record holds the latest snapshot, and its other codes hold nothing. With nothing unsent it
 * only asks for the record's seq, unless `whole` is set. `onLoss` hears of a record that has gone.
 *
 * It resolves to an outcome for the send queue, whose `state` is "active", "offline", "busy",
 * "unacceptable" (with the server's `cause`), or absent when there is nothing to publish. An active
 * one names the scorer's link that the server took, as `offeredKey`, or would not, as `refusedKey`.
 */
export function createRecordSync({ api, matches, outbox, onLoss }) {
  const unacceptable = new Map();
  const refusedTokens = new Set();
  const offers = new Map();

  const active = ({ id }) => ({ state: "active", ...offers.get(id) });

  /** Changes nothing if the match has left this channel meanwhile. */
  function updateOn({ id, publishToken }, fieldsFor) {
    matches.open(id).update((now) => now.publishToken === publishToken && fieldsFor(now));
    return {};
  }

  /** A match with a scorer's link sends its log too. */
  async function send(match, isLost) {
    const { code, publishToken, handOverKey: key } = match;
    const snapshot = snapshotOf(match);
    const options = { ageMs: Math.max(Date.now() - match.updatedAt, 0) };

    async function update() {
      if (key) {
        const body = { snapshot, key, match: offeredText(match) };
        const reply = await api.offer(code, body, publishToken, options);
        // Viewers still get the score from a server that will not take the log.
        if (!OFFER_REFUSED.includes(reply.status)) return { ...reply, offeredKey: key };
      }
      return { ...(await api.update(code, snapshot, publishToken, options)), refusedKey: key };
    }

    const wasPublished = match.publishedSeq > 0 || outbox.confirmedSeq(match) > 0;
    if (wasPublished && !isLost) {
      const reply = await update();
      if (reply.status !== 404) return reply;
    }
    if (wasPublished || isLost) onLoss(match.id);
    const reply = await api.create(snapshot, publishToken, options);
    return key && reply.status < 300 ? update() : reply;
  }

  async function refusal(match, reply) {
    if (!REFUSED.includes(reply.status)) return busy(reply);
    const { movedAtSeq } = reply.body;
    if (movedAtSeq === undefined) return updateOn(match, () => ({ publishRefused: true }));
    // The record is the other phone's now, so this one must never erase it.
    await outbox.forgetChannel(match.id, match);
    return updateOn(match, (now) => movedFields(now, movedAtSeq));
  }

  async function publish(match, { isLost = false } = {}) {
    const reply = await send(match, isLost);
    const { status, body, seq, stored, offeredKey, refusedKey } = reply;
    if (status === 409) return { ...updateOn(match, newChannel), counted: true };
    if (UNACCEPTABLE.includes(status)) {
      const outcome = { state: "unacceptable", cause: body?.error };
      unacceptable.set(match.id, { seq: match.seq, outcome });
      return outcome;
    }
    if (status !== 200 && status !== 201) return refusal(match, reply);
    // The server holds changes that this device has lost, and only a higher seq replaces them.
    if (stored === false) return updateOn(match, (now) => now.seq === match.seq && { seq });
    outbox.confirm(match);
    offers.set(match.id, { offeredKey, refusedKey });
    return { ...active(match), counted: status === 201 };
  }

  async function check(match) {
    const reply = await api.check(match.code, match.publishToken);
    if (reply.status === 404) return publish(match, { isLost: true });
    if (reply.status !== 200) return refusal(match, reply);
    // A device loses changes only between runs. Later, a higher seq is another tab's news.
    const isConfirmed = outbox.confirmedSeq(match) > 0;
    const { seq } = reply.body;
    const agrees = seq === match.seq || (seq > match.seq && isConfirmed);
    if (!agrees) return publish(match);
    outbox.confirm(match);
    return active(match);
  }

  async function keepPublished(match, whole) {
    if (!isShared(match) || match.publishRefused) return {};
    const last = unacceptable.get(match.id);
    if (last?.seq === match.seq && !whole) return last.outcome;
    unacceptable.delete(match.id);
    await outbox.noteChannel(match.id, match);
    return whole || outbox.isUnsent(match.id) ? publish(match) : check(match);
  }

  async function eraseOtherChannels(id, saved) {
    let counted = false;
    for (const channel of await outbox.channelsOf(id)) {
      const { code, publishToken } = channel;
      const versions = [saved.stored(), saved.view.getState().match];
      if (versions.some((match) => match?.publishToken === publishToken)) continue;
      // A code that the server will not let go gets a last try when the match's sharing ends.
      const isLastTry = !versions.some(isShared);
      if (refusedTokens.has(publishToken) && !isLastTry) continue;
      const reply = await api.remove(code, publishToken);
      const isRefused = REFUSED.includes(reply.status);
      if (!isRefused && reply.status !== 204 && reply.status !== 404) return busy(reply);
      const movedAtSeq = reply.body?.movedAtSeq;
      if (movedAtSeq !== undefined) {
        saved.update((now) => !isShared(now) && now.unsentBallSeqs && movedFields(now, movedAtSeq));
      }
      if (isRefused && !isLastTry && movedAtSeq === undefined) refusedTokens.add(publishToken);
      else await outbox.forgetChannel(id, channel);
      counted ||= reply.status !== 204;
    }
    return counted ? { counted } : {};
  }

  async function sync(id, whole) {
    const saved = matches.open(id);
    // Read afresh, since another tab may have shared the match or given it a new code.
    await saved.sync();
    const match = saved.stored();
    if (saved.view.getState().status === "failed") return { state: "busy" };
    // A match that cannot be read, or is not saved yet, may still be shared.
    if (!match && saved.view.getState().status !== "missing") return {};
    const outcome = {
      ...(await keepPublished(match, whole)),
      ...(await eraseOtherChannels(id, saved)),
    };
    const isDone = !outcome.state || outcome.state === "active";
    const isUnchanged = !saved.hasUnsavedChanges() && saved.stored() === match;
    if (isDone && isUnchanged) await outbox.markSent(id);
    return outcome;
  }

  return (id, { whole }) => sync(id, whole).catch(() => ({ state: "offline" }));
}
