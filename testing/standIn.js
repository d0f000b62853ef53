import { createRegistry } from "../core/live/registry.js";

const copy = (value) => value && JSON.parse(JSON.stringify(value));

/**
 * The server in memory, behind the app's own `api` interface and on the real server's rules.
 * Set `faults` to make it misbehave:
 * - delayMs: how long each call takes
 * - offline: calls fail and sockets will not open
 * - noSockets: only sockets fail
 * - refuseWith: a status that every call gets
 * - loseReplies: calls take effect, but their replies never arrive
 */
export function createStandIn() {
  const records = new Map();
  const sockets = new Set();
  const calls = [];
  const faults = {};
  let tokens = 0;

  const snapshotMessage = (json) => `{"type":"snapshot","data":${json}}`;
  const push = (code, text) =>
    sockets.forEach((socket) => socket.code === code && socket.receive(text));
  const registry = createRegistry({
    records,
    hash: (token) => `hash of ${token}`,
    makeToken: () => String((tokens += 1)).padStart(32, "0"),
    onChange: (code, json) => push(code, snapshotMessage(json)),
  });

  const call =
    (name) =>
    async (...args) => {
      calls.push(name);
      if (faults.delayMs) await new Promise((resolve) => setTimeout(resolve, faults.delayMs));
      if (faults.offline) throw new Error("Network request failed");
      if (faults.refuseWith) return { status: faults.refuseWith, body: { error: "Refused." } };
      const { status, body, json } = registry[name](...args.map(copy));
      if (faults.loseReplies) throw new Error("Network request failed");
      return { status, body: json ? JSON.parse(json) : body };
    };

  function openSocket() {
    const socket = {
      readyState: 0,
      receive: (data) => socket.onmessage?.({ data }),
      send(text) {
        const { code } = JSON.parse(text);
        const { json } = registry.read(code);
        socket.code = json && code;
        socket.receive(json ? snapshotMessage(json) : '{"type":"error","reason":"unknown-code"}');
      },
      close() {
        socket.readyState = 3;
        sockets.delete(socket);
        socket.onclose?.();
      },
    };
    Promise.resolve().then(() => {
      if (faults.offline || faults.noSockets || socket.readyState === 3) return socket.close();
      socket.readyState = 1;
      sockets.add(socket);
      socket.onopen?.();
    });
    return socket;
  }

  return {
    api: {
      ...Object.fromEntries(
        ["create", "update", "remove", "read"].map((name) => [name, call(name)])
      ),
      linkTo: (code) => `https://example.com/watch/${code}`,
      openSocket,
    },
    faults,
    calls,
    records,
    push,
    snapshotAt: (code) => records.has(code) && JSON.parse(records.get(code).json),
    dropSockets: () => sockets.forEach((socket) => socket.close()),
  };
}
