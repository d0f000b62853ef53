import { isShared, UNSHARED } from "../../../core/record/sharingFields.js";
import { newChannel } from "../identity.js";
import { createRecordSync } from "./recordSync.js";
import { createSendQueue } from "./sendQueue.js";

// Between balls nothing else would notice a server that has gone, or lost a record.
const CHECK_MS = 15_000;
const RECENT_MATCHES = 20;
const RECENT_MS = 3 * 24 * 60 * 60 * 1000;
// Unsent changes are still counted, in case another phone turns out to have taken over first.
const { unsentBallSeqs, lastActionSeq, ...STOPPED } = UNSHARED;

/**
 * Keeps the server up with each shared match, and never holds up a tap. `view` maps a match's id to
 * how its last try went: see recordSync.js and sendQueue.js. `api` is null when there is no server.
 */
export function createPublisher({ api, matches, outbox }) {
  const toSendWhole = new Set();
  const attended = new Set();
  /** The recent shared matches, with the next to be checked first. */
  let recent = [];
  let recalled;
  let lossNoticed = false;

  const sync = createRecordSync({ api, matches, outbox, onLoss });
  const queue = createSendQueue(async (id) => {
    const outcome = api ? await sync(id, { whole: toSendWhole.has(id) }) : {};
    if (!["offline", "busy"].includes(outcome.state)) toSendWhole.delete(id);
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

  function publishSaved({ id, match, replaced, deleted, inOtherTab }) {
    if (!inOtherTab && (deleted || isShared(match) || isShared(replaced))) sendFirst(id, match);
  }

  /** Checks the match in play, and one of the others in turn. */
  function checkRecent() {
    lossNoticed = false;
    const other = recent.find((id) => id !== queue.inPlay());
    const due = recent.filter((id) => id === queue.inPlay() || id === other);
    recent = [...recent.filter((id) => !due.includes(id)), ...due];
    queue.add(due);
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
    const { deleted = [], unsent = [], shared } = await outbox.list().catch(() => ({}));
    if (shared) await (recalled ??= recallRecent(shared));
    const latest = queue.inPlay() ? null : recent[0];
    if (latest) queue.sendFirst(latest);
    queue.add([...deleted, ...recent, ...unsent].filter((id) => id !== latest));
  }

  /** The outbox must know of a channel before its match lets go of it. */
  function leaveChannel(id, fields) {
    if (!isShared(matchOf(id))) return;
    outbox.noteChannel(id, matchOf(id));
    matches.open(id).update((match) => isShared(match) && fields);
  }

  return {
    view: queue.view,
    resume,
    flush: queue.retryNow,
    check: (id) => queue.add([id]),

    /** Starts publishing an open match, unless it is shared already. Returns its code. */
    share(id) {
      const channel = newChannel();
      matches.open(id).update((match) => !isShared(match) && !match.moved && channel);
      return matchOf(id).code;
    },

    /** Erases the server's record and keeps the match. Sharing it again gives a new code. */
    stopSharing: (id) => leaveChannel(id, STOPPED),
    changeCode: (id) => leaveChannel(id, newChannel()),

    /** For a shared match that comes on screen. Once a run, its whole snapshot is compared. */
    attend(id) {
      if (!attended.has(id)) toSendWhole.add(id);
      attended.add(id);
      sendFirst(id, matchOf(id));
    },

    sendAgain(id) {
      toSendWhole.add(id);
      queue.sendFirst(id);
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
