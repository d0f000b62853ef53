import {
  channelOf,
  enrolled,
  heldElsewhere,
  isShared,
  movedAway,
  outnumbered,
  posted,
  recoded,
  refused,
  stopped,
} from "../../../core/live/sharing.js";
import { isSameState, latestState } from "../../../core/record/history.js";
import { newChannel } from "../randomIds.js";
import { matchIn } from "./matchRecords.js";

const REFUSED = [401, 403, 410];
const UNACCEPTABLE = [400, 413];
const NO_ROOM_FOR_LOG = [413, 507];

export const busy = ({ retryAfterMs }) => ({ state: "busy", retryAfterMs });

const tokenOf = (value) => channelOf(value)?.publishToken;
const hasMoved = ({ body }) => body?.movedAtSeq !== undefined;

/**
 * Returns `sync(id, { again })`, one try at making the server agree with a match or a plan as it is
 * saved: its record holds the latest snapshot and log, and its other codes hold nothing. With
 * nothing unsent it only asks what the record holds, unless it is to send `again`. `onLoss` hears of
 * a record that has gone. The `subject` says what is published:
 * - open(id): its saved value, which has a `device` and a `history`
 * - writeOf(value): its `snapshot`, `log` and `ageMs`, and any `more` for the server alone
 * - meet(id, reply, apply): takes in the copy that the server holds. Gives the verdict on it, or
 *   nothing if it cannot be read
 * - recover(value): optional. Whether a token that was refused has been made to work
 *
 * It resolves to an outcome for the send queue, whose `state` is "active", "offline", "busy",
 * "contested" (the server holds another version), "unacceptable" (with the server's `cause`),
 * "waiting" (for its series to take it), or absent when there is nothing to publish. An active one
 * names the scorer's link that the server took, as `offeredKey`, or would not, as `refusedKey`. A
 * match of a shared series has its `membership`, and a series what its check `heard`.
 */
