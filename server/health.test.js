import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { createLiveApi } from "../src/api/liveApi.js";
import { CODE, SNAPSHOT, TOKEN, until } from "../testing/liveServer.js";
import { startServer } from "../testing/serverProcess.js";

async function healthyServer(t) {
  const server = await startServer();
  t.after(() => server.stop());
  server.child.stdout.unpipe().resume();
  const api = createLiveApi(server.url);
  await api.create(SNAPSHOT, TOKEN);
  const becomes = (status, text) =>
    until(async () => {
      const reply = await fetch(`${server.url}/health`);
      return text.test(await reply.text()) && reply.status === status;
    });
  await becomes(200, /"ok"/);
  return { ...server, api, becomes };
}

test("/health reports a damaged database", async (t) => {
  const { dataDir, becomes } = await healthyServer(t);
  const file = join(dataDir, "matches.sqlite");
  writeFileSync(file, readFileSync(file).fill(7, 4096));
  await becomes(503, /damaged/);
});

const skip = spawnSync("prlimit", ["--version"]).error && "needs prlimit";

test("/health reports files that cannot grow, until they can", { skip }, async (t) => {
  const { api, child, becomes } = await healthyServer(t);
  const limitFiles = (bytes) => spawnSync("prlimit", [`--pid=${child.pid}`, `--fsize=${bytes}:`]);
  const update = async () => (await api.update(CODE, { ...SNAPSHOT, seq: 2 }, TOKEN)).status;
  limitFiles(4096);
  await becomes(503, /disk full/);
  assert.deepEqual([await update(), (await api.read(CODE)).body.seq], [500, 1]);
  limitFiles("unlimited");
  await becomes(200, /"ok"/);
  assert.equal(await update(), 200);
});
