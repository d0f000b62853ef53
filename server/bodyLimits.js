import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE, createAllowance, createOpenLimit, tooMany } from "./allowance.js";
import { ORDINARY_BYTES } from "./recordStore.js";

const REFUSED_A_MINUTE = 60;
const LARGE_AT_ONCE = 20;
const LARGE_EVERY_MS = 100;
const BAD_BODY = [400, 413, 415];

const asError = ({ status, body, retryAfterMs }) =>
  Object.assign(new Error(body.error), { statusCode: status, retryAfterMs });

/**
 * Reads JSON bodies so that no sender can fill the event loop with them, and sets
 * `request.bodyBytes`. An ordinary, well-formed body is never held up, whatever else its address
 * sends. Returns a function that every reply must pass through, to count the bodies refused.
 */
export function limitBodies(app) {
  const refused = createAllowance({
    what: "malformed requests from this address",
    limit: REFUSED_A_MINUTE,
    windowMs: MINUTE,
  });
  const arriving = createOpenLimit(LARGE_AT_ONCE);
  let queue = Promise.resolve();

  /** Parsing and storing block everyone, so large bodies take turns, with a gap for the rest. */
  function inTurn({ socket, log }, work) {
    // A sender that has hung up no longer counts as `arriving`, so it must not hold a turn.
    const take = () => !socket.destroyed && Promise.all([work(), sleep(LARGE_EVERY_MS)]);
    queue = queue.then(take).catch((error) => log.error(error));
  }

  app.addHook("onRequest", async ({ address, headers }, reply) => {
    const mayBeLarge = headers["content-length"] > ORDINARY_BYTES || headers["transfer-encoding"];
    // A pipelined reply has no socket yet and may never close, so it could not be counted out.
    if (mayBeLarge && !(reply.raw.socket && arriving.admit(address, reply.raw))) {
      throw asError(tooMany("large requests at once from this address", 1000));
    }
  });

  const parseJson = app.getDefaultJsonParser("error", "error");
  app.decorateRequest("bodyBytes", 0);
  app.addContentTypeParser("application/json", { parseAs: "buffer" }, (request, bytes, done) => {
    request.bodyBytes = bytes.length;
    const parse = () => parseJson(request, bytes.toString(), done);
    if (bytes.length <= ORDINARY_BYTES) return void parse();
    inTurn(request, () => {
      const refusal = refused.refusal(request.address);
      return refusal ? done(asError(refusal)) : parse();
    });
  });

  return (address, answer) => {
    if (!BAD_BODY.includes(answer.status)) return answer;
    const refusal = refused.refusal(address);
    refused.spend(address);
    return refusal ?? answer;
  };
}
