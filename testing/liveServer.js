import { setTimeout as sleep } from "node:timers/promises";
import { WebSocket } from "ws";
import { snapshotOf } from "../core/live/snapshot.js";
import { buildServer } from "../server/buildServer.js";
import { openRecordStore } from "../server/recordStore.js";
import { readSettings } from "../server/settings.js";
import { createLiveApi } from "../src/api/liveApi.js";
import { generatedMatch } from "./generatedMatch.js";
import { scratchFolder } from "./serverProcess.js";

// Node 20 has none of its own.
globalThis.WebSocket = WebSocket;

export const TOKEN = "t".repeat(32);
export const SNAPSHOT = { ...snapshotOf(generatedMatch({ overs: 20 })), seq: 1 };
export const CODE = SNAPSHOT.code;

/** The real server within the test's process, closed when the test ends. */
export async function serveFor(test, options) {
  const dataDir = scratchFolder();
  const records = openRecordStore(dataDir);
  const app = buildServer({ ...readSettings({}), records, webRoot: dataDir, ...options });
  const url = await app.listen({ port: 0, host: "127.0.0.1" });
  test.after(() => app.close());
  return { app, url, dataDir, api: createLiveApi(url) };
}

export async function until(condition) {
  for (let tries = 0; !condition(); tries++) {
    if (tries === 3000) throw new Error(`Never true: ${condition}`);
    await sleep(10);
  }
}

/** Subscribes, and waits for the first answer. `messages` goes on filling, without heartbeats. */
export async function watch(api, code) {
  const socket = api.openSocket();
  const messages = [];
  socket.onopen = () => socket.send(JSON.stringify({ type: "subscribe", code }));
  socket.onmessage = ({ data }) => data.includes('"heartbeat"') || messages.push(JSON.parse(data));
  await until(() => messages.length > 0);
  return { socket, messages };
}
