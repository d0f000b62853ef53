import { CODE_PATTERN } from "../core/live/code.js";
import { createCodeBudget } from "./codeBudget.js";

const MINUTE = 60_000;

/** The registry behind the rate limits. Each call takes the caller's address first. */
export function limitRegistry(registry, { createLimit, guessLimit }) {
  const creations = createCodeBudget({ limit: createLimit, windowMs: 60 * MINUTE });
  const guesses = createCodeBudget({ limit: guessLimit, windowMs: 10 * MINUTE });

  function limited(budget, { address, code, token, chargedFor }, call) {
    const couldExist = typeof code === "string" && CODE_PATTERN.test(code);
    if (!couldExist || registry.isPublisher(code, token)) return call();
    if (!budget.allows(address, code)) {
      return {
        status: 429,
        retryAfterMs: budget.windowMs,
        body: { error: "Too many codes from this address. Try again later." },
      };
    }
    const reply = call();
    // A request refused before its code was looked up must not buy a free look at it later.
    if (reply.status !== 400 && reply.status !== 401) {
      budget.record(address, code, { charged: chargedFor.includes(reply.status) });
    }
    return reply;
  }

  // Any call that names a code tells whether it exists, so all of them count as guesses.
  const lookUp = (address, code, token, call) =>
    limited(guesses, { address, code, token, chargedFor: [403, 404] }, call);

  return {
    read: (address, code) => lookUp(address, code, null, () => registry.read(code)),
    update: (address, code, body, token, options) =>
      lookUp(address, code, token, () => registry.update(code, body, token, options)),
    check: (address, code, token) =>
      lookUp(address, code, token, () => registry.check(code, token)),
    remove: (address, code, token) =>
      lookUp(address, code, token, () => registry.remove(code, token)),
    create: (address, body, token, options) =>
      limited(creations, { address, code: body?.code, token, chargedFor: [201, 409] }, () =>
        registry.create(body, token, options)
      ),
  };
}
