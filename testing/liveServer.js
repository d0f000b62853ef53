import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { WebSocket } from "ws";
import { codeFromBytes } from "../core/live/code.js";
import { snapshotOf } from "../core/live/snapshotOf.js";
import { buildServer } from "../server/buildServer.js";
import { openRecordStore } from "../server/recordStore.js";
import { readSettings } from "../server/settings.js";
import { createLiveApi } from "../src/api/liveApi.js";
import { generatedMatch } from "./generatedMatch.js";
import { scratchFolder } from "./serverProcess.js";

// Node 20 has none of its own.
globalThis.WebSocket = WebSocket;

// The page before the build adds the app to it.
const WEB_ROOT = join(import.meta.dirname, "../public");

export const TOKEN = "t".repeat(32);
export const SNAPSHOT = { ...snapshotOf(generatedMatch({ overs: 20 })), seq: 1 };
export const CODE = SNAPSHOT.code;

export const codeNumber = (n) => codeFromBytes([n, n >> 5, n >> 10, 0, 0, 0]);

/** Every byte in a data folder, as text. */
export const onDisk = (dataDir) =>
  readdirSync(dataDir)
    .map((file) => readFileSync(join(dataDir, file), "latin1"))
    .join("");

/** The real server within the test's process, closed when the test ends. */
export async function serveFor(test, options) {
  const dataDir = scratchFolder();
  const records = openRecordStore(dataDir);
  const app = buildServer({ ...readSettings({}), records, webRoot: WEB_ROOT, ...options });
  const url = await app.listen({ port: 0, host: "127.0.0.1" });
  test.after(() => app.close());
  return { app, url, dataDir, records, api: createLiveApi(url) };
}

export async function until(condition) {
  for (let tries = 0; !(await condition()); tries++) {
    if (tries === 3000) throw new Error(`Never true: ${condition}`);
    await sleep(10);
  }
}

/** Subscribes, and waits for the first answer. `messages` goes on filling, without heartbeats. */
export async function watch(api, code, { byAddress = false } = {}) {
  const socket = api.openSocket(byAddress && code);
  const messages = [];
  if (!byAddress) socket.onopen = () => socket.send(JSON.stringify({ type: "subscribe", code }));
  socket.onmessage = ({ data }) => data.includes('"heartbeat"') || messages.push(JSON.parse(data));
  await until(() => messages.length > 0);
  return { socket, messages };
}
