import assert from "node:assert/strict";
import { copyFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { snapshotOf } from "../core/live/snapshotOf.js";
import { filingIn } from "../core/series/filing.js";
import { defended, playedMatch } from "../testing/cardMatches.js";
import { CODE, SNAPSHOT, TOKEN, codeNumber, serveFor } from "../testing/liveServer.js";
import { scratchFolder } from "../testing/serverProcess.js";
import { openRecordStore } from "./recordStore.js";

const PATH = `/watch/${CODE}`;
const previewOf = ({ body }) => /property="og:title" content="(.*?)"/.exec(body)?.[1];
const servedIn = ({ body }) => JSON.parse(/id="served-snapshot">(.*?)<\/script>/.exec(body)[1]);

test("a record of release 1.0.0 gets its score and preview, however the link is mangled", async (t) => {
  const folder = scratchFolder();
  copyFileSync(
    join(import.meta.dirname, "fixtures/schema-1.sqlite"),
    join(folder, "matches.sqlite")
  );
  const { app } = await serveFor(t, {
    records: openRecordStore(folder, () => Date.UTC(2027, 0, 1)),
  });
  for (const path of ["/watch/ABC234", "/watch/abc-234).", "/watch/ABC234/balls?from=chat"]) {
    const reply = await app.inject(path);
    assert.equal(previewOf(reply), "Park Rangers 5/2, need 15 off 10");
    assert.match(reply.body, /<title>Park Rangers 5\/2.*>5\/2<.*<div id="root">/s);
    assert.equal(reply.headers["cache-control"], "no-store");
  }
});

test("a result names its series, its round and the player of the match, as text", async (t) => {
  const { app, api } = await serveFor(t);
  const filing = filingIn({ id: "cup", name: "<b>Cup" }, { label: "Final" });
  await api.create({ ...snapshotOf({ ...defended(), filing }), code: CODE }, TOKEN);
  const { body } = await app.inject(PATH);
  assert.match(body, />&lt;b&gt;Cup · Final<.*>Player of the match: Ravi, 16\* \(5\)/);
});

test("a result says that its target was revised, and only then", async (t) => {
  const { app, api } = await serveFor(t);
  const revised = playedMatch("start, 6, 6, end, target 4, start, 4", { mode: "quick" });
  const cases = [
    [snapshotOf(revised), "Target revised to 4"],
    [SNAPSHOT, undefined],
    [{ ...SNAPSHOT, innings: [] }, undefined],
  ];
  for (const [index, [snapshot, expected]] of cases.entries()) {
    const code = codeNumber(index);
    await api.create({ ...snapshot, code }, TOKEN);
    const reply = await app.inject(`/watch/${code}`);
    assert.equal(previewOf(reply), snapshot.result);
    assert.equal(/>(Target revised.*?)</.exec(reply.body)?.[1], expected);
  }
});

test("double runs have a line of their own, and show while they are on", async (t) => {
  const { app, api } = await serveFor(t);
  const match = playedMatch("start, double-over, 6, 1", { mode: "quick" });
  await api.create({ ...snapshotOf(match), code: CODE }, TOKEN);
  const { body } = await app.inject(PATH);
  assert.match(body, />14\/0<.*>Double runs<\/p><p class="caption">7<.*>Double runs: this over</s);
});

test("names stay text", async (t) => {
  const { app, api } = await serveFor(t);
  const teams = { A: '"></title></script><b>', B: "$& $` $' <!--" };
  const snapshot = { ...SNAPSHOT, teams, result: `${teams.A} won` };
  await api.create(snapshot, TOKEN);
  const { rawPayload } = await app.inject({ url: PATH, headers: { "accept-encoding": "gzip" } });
  const body = gunzipSync(rawPayload).toString();
  assert.doesNotMatch(body, /<b>|<!--/);
  assert.equal(body.split("<head>").length, 2);
  assert.ok(body.includes("$&amp; $` $&#39; &lt;!--"));
  assert.deepEqual(servedIn({ body }).data, snapshot);
});

test("what cannot be shown gets the app's plain page", async (t) => {
  const { app, api } = await serveFor(t);
  const { body: plain } = await app.inject("/join");
  const isPlain = async (path) => {
    const { statusCode, body } = await app.inject(path);
    assert.deepEqual([statusCode, body], [200, plain]);
  };
  for (const path of [PATH, "/watch", "/watch/", "/watch/ABC"]) await isPlain(path);
  const oddities = [
    { format: 99 },
    { state: "abandoned" },
    { teams: { A: {} } },
    { innings: [null, "x"] },
    { innings: ["x".repeat(50_000)] },
    { superOvers: Array(10_000).fill({}) },
    { superOvers: null },
    { nextCode: '"><b>' },
    { padding: "x".repeat(100_000) },
  ];
  for (const [index, fields] of oddities.entries()) {
    assert.ok((await api.create({ ...SNAPSHOT, ...fields, seq: index }, TOKEN)).stored);
    await isPlain(PATH);
  }
  await api.remove(CODE, TOKEN);
  await isPlain(PATH);
});

test("the page counts as a guess", async (t) => {
  const { app, api } = await serveFor(t, { guessLimit: 1 });
  await api.create(SNAPSHOT, TOKEN);
  await app.inject(`/watch/${codeNumber(1)}`);
  const reply = await app.inject(PATH);
  assert.deepEqual([reply.statusCode, previewOf(reply)], [429, undefined]);
  assert.match(reply.body, /<div id="root">/);
});

test("every page has a security policy, cannot be framed and sends no referrer", async (t) => {
  const { app } = await serveFor(t);
  for (const path of ["/", "/index.html", "/new/rules", "/score/ABC234", PATH]) {
    const { headers } = await app.inject(path);
    assert.match(
      headers["content-security-policy"],
      /script-src 'self'( 'sha256-\S+')+;.*frame-ancestors 'none'/
    );
    assert.deepEqual(
      [headers["x-frame-options"], headers["referrer-policy"]],
      ["DENY", "no-referrer"]
    );
  }
});
