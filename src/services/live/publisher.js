import {
  channelOf,
  isHandedOver,
  isShared,
  isSpare,
  leadingOn,
  recoded,
  shared,
  sharedAsSpare,
  stopped,
} from "../../../core/live/sharing.js";
import { afterPaint } from "../hostEvents";
import { newChannel } from "../randomIds.js";
import { matchRecords } from "./matchRecords.js";
import { createRecordSync } from "./recordSync.js";
import { createRetiredChannels } from "./retiredChannels.js";
import { createSendQueue } from "./sendQueue.js";

// Between balls nothing else would notice a server that has gone, or lost a record.
const CHECK_MS = 15_000;
const RECENT_MATCHES = 20;
const RECENT_MS = 3 * 24 * 60 * 60 * 1000;

/**
 * Keeps the server up with each shared match, and never holds up a tap. `view` maps a match's id to
 * how its last try went: see recordSync.js and sendQueue.js. `api` is null when there is no server.
 */
export function createPublisher({ api, saver, matches, plans, outbox }) {
  const toSendAgain = new Set();
  /** The recent shared matches, with the next to be checked first. */
  let recent = [];
  let recalled;
  let lossNoticed = false;

  const retired = createRetiredChannels({ api, saver });
  const syncOf = (subject) => createRecordSync({ api, outbox, retired, onLoss, subject });
  const syncMatch = syncOf(matchRecords({ matches, plans }));
  /** The queue's other work, each `{ isJob(name), attempt(name), due({ isWaking }) }`. */
  const sources = [retired];
  const dueJobs = (isWaking) => sources.flatMap(({ due }) => due({ isWaking }));
  const attempt = (id) =>
    (sources.find(({ isJob }) => isJob(id))?.attempt ?? syncMatch)(id, {
      again: toSendAgain.has(id),
    });
  const queue = createSendQueue(async (id) => {
    // Packing a ball for the server must not hold up the scorer's own screen.
    await afterPaint();
    const outcome = api ? await attempt(id).catch(() => ({ state: "offline" })) : {};
    if (!["offline", "busy"].includes(outcome.state)) toSendAgain.delete(id);
    return outcome;
  });
  const matchOf = (id) => matches.open(id).view.getState().match;

  /** A server that has lost one record has most likely lost them all. */
  function onLoss(id) {
    if (!lossNoticed) queue.add(recent.filter((other) => other !== id));
    lossNoticed = true;
  }

  function sendFirst(id, match) {
    const others = recent.filter((other) => other !== id);
    recent = isShared(match) ? [...others, id] : others;
    queue.sendFirst(id);
  }

  /** Keeps the viewers of the match played before this one pointed at its code, or at none. */
  async function repointPrevious({ match, replaced }) {
    const [now, was] = [match, replaced].map((each) => {
      const isOffered = each?.device.follows?.shares === null;
      return (isOffered && channelOf(each)?.code) || null;
    });
    if (now === was || (match && isHandedOver(match))) return;
    const { follows } = (match ?? replaced).device;
    const previous = matches.open(follows.id);
    await previous.sync();
    previous.apply(leadingOn, now);
  }

  function publishSaved({ id, match, replaced, deleted, inOtherTab }) {
    if (inOtherTab || !(deleted || isShared(match) || isShared(replaced))) return;
    const isNews = match?.device.seq !== replaced?.device.seq;
    // Hundreds of spares may be on their way, and the match in play must not wait for them.
    if (isShared(match) && isSpare(match)) queue.add(isNews ? [id] : []);
    else if (deleted || isNews) sendFirst(id, match);
    repointPrevious({ match, replaced });
  }

  /** Checks the match in play, and one of the others in turn. */
  function checkRecent() {
    lossNoticed = false;
    const other = recent.find((id) => id !== queue.inPlay());
    const due = recent.filter((id) => id === queue.inPlay() || id === other);
    recent = [...recent.filter((id) => !due.includes(id)), ...due];
    queue.add([...due, ...dueJobs(false)]);
  }

  async function recallRecent(sharedIds) {
    const found = [];
    for (const id of sharedIds.slice(0, RECENT_MATCHES)) {
      const { match } = await matches.read(id).catch(() => ({}));
      if (isShared(match) && Date.now() - match.updatedAt < RECENT_MS) found.push(match);
    }
    const ids = found.sort((a, b) => b.updatedAt - a.updatedAt).map(({ id }) => id);
    recent = [...new Set([...recent, ...ids])];
  }

  /** Drains the queue that is on disk: on launch, and when the network may be back. */
  async function resume() {
    queue.retryNow();
    const { deleted = [], unsent = [], shared: sharedIds } = await outbox.list().catch(() => ({}));
    if (sharedIds) await (recalled ??= recallRecent(sharedIds));
    const latest = queue.inPlay() ? null : recent[0];
    if (latest) queue.sendFirst(latest);
    queue.add([...deleted, ...recent, ...unsent].filter((id) => id !== latest));
    await Promise.all([retired.sync(), plans.loaded()]);
    queue.add(dueJobs(true));
  }

  /** The outbox must know of a channel before its match lets go of it. */
  function leaveChannel(id, ...transition) {
    if (!isShared(matchOf(id))) return;
    outbox.noteChannel(id, channelOf(matchOf(id)));
    matches.open(id).apply(...transition);
    // On a full device no save will come to start it.
    queue.sendFirst(id);
  }

  return {
    view: queue.view,
    resume,
    flush: queue.retryNow,
    check: (id) => queue.add([id]),
    syncOf,
    serve: (source) => sources.unshift(source),

    /** Starts publishing an open match, unless it is shared already. Returns its code. */
    share(id) {
      matches.open(id).apply(shared, newChannel());
      return channelOf(matchOf(id))?.code;
    },

    /** The same for a copy that a shared series lacks, and that was not just scored on. */
    shareSpare: (id) => matches.open(id).apply(sharedAsSpare, newChannel()),

    /** Erases the server's record and keeps the match. Sharing it again gives a new code. */
    stopSharing: (id) => leaveChannel(id, stopped),
    changeCode: (id) => leaveChannel(id, recoded, newChannel()),

    /** For a shared match that comes on screen. */
    attend: (id) => sendFirst(id, matchOf(id)),

    sendAgain(id) {
      toSendAgain.add(id);
      if (id === queue.inPlay()) queue.sendFirst(id);
      else queue.add([id]);
    },

    /** Publishes until the function that it returns is called. */
    run() {
      const stopListening = matches.onSaved(publishSaved);
      const checks = setInterval(checkRecent, CHECK_MS);
      const stopQueue = queue.run();
      return () => {
        stopListening();
        clearInterval(checks);
        stopQueue();
      };
    },
  };
}
