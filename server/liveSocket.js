import { WebSocket, WebSocketServer } from "ws";
import * as v from "valibot";
import { CODE_PATTERN } from "../core/live/code.js";
import { messageFor } from "../core/live/messages.js";
import { createOpenLimit } from "./allowance.js";
import { DEFLATE_TERMS, abilitiesOf, plainFrame } from "./frames.js";

const MAX_MESSAGE_BYTES = 1024;
const MESSAGES_A_HEARTBEAT = 200;
// Reading a pong costs the server more than sending a ball, and a dead socket costs it little.
const HEARTBEATS_A_PING = 3;

const subscription = v.object({ type: v.literal("subscribe"), code: v.string() });

const MALFORMED = plainFrame(messageFor({ status: 400 }));

function codeIn(message) {
  try {
    return v.parse(subscription, JSON.parse(message)).code;
  } catch {
    return null;
  }
}

class Viewer extends WebSocket {
  heartbeatsSincePong = 0;
  messages = 0;

  get pingIsDue() {
    return this.heartbeatsSincePong >= HEARTBEATS_A_PING;
  }

  /** Writes one or two ready-made frames, or returns false when the connection is backed up. */
  tryWrite(frame, next) {
    if (this.readyState !== WebSocket.OPEN || this.connection.writableNeedDrain) return false;
    this.connection.write(frame);
    if (next) this.connection.write(next);
    return true;
  }

  /** Counts something that the viewer sent, and returns whether to answer it. */
  mayAsk() {
    this.messages += 1;
    if (this.messages > MESSAGES_A_HEARTBEAT) this.terminate();
    return this.readyState === WebSocket.OPEN;
  }

  /** Drops the socket unless it follows a code by then. */
  mustFollowWithin(ms) {
    if (this.audience) this.clearDeadline();
    else this.deadline ??= setTimeout(() => this.terminate(), ms);
  }

  clearDeadline() {
    clearTimeout(this.deadline);
    this.deadline = null;
  }
}

/** Serves /live on an HTTP server, and returns a function that stops it. */
export function serveLiveSocket(server, { registry, audiences, addressOf, log, ...limits }) {
  const { heartbeatMs, patienceMs, socketLimit } = limits;
  const open = createOpenLimit(socketLimit);
  const sockets = new WebSocketServer({
    noServer: true,
    path: "/live",
    maxPayload: MAX_MESSAGE_BYTES,
    perMessageDeflate: DEFLATE_TERMS,
    autoPong: false,
    // One message a turn, so a flood from one socket holds up nobody else.
    allowSynchronousEvents: false,
    verifyClient: ({ req }, answer) =>
      answer(open.admit(addressOf(req), req.socket), 429, "Too many sockets from this address."),
    WebSocket: Viewer,
  });

  function subscribe(viewer, code) {
    try {
      const reply = registry.read(viewer.address, code);
      if (reply.status !== 429 && CODE_PATTERN.test(code)) {
        audiences.join(viewer, code, reply);
      } else {
        audiences.leave(viewer);
        viewer.tryWrite(plainFrame(messageFor(reply)));
      }
      viewer.mustFollowWithin(patienceMs);
    } catch (error) {
      log.error(error);
      viewer.terminate();
    }
  }

  // Shared by every viewer, which is `this`: closures for each would cost memory at 5,000 viewers.
  const handlers = Object.entries({
    message(message) {
      if (!this.mayAsk()) return;
      const code = codeIn(message);
      if (code === null) this.tryWrite(MALFORMED);
      else subscribe(this, code);
    },
    ping(data) {
      if (this.mayAsk() && !this.connection.writableNeedDrain) this.pong(data);
    },
    pong() {
      if (this.mayAsk()) this.heartbeatsSincePong = 0;
    },
    close() {
      this.clearDeadline();
      audiences.leave(this);
    },
    // ws has already begun to close the socket, with the code that fits the error.
    error() {},
  });

  function welcome(viewer, request) {
    const code = new URLSearchParams(request.url.split("?")[1]).get("code");
    Object.assign(viewer, {
      connection: request.socket,
      address: addressOf(request),
      ...abilitiesOf(viewer, request),
      wantsAge: code !== null,
    });
    handlers.forEach(([event, handler]) => viewer.on(event, handler));
    viewer.connection.on("drain", () => audiences.catchUp(viewer));
    if (code === null) viewer.mustFollowWithin(patienceMs);
    else subscribe(viewer, code);
  }

  server.on("upgrade", (request, connection, head) =>
    sockets.handleUpgrade(request, connection, head, welcome)
  );

  const heartbeat = setInterval(() => {
    for (const viewer of sockets.clients) {
      // Its ping went out with the last heartbeat.
      if (viewer.pingIsDue) viewer.terminate();
      viewer.heartbeatsSincePong += 1;
      viewer.messages = 0;
    }
    audiences.sendHeartbeats(sockets.clients);
  }, heartbeatMs);

  return () => {
    clearInterval(heartbeat);
    sockets.close();
    sockets.clients.forEach((viewer) => viewer.terminate());
  };
}
