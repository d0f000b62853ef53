const FIRST_MS = 500;
const CAP_MS = 5000;
const QUICK_TRIES = 12;

/** The wait before retry number `attempt`, from 0. Jitter keeps a whole ground out of step. */
export const backoffMs = (attempt) =>
  Math.min(FIRST_MS * 2 ** attempt, CAP_MS) * (0.5 + Math.random() / 2);

/** As `backoffMs` for a gap in the signal, and then one try a minute. */
export const slowingBackoffMs = (attempt) =>
  backoffMs(attempt) + (attempt < QUICK_TRIES ? 0 : 60_000);
