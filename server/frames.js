// Whole WebSocket frames. A server's frames are not masked, so one serves every viewer.
import { constants, deflateRawSync } from "node:zlib";
import { Sender } from "ws";

/** The client remembers what it was sent, while the server keeps no zlib stream for anyone. */
export const DEFLATE_TERMS = { clientNoContextTakeover: true };

export const PING = Buffer.from([0x89, 0]);

const textFrame = (payload, rsv1) =>
  Buffer.concat(
    Sender.frame(payload, { fin: true, opcode: 1, mask: false, readOnly: false, rsv1 })
  );

export const plainFrame = (text) => textFrame(Buffer.from(text), false);

/**
 * Given `previous`, the frame refers back to that text, and only a client whose last deflated
 * message was that text can read it. RFC 7692 leaves off the four bytes that end a flush.
 */
export function deflatedFrame(text, previous) {
  const dictionary = previous && Buffer.from(previous);
  const payload = deflateRawSync(text, { dictionary, finishFlush: constants.Z_SYNC_FLUSH });
  return textFrame(payload.subarray(0, -4), true);
}

/** Safari, and every browser on an iPhone. Chrome elsewhere names WebKit too, but also itself. */
const isApples = (agent = "") => agent.includes("AppleWebKit/") && !agent.includes("Chrome/");

/**
 * Which frames a client can read. One that asks for a small window gets only plain ones, and so do
 * Apple's browsers, which are known to cut deflated messages short.
 */
export function abilitiesOf(socket, request) {
  const asked = request.headers["sec-websocket-extensions"];
  const deflates =
    socket.extensions !== "" &&
    !/server_max_window_bits(?!=15)/.test(asked) &&
    !isApples(request.headers["user-agent"]);
  return { deflates, remembers: deflates && !asked.includes("server_no_context_takeover") };
}
