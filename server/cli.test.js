import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";
import { createLiveApi } from "../src/api/liveApi.js";
import { CODE, SNAPSHOT, TOKEN, watch } from "../testing/liveServer.js";
import { CLI, scratchFolder, startServer } from "../testing/serverProcess.js";

const run = (env, ...args) =>
  spawnSync(process.execPath, [CLI, ...args], {
    env: { HOST: "127.0.0.1", PORT: "0", DATA_DIR: scratchFolder(), ...env },
    encoding: "utf8",
    timeout: 30_000,
  });

test("--help lists the settings", () => {
  assert.match(run({}, "--help").stdout, /PORT[^]+HOST[^]+DATA_DIR[^]+TRUST_PROXY/);
});

test("what stops it from starting gets one clear line", async (t) => {
  const { port, dataDir, stop } = await startServer();
  t.after(() => stop());
  const lines = [
    [{ PORT: String(port) }, /^Port \d+ is in use\. Set PORT to another\.\n$/],
    [{ PORT: "http" }, /^PORT must be a whole number .*\n$/],
    [{ DATA_DIR: `${CLI}/data` }, /^Cannot use DATA_DIR .*\n$/],
    [{ DATA_DIR: "/proc/cricket/data" }, /^Cannot use DATA_DIR .*\n$/],
    [{ DATA_DIR: dataDir }, /^Cannot use DATA_DIR .*: another server is using it\n$/],
    [{ TRUST_PROXY: "yes" }, /^TRUST_PROXY must list .*\n$/],
  ];
  for (const [env, line] of lines) {
    const { status, stderr } = run(env);
    assert.match(stderr, line);
    assert.equal(status, 1);
  }
});

test("an acknowledged update outlives a kill, and a stop with viewers is clean", async () => {
  const first = await startServer();
  const api = createLiveApi(first.url);
  await api.create(SNAPSHOT, TOKEN);
  await api.update(CODE, { ...SNAPSHOT, seq: 2 }, TOKEN);
  await first.stop("SIGKILL");

  const second = await startServer({ dataDir: first.dataDir });
  const { messages } = await watch(createLiveApi(second.url), CODE);
  assert.equal(await second.stop(), 0);
  assert.equal(messages[0].data.seq, 2);
});
