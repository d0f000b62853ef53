import { heartbeatMessage, messageFor } from "../core/live/messages.js";
import { PING, deflatedFrame, plainFrame } from "./frames.js";

// A viewer takes a new snapshot as fresh unless it is told otherwise.
const FRESH_MS = 2000;

/** What a read returned, with room for its text and frames, each made when a viewer first needs it. */
const newsOf = (reply, last) => ({
  id: Symbol("news"),
  reply,
  changedAt: reply.status === 200 ? Date.now() - reply.ageMs : null,
  previous: last && { id: last.id, text: last.reply.isSeries ? null : last.text },
  frames: {},
});

/**
 * A snapshot is mostly the one before it, and a series differs in one row, so those who had the news
 * before get a far smaller frame.
 */
function frameFor({ deflates, remembers, lastNewsId }, news) {
  const { reply, previous, frames } = news;
  const isNext = previous && lastNewsId === previous.id;
  if (isNext && reply.patch) return (frames.patch ??= plainFrame(reply.patch));
  const text = (news.text ??= messageFor(reply));
  if (isNext && remembers && previous.text)
    return (frames.following ??= deflatedFrame(text, previous.text));
  return deflates ? (frames.deflated ??= deflatedFrame(text)) : (frames.plain ??= plainFrame(text));
}

function heartbeatFrames(ageMs) {
  const alone = plainFrame(heartbeatMessage(ageMs));
  return { alone, withPing: Buffer.concat([PING, alone]) };
}

/** Who follows which code. A viewer is a `Viewer` of liveSocket.js. */
export function createAudiences() {
  const audiences = new Map();

  function ageFor({ wantsAge, audience }, now) {
    const changedAt = wantsAge && audience?.news.changedAt;
    return changedAt ? Math.max(now - changedAt, 0) : undefined;
  }

  /** A heartbeat for the viewer's sake and, when due, a ping for the server's, in one write. */
  function sendHeartbeats(viewers) {
    const now = Date.now();
    const byAge = new Map();
    for (const viewer of viewers) {
      const ageMs = ageFor(viewer, now);
      if (!byAge.has(ageMs)) byAge.set(ageMs, heartbeatFrames(ageMs));
      const { alone, withPing } = byAge.get(ageMs);
      if (!viewer.pingIsDue) viewer.tryWrite(alone);
      // One that is backed up must still get the chance to answer.
      else if (!viewer.tryWrite(withPing)) viewer.ping();
    }
  }

  /** A viewer that cannot take more now gets only the latest snapshot, when it can. */
  function deliver(viewer, now = Date.now()) {
    const { news } = viewer.audience;
    const ageMs = ageFor(viewer, now);
    const age = ageMs > FRESH_MS && plainFrame(heartbeatMessage(ageMs));
    viewer.behind = !viewer.tryWrite(frameFor(viewer, news), age);
    if (!viewer.behind) viewer.lastNewsId = news.id;
  }

  function leave(viewer) {
    const { audience } = viewer;
    if (!audience) return;
    viewer.audience = null;
    viewer.behind = false;
    audience.viewers.delete(viewer);
    if (audience.viewers.size === 0) audiences.delete(audience.code);
  }

  return {
    leave,
    sendHeartbeats,

    /** `reply` is what a read of the code returned. An unknown code can be waited on. */
    join(viewer, code, reply) {
      leave(viewer);
      if (!audiences.has(code)) audiences.set(code, { code, viewers: new Set(), news: null });
      const audience = audiences.get(code);
      // A record expires unannounced.
      if (!audience.news || reply.status !== 200) audience.news = newsOf(reply);
      audience.viewers.add(viewer);
      viewer.audience = audience;
      deliver(viewer);
    },

    publish(code, reply) {
      const audience = audiences.get(code);
      if (!audience) return;
      audience.news = newsOf(reply, audience.news);
      const now = Date.now();
      for (const viewer of audience.viewers) deliver(viewer, now);
    },

    catchUp(viewer) {
      if (viewer.behind) deliver(viewer);
    },
  };
}
