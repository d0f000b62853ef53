// Runs in a worker thread, since it reads the whole database. Posts "ok" or the first fault.
import { parentPort, workerData as file } from "node:worker_threads";
import Database from "better-sqlite3";

let db;
let verdict;
try {
  db = new Database(file, { readonly: true });
  verdict = db.pragma("quick_check(1)", { simple: true });
} catch (error) {
  verdict = error.message;
}
db?.close();
parentPort.postMessage(verdict);
