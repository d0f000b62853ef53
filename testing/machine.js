// How much tests and benchmarks may ask of this machine.
import { availableParallelism, totalmem } from "node:os";

const CORES = availableParallelism();
const OPEN_FILES = Number(process.report.getReport().userLimits?.open_files.soft) || Infinity;

const between = (least, most, ...limits) => Math.max(least, Math.floor(Math.min(most, ...limits)));

/** Each runs a browser and a server, which keep two cores and up to 3 GB busy. */
export const BROWSER_WORKERS = between(1, 8, CORES / 2, totalmem() / 3e9);

/** The server and its honest client need a core each, or the flood would time the scheduler. */
export const FLOOD_SENDERS = between(1, 2, CORES - 2);

/** In whole hundreds, with a few files to spare. */
export const VIEWERS = 100 * between(1, 50, CORES * 12.5, OPEN_FILES / 100 - 2);

/** Series of 50 viewers each, with the same to spare. */
export const WATCHED_SERIES = between(1, 200, CORES * 50, OPEN_FILES / 50 - 4, totalmem() / 2e7);
