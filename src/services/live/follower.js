import { createStore } from "zustand/vanilla";
import { supersedes } from "../../../core/live/snapshot.js";
import { receivedSnapshot } from "../../../core/live/snapshotSchema.js";
import { backoffMs } from "../../utils/backoff.js";

const POLL_MS = 5000;
const CONNECT_MS = 10_000;
// The server sends a heartbeat every 15 seconds.
const SILENCE_MS = 35_000;

function messageIn(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/**
 * Follows one code. `view` holds the `snapshot` last accepted, or null, and the `link`:
 * "connecting", "live", "down", or "unknown" while the server has no such code.
 */
export function createFollower({ api, code }) {
  const view = createStore(() => ({ snapshot: null, link: "connecting" }));
  let socket = null;
  let failures = 0;
  let timer;
  let poller;

  /** Returns whether the data is the match as shown, or newer. */
  function accept(data) {
    const snapshot = receivedSnapshot.safeParse(data).data;
    if (snapshot?.code !== code) return false;
    if (supersedes(snapshot, view.getState().snapshot)) view.setState({ snapshot });
    const shown = view.getState().snapshot;
    return snapshot.publisherId === shown.publisherId && snapshot.seq === shown.seq;
  }

  function subscribe() {
    if (socket?.readyState === 1) socket.send(JSON.stringify({ type: "subscribe", code }));
  }

  function hangUp() {
    clearTimeout(timer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function drop() {
    hangUp();
    if (view.getState().link !== "unknown") view.setState({ link: "down" });
    timer = setTimeout(connect, backoffMs(failures++));
  }

  function receive({ data: text }) {
    failures = 0;
    clearTimeout(timer);
    timer = setTimeout(drop, SILENCE_MS);
    const { type, data, reason } = messageIn(text);
    if (type === "snapshot" && accept(data)) view.setState({ link: "live" });
    if (type === "error") view.setState({ link: reason === "unknown-code" ? "unknown" : "down" });
  }

  function connect() {
    hangUp();
    socket = Object.assign(api.openSocket(), {
      onopen: subscribe,
      onmessage: receive,
      onclose: drop,
    });
    timer = setTimeout(drop, CONNECT_MS);
  }

  async function poll() {
    if (view.getState().link === "live") return;
    subscribe();
    const reply = await api.read(code).catch(() => null);
    if (reply?.status === 200) accept(reply.body);
    if (reply?.status === 404 && !view.getState().snapshot) view.setState({ link: "unknown" });
  }

  function reconnect() {
    connect();
    poll();
  }

  return {
    view,
    reconnect,
    start() {
      poller = setInterval(poll, POLL_MS);
      reconnect();
    },
    stop() {
      clearInterval(poller);
      hangUp();
    },
  };
}
