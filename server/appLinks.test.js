import assert from "node:assert/strict";
import { test } from "node:test";
import { CODE, SNAPSHOT, TOKEN, serveFor } from "../testing/liveServer.js";
import { readSettings } from "./settings.js";

const ANDROID = "/.well-known/assetlinks.json";
const APPLE = "/.well-known/apple-app-site-association";
const fingerprint = (pair) => Array(32).fill(pair).join(":");

test("phones are told which app may open the links, however its keys were typed", async (t) => {
  const { app } = await serveFor(
    t,
    readSettings({
      APP_ID: "com.example.cricket",
      ANDROID_CERT: `${fingerprint("A1")}, ${"b2".repeat(32)}`,
      APPLE_TEAM_ID: " abcde12345 ",
    })
  );
  const [android, apple] = [await app.inject(ANDROID), await app.inject(APPLE)];
  assert.deepEqual(android.json(), [
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "com.example.cricket",
        sha256_cert_fingerprints: [fingerprint("A1"), fingerprint("B2")],
      },
    },
  ]);
  assert.deepEqual(apple.json().applinks.details, [
    {
      appIDs: ["ABCDE12345.com.example.cricket"],
      components: [{ "/": "/watch/*" }, { "/": "/score/*" }],
    },
  ]);
  for (const { headers } of [android, apple])
    assert.match(headers["content-type"], /^application\/json/);
});

test("with no settings, no app may open them", async (t) => {
  const { app } = await serveFor(t);
  for (const path of [ANDROID, APPLE]) assert.equal((await app.inject(path)).statusCode, 404);
});

test("a wrong setting is named", () => {
  const wrong = {
    PUBLIC_URL: ["cricket.example.com", "https://example.com/cricket", 'https://a"b'],
    APP_ID: ["cricket", "com.my app"],
    ANDROID_CERT: ["A1:B2", "Z".repeat(64)],
    APPLE_TEAM_ID: ["ABC"],
  };
  for (const [name, values] of Object.entries(wrong)) {
    for (const value of values)
      assert.throws(() => readSettings({ [name]: value }), new RegExp(`^Error: ${name} must`));
  }
});

test("a chat preview has the link's own address and an image", async (t) => {
  async function previewOf(env, headers) {
    const { app, api } = await serveFor(t, readSettings(env));
    await api.create(SNAPSHOT, TOKEN);
    const { body } = await app.inject({ url: `/watch/${CODE.toLowerCase()}/balls?a=b`, headers });
    const tag = (name) => new RegExp(`"og:${name}" content="(.*?)"`).exec(body)?.[1];
    assert.ok(tag("title"));
    return { app, url: tag("url"), image: tag("image") };
  }
  const cases = [
    [{}, { host: "cricket.test:3000" }, "http://cricket.test:3000"],
    [{}, { host: "[::1]:3000" }, "http://[::1]:3000"],
    [{}, { host: "cricket.test", "x-forwarded-proto": "https" }, "https://cricket.test"],
    [{ PUBLIC_URL: "https://cricket.test/" }, { host: "127.0.0.1:3000" }, "https://cricket.test"],
  ];
  for (const [env, headers, origin] of cases) {
    const { app, url, image } = await previewOf(env, headers);
    assert.equal(url, `${origin}/watch/${CODE}`);
    assert.ok(image.startsWith(`${origin}/`));
    const { rawPayload: png } = await app.inject(new URL(image).pathname);
    assert.deepEqual([png.readUInt32BE(16), png.readUInt32BE(20)], [512, 512]);
    assert.ok(png.length < 600_000);
  }
  for (const host of ['a"><script>', "cricket.test/path", "name@cricket.test"]) {
    const { url, image } = await previewOf({}, { host });
    assert.deepEqual([url, image], [undefined, undefined]);
  }
});
