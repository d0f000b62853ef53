import { WebSocket, WebSocketServer } from "ws";
import { z } from "zod";
import { frameOf } from "./audiences.js";

const MAX_MESSAGE_BYTES = 1024;

const subscription = z.object({ type: z.literal("subscribe"), code: z.string() });

const errorFrame = (reason) => frameOf(JSON.stringify({ type: "error", reason }));
const HEARTBEAT = frameOf(JSON.stringify({ type: "heartbeat" }));
const MALFORMED = errorFrame("malformed");
const REFUSALS = { 404: errorFrame("unknown-code"), 429: errorFrame("rate-limited") };

function codeIn(message) {
  try {
    return subscription.parse(JSON.parse(message)).code;
  } catch {
    return null;
  }
}

class Viewer extends WebSocket {
  /** Writes a ready-made frame, or returns false when the connection is backed up. */
  offer(frame) {
    if (this.readyState !== WebSocket.OPEN || this.connection.writableNeedDrain) return false;
    this.connection.write(frame);
    return true;
  }
}

/** Serves /live on an HTTP server, and returns a function that stops it. */
export function serveLiveSocket(server, { registry, audiences, addressOf, heartbeatMs, log }) {
  const sockets = new WebSocketServer({
    noServer: true,
    path: "/live",
    maxPayload: MAX_MESSAGE_BYTES,
    autoPong: false,
    // One message a turn, so a flood from one socket holds up nobody else.
    allowSynchronousEvents: false,
    WebSocket: Viewer,
  });

  // Shared by every viewer, which is `this`: closures for each would cost memory at 5,000 viewers.
  const handlers = Object.entries({
    message(message) {
      const code = codeIn(message);
      if (code === null) return this.offer(MALFORMED);
      try {
        const { status, json } = registry.read(this.address, code);
        if (json && this.readyState === WebSocket.OPEN) return audiences.join(this, code, json);
        audiences.leave(this);
        this.offer(REFUSALS[status]);
      } catch (error) {
        log.error(error);
        this.terminate();
      }
    },
    ping(data) {
      if (!this.connection.writableNeedDrain) this.pong(data);
    },
    pong() {
      this.answered = true;
    },
    close() {
      audiences.leave(this);
    },
    // ws has already begun to close the socket, with the code that fits the error.
    error() {},
  });

  server.on("upgrade", (request, connection, head) => {
    sockets.handleUpgrade(request, connection, head, (viewer) => {
      Object.assign(viewer, { connection, address: addressOf(request), answered: true });
      handlers.forEach(([event, handler]) => viewer.on(event, handler));
      connection.on("drain", () => audiences.catchUp(viewer));
    });
  });

  const heartbeat = setInterval(() => {
    for (const viewer of sockets.clients) {
      if (viewer.answered) {
        viewer.answered = false;
        viewer.ping();
        viewer.offer(HEARTBEAT);
      } else {
        viewer.terminate();
      }
    }
  }, heartbeatMs);

  return () => {
    clearInterval(heartbeat);
    sockets.close();
    sockets.clients.forEach((viewer) => viewer.terminate());
  };
}
