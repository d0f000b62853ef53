// What the server says on the socket.
const REASONS = { 400: "malformed", 404: "unknown-code", 429: "rate-limited" };

/** The message for what a read of the code returned. */
export const messageFor = ({ status, json, body }) =>
  json
    ? `{"type":"snapshot","data":${json}}`
    : JSON.stringify({ type: "error", reason: REASONS[status], deleted: body?.deleted });

export const heartbeatMessage = (ageMs) => JSON.stringify({ type: "heartbeat", ageMs });
