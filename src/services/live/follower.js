import { createStore } from "zustand/vanilla";
import { envelopeFault } from "../../../core/live/envelope.js";
import { isSeries, supersedes } from "../../../core/live/snapshot.js";
import { readSnapshot } from "../../../core/live/snapshotSchema.js";
import { backoffMs } from "../../utils/backoff.js";

const POLL_MS = 5000;
const CONNECT_MS = 10_000;
// The server sends a heartbeat every 15 seconds.
const SILENCE_MS = 19_000;
// Every heartbeat tells the score's age. A small difference is the network's, and not worth a redraw.
const AGE_SLACK_MS = 5000;

const CONNECTION_BY_REASON = { "unknown-code": "unknown", "rate-limited": "limited" };
const CONNECTION_BY_STATUS = { 404: "unknown", 429: "limited" };

/** Null for one that was cut off, or is no message at all. */
function messageIn(text) {
  try {
    const message = JSON.parse(text);
    const isWhole = message.type === "snapshot" ? !envelopeFault(message.data) : message.type;
    return isWhole ? message : null;
  } catch {
    return null;
  }
}

/**
 * Follows one code, from `served`, the `{ data, ageMs }` that came with the page, if there is one.
 * `view` holds:
 * - snapshot: the last that could be read, or null
 * - series: in its place if the code is a shared series', as it came (core/series/sharedView.js reads it)
 * - changedAt: when its score changed, by this device's clock
 * - unreadable: the server has a later one, which this release cannot read
 * - deleted: the server has no record, and was told to delete it
 * - connection: "connecting", "live", "down", "unknown" (no such code) or "limited" (too many guesses)
 */
export function createFollower({ api, code, served }) {
  const view = createStore(() => ({
    snapshot: null,
    series: null,
    changedAt: 0,
    unreadable: false,
    deleted: false,
    connection: "connecting",
  }));
  let latest = null;
  let socket = null;
  let failures = 0;
  let timer;
  let poller;

  function learnAge(ageMs) {
    const { changedAt: assumed, unreadable } = view.getState();
    const changedAt = Date.now() - ageMs;
    if (!unreadable && Math.abs(changedAt - assumed) > AGE_SLACK_MS) view.setState({ changedAt });
  }

  /** Returns whether the data is the latest seen of the match. */
  function accept(data, ageMs) {
    if (envelopeFault(data) || data.code !== code) return false;
    if (supersedes(data, latest)) {
      latest = data;
      const changedAt = Date.now() - (ageMs ?? 0);
      const snapshot = !isSeries(data) && readSnapshot(data);
      const read = isSeries(data) ? { series: data } : snapshot && { snapshot, series: null };
      view.setState({ unreadable: !read, ...(read && { ...read, changedAt }) });
    }
    if (data.publisherId !== latest.publisherId || data.seq !== latest.seq) return false;
    if (view.getState().deleted) view.setState({ deleted: false });
    if (ageMs !== undefined) learnAge(ageMs);
    return true;
  }

  /** One row of a series has changed. A follower that has missed anything asks for all of it. */
  function acceptRow({ after, seq, settled, row }) {
    if (!isSeries(latest) || seq <= latest.seq) return;
    if (after !== latest.seq) return subscribe();
    const old = latest.rows.find((each) => each?.code === row?.code);
    const changed = { ...row, digest: { ...old?.digest, ...row?.digest } };
    const rows = [...latest.rows.filter((each) => each !== old), changed];
    latest = { ...latest, seq, settled, rows };
    view.setState({ series: latest, changedAt: Date.now() });
  }

  function subscribe() {
    if (socket?.readyState === 1) socket.send(JSON.stringify({ type: "subscribe", code }));
  }

  function hangUp() {
    clearTimeout(timer);
    const old = socket;
    if (!old) return;
    socket = null;
    // Android ignores close() on a socket that is still connecting.
    Object.assign(old, { onopen: () => old.close(), onmessage: null, onclose: null });
    old.close();
  }

  function drop() {
    hangUp();
    if (["connecting", "live"].includes(view.getState().connection))
      view.setState({ connection: "down" });
    timer = setTimeout(connect, backoffMs(failures++));
  }

  /** The message may have been a ball, and the socket's next ones may be no better. */
  function dropAfterBadMessage() {
    const wasLive = view.getState().connection === "live";
    drop();
    if (wasLive) poll();
  }

  function receive({ data: text }) {
    const message = messageIn(text);
    if (!message) return dropAfterBadMessage();
    failures = 0;
    clearTimeout(timer);
    timer = setTimeout(drop, SILENCE_MS);
    const { type, data, reason, deleted = false, ageMs } = message;
    const isLive = view.getState().connection === "live";
    if (type === "snapshot" && accept(data) && !isLive) view.setState({ connection: "live" });
    if (type === "row") acceptRow(message);
    if (type === "heartbeat" && isLive && ageMs !== undefined) learnAge(ageMs);
    if (type === "error")
      view.setState({ connection: CONNECTION_BY_REASON[reason] ?? "down", deleted });
  }

  function connect() {
    hangUp();
    socket = Object.assign(api.openSocket(code), { onmessage: receive, onclose: drop });
    timer = setTimeout(drop, CONNECT_MS);
  }

  async function poll() {
    if (view.getState().connection === "live") return;
    subscribe();
    const { status, body, ageMs } = await api.read(code).catch(() => ({}));
    if (status === 200) return accept(body, ageMs);
    const connection = CONNECTION_BY_STATUS[status];
    // The socket may have brought the match while this reply was on its way.
    if (connection && view.getState().connection !== "live") {
      view.setState({ connection, deleted: Boolean(body?.deleted) });
    }
  }

  function reconnect() {
    connect();
    poll();
  }

  if (served) accept(served.data, served.ageMs);

  return {
    view,
    reconnect,
    start() {
      poller = setInterval(poll, POLL_MS);
      connect();
      if (!latest) poll();
    },
    stop() {
      clearInterval(poller);
      hangUp();
    },
  };
}
