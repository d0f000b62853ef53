import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { WebSocket } from "ws";
import { CODE, SNAPSHOT, TOKEN, serveFor } from "../testing/liveServer.js";

const IPHONE = "Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) AppleWebKit/605.1.15";
const MAC = "Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15";

const BROWSERS = [
  ["Safari on an iPhone", `${IPHONE} Version/17.5 Mobile/15E148 Safari/604.1`, "plain"],
  ["Chrome on an iPhone", `${IPHONE} CriOS/126.0 Mobile/15E148 Safari/604.1`, "plain"],
  ["a chat app's own browser on an iPhone", `${IPHONE} Mobile/15E148`, "plain"],
  ["Safari on an iPad or a Mac", `${MAC} Version/17.5 Safari/605.1.15`, "plain"],
  [
    "Chrome on Android",
    "Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 Chrome/126.0.0.0 Mobile Safari/537.36",
    "deflated",
  ],
  ["Firefox", "Mozilla/5.0 (Android 14; Mobile; rv:128.0) Gecko/128.0 Firefox/128.0", "deflated"],
];

for (const [browser, agent, expected] of BROWSERS) {
  test(`${browser} gets ${expected} frames`, async (t) => {
    const { url, api } = await serveFor(t);
    await api.create(SNAPSHOT, TOKEN);
    const socket = new WebSocket(`${url.replace("http", "ws")}/live?code=${CODE}`, {
      headers: { "user-agent": agent },
    });
    const [[response], [first]] = await Promise.all([
      once(socket, "upgrade"),
      once(socket, "message"),
    ]);
    const [[second]] = await Promise.all([
      once(socket, "message"),
      api.update(CODE, { ...SNAPSHOT, seq: 2 }, TOKEN),
    ]);
    assert.equal(JSON.parse(second).data.seq, 2);
    const isPlain = response.socket.bytesRead > first.length + second.length;
    assert.equal(isPlain ? "plain" : "deflated", expected);
  });
}
