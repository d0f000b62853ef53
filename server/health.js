import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { Worker } from "node:worker_threads";

const PATIENCE_MS = 2000;
const REST_PER_WORK = 20;

/**
 * Anyone can ask for a check, so after each run it rests, and gives its last answer. So does one
 * that is still running after a while. A check resolves to a problem, or to nothing.
 */
function sparingly(check) {
  let answer;
  let running;
  let restsUntil = 0;
  async function run() {
    const start = performance.now();
    restsUntil = Infinity;
    answer = await check();
    restsUntil = start + (performance.now() - start) * REST_PER_WORK;
  }
  return async () => {
    if (performance.now() >= restsUntil) running = run();
    await Promise.race([running, sleep(PATIENCE_MS, null, { ref: false })]);
    return answer;
  };
}

/** Returns a function that resolves to the reply for /health. */
export function createHealthCheck({ records, isFull, log }) {
  const check = (problem, attempt) =>
    sparingly(async () => {
      try {
        await attempt();
      } catch (error) {
        log.error(error);
        return problem;
      }
    });

  const damage = check("The database is damaged.", async () => {
    const worker = new Worker(new URL("damageCheck.js", import.meta.url), {
      workerData: records.file,
      execArgv: [],
    });
    const [verdict] = await once(worker, "message");
    if (verdict !== "ok") throw new Error(verdict);
  });
  const writing = check("The database cannot be written. Is the disk full?", records.tryWriting);

  return async () => {
    const error = (await damage()) ?? (await writing()) ?? (isFull() && "STORAGE_MB is used up.");
    return error
      ? { status: 503, body: { status: "failing", error } }
      : { status: 200, body: { status: "ok" } };
  };
}
