// Whole WebSocket frames. A server's frames are not masked, so one serves every viewer.
import { constants, deflateRawSync } from "node:zlib";
import { Sender } from "ws";

/** With no context kept between messages, a deflated frame does not depend on who gets it. */
export const DEFLATE_TERMS = { serverNoContextTakeover: true, clientNoContextTakeover: true };

const textFrame = (payload, rsv1) =>
  Buffer.concat(
    Sender.frame(payload, { fin: true, opcode: 1, mask: false, readOnly: false, rsv1 })
  );

export const plainFrame = (text) => textFrame(Buffer.from(text), false);

/** RFC 7692 leaves off the four bytes that end a flush. */
export const deflatedFrame = (text) =>
  textFrame(deflateRawSync(text, { finishFlush: constants.Z_SYNC_FLUSH }).subarray(0, -4), true);

/** A client that asks for a small window could not read the shared frame, so it gets plain ones. */
export const takesDeflated = (socket, request) =>
  socket.extensions !== "" &&
  !/server_max_window_bits(?!=15)/.test(request.headers["sec-websocket-extensions"]);
