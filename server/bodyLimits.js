import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import { MINUTE, createAllowance, createOpenLimit, tooMany } from "./allowance.js";
import { inflate } from "./inflate.js";
import { ORDINARY_BYTES } from "./recordStore.js";

const REFUSED_A_MINUTE = 60;
const LARGE_AT_ONCE = 20;
const LARGE_EVERY_MS = 100;
const BAD_BODY = [400, 413, 415];

const isLarge = (bytes) => bytes.length > ORDINARY_BYTES;

const asError = ({ status, body, retryAfterMs }) =>
  Object.assign(new Error(body.error), { statusCode: status, retryAfterMs });

/**
 * Reads JSON bodies so that no sender can fill the event loop with them, and sets
 * `request.bodyBytes` to their size once inflated. An ordinary, well-formed body is never held up,
 * whatever else its address sends. Returns a function that every reply must pass through, to count
 * the bodies refused.
 */
export function limitBodies(app) {
  const refused = createAllowance({
    what: "malformed requests from this address",
    limit: REFUSED_A_MINUTE,
    windowMs: MINUTE,
  });
  const arriving = createOpenLimit(LARGE_AT_ONCE);
  let queue = Promise.resolve();
  const replies = new WeakMap();
  const admitted = new WeakSet();

  /** Counts a large body against its address until it is answered, or throws the refusal. */
  function admit(request) {
    if (admitted.has(request)) return;
    const reply = replies.get(request);
    // A pipelined reply has no socket yet and may never close, so it could not be counted out.
    if (!(reply.socket && arriving.admit(request.address, reply))) {
      throw asError(tooMany("large requests at once from this address", 1000));
    }
    admitted.add(request);
  }

  /** Parsing and storing block everyone, so large bodies take turns, with a gap for the rest. */
  async function waitForTurn(request) {
    admit(request);
    await new Promise((begin) => {
      // A sender that has hung up no longer counts as `arriving`, so it must not hold a turn.
      const take = () => !request.socket.destroyed && Promise.all([begin(), sleep(LARGE_EVERY_MS)]);
      queue = queue.then(take);
    });
    const refusal = refused.refusal(request.address);
    if (refusal) throw asError(refusal);
  }

  app.addHook("onRequest", async (request, reply) => {
    replies.set(request, reply.raw);
    const { headers } = request;
    if (headers["content-length"] > ORDINARY_BYTES || headers["transfer-encoding"]) admit(request);
  });

  const parseJson = promisify(app.getDefaultJsonParser("error", "error"));
  app.decorateRequest("bodyBytes", 0);
  app.addContentTypeParser("application/json", { parseAs: "buffer" }, async (request, sent) => {
    const cameLarge = isLarge(sent);
    if (cameLarge) await waitForTurn(request);
    const bytes = inflate(request, sent);
    if (!cameLarge && isLarge(bytes)) await waitForTurn(request);
    request.bodyBytes = bytes.length;
    return parseJson(request, bytes.toString());
  });

  return (address, answer) => {
    if (!BAD_BODY.includes(answer.status)) return answer;
    const refusal = refused.refusal(address);
    refused.spend(address);
    return refusal ?? answer;
  };
}
