import { heartbeatMessage, messageFor } from "../core/live/messages.js";
import { createSeriesRegistry } from "../core/live/seriesRegistry.js";
import { scorerPath } from "../core/live/scorerLink.js";

const copy = (value) => value && JSON.parse(JSON.stringify(value));

/**
 * The server in memory, behind the app's own `api` interface and on the real server's rules.
 * Set `faults` to make it misbehave:
 * - delayMs: how long each call takes
 * - offline: calls fail and sockets will not open
 * - noSockets: only sockets fail
 * - refuseWith: a status that every call gets, with `retryAfterMs` if that is set
 * - loseReplies: calls take effect, but their replies never arrive
 */
export function createStandIn() {
  const records = new Map();
  const [series, members] = [new Map(), new Map()];
  const membersOf = (code) => [...members.values()].filter((member) => member.series === code);
  const deletions = new Set();
  const sockets = new Set();
  const calls = [];
  const faults = {};
  let tokens = 0;

  function tell(socket, reply) {
    socket.receive(reply.patch ?? messageFor(reply));
    if (socket.wantsAge && reply.status === 200) socket.receive(heartbeatMessage(reply.ageMs));
  }
  const push = (code, text) =>
    sockets.forEach((socket) => socket.code === code && socket.receive(text));
  const registry = createSeriesRegistry({
    records,
    series,
    members: {
      get: (code) => members.get(code),
      set: (code, member) => members.set(code, { ...member, code, replaces: undefined }),
      delete: (code) => members.delete(code),
      of: membersOf,
      figuresOf: (code, since) =>
        membersOf(code).filter(({ rev, figures }) => figures && rev > since),
    },
    atomically: (work) => work(),
    deletions: {
      add: (code, tokenHash) => deletions.add(code).add(`${code} ${tokenHash}`),
      has: (code, tokenHash) => deletions.has(tokenHash ? `${code} ${tokenHash}` : code),
    },
    now: () => Date.now(),
    hash: (token) => `hash of ${token}`,
    makeToken: () => String((tokens += 1)).padStart(32, "0"),
    onChange: (code, reply) =>
      sockets.forEach((socket) => socket.code === code && tell(socket, reply)),
  });

  async function answer(name, args, { ageMs }) {
    const { delayMs } = faults;
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (faults.offline) throw new Error("Network request failed");
    const { refuseWith: status, retryAfterMs } = faults;
    if (status) return { status, body: { error: "Refused." }, retryAfterMs };
    const { json, body, isSeries, patch, ...reply } = registry[name](...args.map(copy), { ageMs });
    if (faults.loseReplies) throw new Error("Network request failed");
    return { ...reply, body: json ? JSON.parse(json) : copy(body) };
  }

  /** A call that is given up still reaches the server, as a real one may. */
  function call(name, args, options = {}) {
    calls.push(name);
    return new Promise((resolve, reject) => {
      const abort = () => reject(new Error("Aborted"));
      if (options.signal?.aborted) return abort();
      options.signal?.addEventListener("abort", abort);
      answer(name, args, options).then(resolve, reject);
    });
  }

  function openSocket(codeInAddress) {
    function subscribe(code) {
      socket.code = code;
      tell(socket, registry.read(code));
    }
    function end() {
      socket.readyState = 3;
      sockets.delete(socket);
      socket.onclose?.();
    }
    const socket = {
      readyState: 0,
      wantsAge: Boolean(codeInAddress),
      receive: (data) => socket.onmessage?.({ data }),
      send: (text) => subscribe(JSON.parse(text).code),
      // Android ignores this while the socket connects (WebSocketModule.kt).
      close: () => socket.readyState === 1 && end(),
    };
    Promise.resolve().then(() => {
      if (faults.offline || faults.noSockets) return end();
      socket.readyState = 1;
      sockets.add(socket);
      socket.onopen?.();
      if (codeInAddress) subscribe(codeInAddress);
    });
    return socket;
  }

  return {
    api: {
      create: (snapshot, token, options) => call("create", [snapshot, token], options),
      update: (code, snapshot, token, options) => call("update", [code, snapshot, token], options),
      remove: (code, token) => call("remove", [code, token]),
      check: (code, token) => call("check", [code, token]),
      read: (code, options) => call("read", [code], options),
      figures: (code, since) => call("figures", [code, since]),
      members: (code, token) => call("members", [code, token]),
      offer: (code, body, token, options) => call("offer", [code, body, token], options),
      readOffer: (code, key) => call("readOffer", [code, key]),
      takeOver: (code, body, key) => call("takeOver", [code, body, key]),
      scorerLinkTo: (link) => `https://example.com${scorerPath(link)}`,
      linkTo: (code) => `https://example.com/watch/${code}`,
      openSocket,
    },
    faults,
    calls,
    records,
    sockets,
    push,
    loseData: () => [records, series, members, deletions].forEach((table) => table.clear()),
    /** Every stored text, to look for names in. */
    allText: () => JSON.stringify([records, series, members].map((table) => [...table])),
    snapshotAt: (code) => records.has(code) && JSON.parse(records.get(code).json),
    dropSockets: () => sockets.forEach((socket) => socket.close()),
  };
}
