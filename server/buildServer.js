import { hash, randomBytes } from "node:crypto";
import cors from "@fastify/cors";
import proxyAddr from "@fastify/proxy-addr";
import Fastify from "fastify";
import { MAX_SNAPSHOT_BYTES } from "../core/live/envelope.js";
import { HEADER_NAMES } from "../core/live/headers.js";
import { createRegistry } from "../core/live/registry.js";
import { createAudiences } from "./audiences.js";
import { limitRegistry } from "./limitedRegistry.js";
import { serveLiveSocket } from "./liveSocket.js";
import { matchRoutes } from "./matchRoutes.js";
import { webApp } from "./webApp.js";

const SWEEP_MS = 60 * 60 * 1000;

/** The API, the socket and the web build around a record store, which it closes with itself. */
export function buildServer({ records, webRoot, trustProxy, heartbeatMs = 15_000, ...limits }) {
  const isProxy = proxyAddr.compile(trustProxy);
  const app = Fastify({
    bodyLimit: MAX_SNAPSHOT_BYTES,
    requestTimeout: 30_000,
    trustProxy: isProxy,
    forceCloseConnections: true,
    logger: { level: "error" },
  });
  const audiences = createAudiences();
  const registry = limitRegistry(
    createRegistry({
      records,
      hash: (token) => hash("sha256", token),
      makeToken: () => randomBytes(16).toString("hex"),
      deletions: records.deletions,
      now: Date.now,
      onChange: (code, { json }) => json && audiences.publish(code, json),
    }),
    limits
  );

  // Tokens travel in a header and there are no cookies, so any origin may call.
  app.register(cors, {
    methods: ["GET", "POST", "PUT", "DELETE"],
    exposedHeaders: HEADER_NAMES,
    maxAge: 86_400,
  });
  app.register(matchRoutes, { registry });
  app.register(webApp, { root: webRoot });

  const stopSockets = serveLiveSocket(app.server, {
    registry,
    audiences,
    heartbeatMs,
    log: app.log,
    addressOf: (request) => proxyAddr(request, isProxy),
  });

  function sweep() {
    try {
      records.sweep();
    } catch (error) {
      app.log.error(error);
    }
  }
  sweep();
  const sweeper = setInterval(sweep, SWEEP_MS);

  app.addHook("preClose", async () => stopSockets());
  app.addHook("onClose", async () => {
    clearInterval(sweeper);
    records.close();
  });
  return app;
}
