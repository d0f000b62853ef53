import assert from "node:assert/strict";
import { test } from "node:test";
import { scoreLine } from "../core/cricket/index.js";
import { digestOf } from "../core/digest/digest.js";
import { generatedCup } from "../testing/generatedSeries.js";
import { serveFor } from "../testing/liveServer.js";
import { SERIES_CODE, matchCode, publishCup } from "../testing/publishedCup.js";

const PATH = `/watch/${SERIES_CODE}`;
const cupOf = (more) =>
  generatedCup({
    ...{ teams: ["Ants", "Bats", "Cats", "Dogs", "<i>Eels"], overs: 2, played: 6, inPlay: 1 },
    ...{ draw: { groups: 1, qualifiers: 0 }, ...more },
  });
const tagOf = (body, name) => RegExp(`property="og:${name}" content="(.*?)"`).exec(body)?.[1];
const coverOf = (body) => /<div id="served-score".*?<\/main>/s.exec(body)?.[0];
const servedIn = (body) => /id="served-snapshot">(.*?)<\/script>/.exec(body)?.[1];

async function served(t, { planned: plan, matches }, options) {
  const { app, api } = await serveFor(t, options);
  const published = await publishCup(api, { plan, matches });
  return { ...published, pageAt: async (path = PATH) => (await app.inject(path)).body };
}

test("a series' page has the match in play and then the latest results, as text", async (t) => {
  const cup = cupOf({ name: "$& </script><b>Cup" });
  const body = await (await served(t, cup)).pageAt();
  const score = scoreLine(digestOf(cup.matches.at(-1)).innings[1]);
  assert.deepEqual(coverOf(body).match(/In play|Result/g), [
    "In play",
    "Result",
    "Result",
    "Result",
  ]);
  assert.ok(coverOf(body).includes(score) && tagOf(body, "description").includes(score));
  assert.equal(tagOf(body, "title"), "$&amp; &lt;/script&gt;&lt;b&gt;Cup");
  assert.doesNotMatch(body, /<[ib]>/);
  assert.equal(JSON.parse(servedIn(body)).data.rows.length, 7);
});

test("a row that makes no sense is left off the page, and a long series is not put in it", async (t) => {
  const cup = cupOf({ played: 1, inPlay: 0 });
  const { publish, pageAt } = await served(t, cup);
  const digest = { teams: "<".repeat(4000) };
  for (let index = 1; index <= 100; index++) {
    const change = ({ scorer, ...write }) => ({
      ...{ ...write, matchId: `odd ${index}` },
      scorer: { ...scorer, member: { ...scorer.member, digest } },
    });
    await publish(index, cup.matches[0], { change });
  }
  await publish(0, cup.matches[0]);
  const body = await pageAt();
  assert.deepEqual(coverOf(body).match(/In play|Result/g), ["Result"]);
  assert.equal(servedIn(body), undefined);
  assert.ok(body.length < 20_000);
});

test("a plan with no name, and a series that was stopped, get the app's plain page", async (t) => {
  const cup = cupOf();
  const { replan, stop, pageAt } = await served(t, cup);
  const plain = await pageAt("/watch/ZZZZZZ");
  await replan({ ...cup.planned, name: { toString: 1 } });
  assert.equal(await pageAt(), plain);
  await replan(cup.planned);
  assert.notEqual(await pageAt(), plain);
  await stop();
  assert.equal(await pageAt(), plain);
});

test("the Scoreboard and the Overlay get a preview, and nothing laid over them", async (t) => {
  const { pageAt } = await served(t, cupOf());
  for (const code of [SERIES_CODE, matchCode(0)]) {
    for (const view of ["scoreboard", "overlay"]) {
      const body = await pageAt(`/watch/${code}/${view}`);
      assert.ok(tagOf(body, "title"));
      assert.doesNotMatch(body, /served-s/);
    }
  }
});