export function createRecordSync({ api, outbox, retired, onLoss, subject }) {
  /** Outcomes that stand until the value changes, as `{ seq, outcome }`. */
  const standing = new Map();

  async function retire(id, channel, reply) {
    const isSettled = hasMoved(reply) || ![401, 403].includes(reply.status);
    await retired.add(channel, { isSettled });
    await outbox.forgetChannel(id, channel);
  }

  /** The calls for one shared value, as it was saved. */
  function callsFor(id, value) {
    const { history, device } = value;
    const { code, publishToken, posted: wasPosted, handOverKey, isMember } = channelOf(value);

    /** Changes nothing if the value has left this channel meanwhile. */
    function apply(transition, ...more) {
      subject.open(id).apply((now) => tokenOf(now) === publishToken && transition(now, ...more));
      return {};
    }

    function settle(outcome) {
      standing.set(id, { seq: device.seq, outcome });
      return outcome;
    }

    /** With no `log`, only the snapshot goes. A POST is for a record that may not be there. */
    async function send({ snapshot, log, more, ageMs }, { byPost }) {
      const key = log && handOverKey;
      const bodyWith = (fields) => ({ ...snapshot, scorer: { history, ...more, ...fields } });
      const update = () =>
        key
          ? api.offer(code, { snapshot: bodyWith(), key, match: log }, publishToken, { ageMs })
          : api.update(code, bodyWith({ match: log }), publishToken, { ageMs });
      if (wasPosted && !byPost) {
        const reply = await update();
        if (reply.status !== 404) return reply;
        onLoss(id);
      }
      const first = bodyWith({ match: log, secret: device.publisher.secret ?? undefined });
      const reply = await api.create(first, publishToken, { ageMs });
      return key && reply.status < 300 ? update() : reply;
    }

    async function refusal(reply) {
      if (!REFUSED.includes(reply.status)) return busy(reply);
      // Its series has been stopped, or has let go of it.
      if (reply.status === 410 && isMember) return apply(stopped);
      if (!hasMoved(reply)) return (await subject.recover?.(value)) ? busy(reply) : apply(refused);
      await retire(id, channelOf(value), reply);
      return apply(movedAway, code, matchIn(reply).match);
    }

    /** The server holds a state that the value has not passed through: it catches up, or it asks. */
    async function meetServer(reply) {
      const verdict = await subject.meet(id, reply, apply);
      // Only a state can prove that a later write has passed through the server's.
      if (!verdict || !reply.body.state) return apply(refused);
      return verdict === "rival" ? { state: "contested" } : { state: "active" };
    }

    /** What follows from a series' answer to a match that asked to be in it, if anything does. */
    function turnedAway({ status, body: { membership, memberCode } }) {
      if (membership === "duplicate") return apply(heldElsewhere, memberCode);
      if (["stopped", "takenOut"].includes(membership)) return apply(stopped);
      return status === 422 && settle({ state: "waiting", membership });
    }

    async function publish(how = {}) {
      const write = await subject.writeOf(value);
      const withLog = await send(write, how);
      // Viewers still get the score from a server that will not take the log.
      const lacksRoom = NO_ROOM_FOR_LOG.includes(withLog.status);
      const reply = lacksRoom ? await send({ ...write, log: undefined }, how) : withLog;
      const { status, body, seq, stored } = reply;
      if (status === 409) return { ...apply(recoded, newChannel()), counted: true };
      if (status === 412) return meetServer(reply);
      if (UNACCEPTABLE.includes(status))
        return settle({ state: "unacceptable", cause: body?.error });
      const ending = body?.membership && turnedAway(reply);
      if (ending) return ending;
      if (status !== 200 && status !== 201) return refusal(reply);

      const { membership } = body;
      apply(posted);
      if (membership === "joined") apply(enrolled);
      // Viewers take only a higher seq, and the server has had one from a clone or a restored phone.
      if (stored === false)
        return apply((now) => now.device.seq === device.seq && outnumbered(now, seq));
      const link = { [lacksRoom ? "refusedKey" : "offeredKey"]: handOverKey ?? undefined };
      const outcome = settle({ state: "active", membership, ...link });
      return { ...outcome, counted: status === 201 && membership !== "joined" };
    }

    async function check(outcome) {
      const reply = await api.check(code, publishToken);
      if (reply.status === 404) {
        onLoss(id);
        return publish({ byPost: true });
      }
      if (reply.status !== 200) return refusal(reply);
      const { seq, state, ...heard } = reply.body;
      const agrees = state
        ? isSameState(state, latestState(history)) && seq >= device.seq
        : seq === device.seq;
      // After a launch, only sending tells whether the server has the scorer's link.
      if (!agrees || (handOverKey && !outcome)) return publish();
      return { state: "active", ...outcome, ...(heard.settled && { heard }) };
    }

    return { publish, check };
  }

  async function keepPublished(id, value, again) {
    if (channelOf(value).refused) return {};
    const last = standing.get(id);
    const outcome = last?.seq === value.device.seq && !again ? last.outcome : undefined;
    if (outcome && outcome.state !== "active") return outcome;
    await outbox.noteChannel(id, channelOf(value));
    const { publish, check } = callsFor(id, value);
    return again || outbox.isUnsent(id) ? publish({ byPost: again }) : check(outcome);
  }

  /** It goes by the value in memory, so that Stop sharing works on a device that is full. */
  async function eraseOtherChannels(id, saved) {
    let counted = false;
    for (const channel of await outbox.channelsOf(id)) {
      const { code, publishToken } = channel;
      const kept = channelOf(saved.current());
      if (kept?.code === code) {
        // The record is still wanted, and only its token is new.
        if (kept.publishToken !== publishToken) await outbox.forgetChannel(id, channel);
        continue;
      }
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
    const saved = subject.open(id);
    // Read afresh, since another tab may have shared it or given it a new code.
    await saved.sync();
    const value = saved.stored();
    const { status } = saved.view.getState();
    if (status === "failed") return { state: "busy" };
    // One that cannot be read, or is not saved yet, may still be shared.
    if (!value && status !== "missing") return {};
    const isPublished = isShared(value) && tokenOf(value) === tokenOf(saved.current());
    const outcome = {
      ...(isPublished && (await keepPublished(id, value, again))),
      ...(await eraseOtherChannels(id, saved)),
    };
    const isDone = !outcome.state || outcome.state === "active";
    if (isDone && saved.current()?.device.seq === value?.device.seq) await outbox.markSent(id);
    return outcome;
  };
}
