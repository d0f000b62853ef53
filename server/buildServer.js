import { hash, randomBytes } from "node:crypto";
import cors from "@fastify/cors";
import Fastify from "fastify";
import { LRUCache } from "lru-cache";
import { MAX_SNAPSHOT_BYTES } from "../core/live/envelope.js";
import { HEADER_NAMES } from "../core/live/headers.js";
import { createSeriesRegistry } from "../core/live/seriesRegistry.js";
import { createAddressReader, limitConnections } from "./addresses.js";
import { MINUTE } from "./allowance.js";
import { createAudiences } from "./audiences.js";
import { createHealthCheck } from "./health.js";
import { limitRegistry } from "./limitedRegistry.js";
import { serveLiveSocket } from "./liveSocket.js";
import { matchRoutes } from "./matchRoutes.js";
import { MEGABYTE } from "./recordStore.js";
import { webApp } from "./webApp.js";

// Room for about 30 series of 300 matches. The process grows by several times this.
const SERIES_TEXT_MB = 8;

const SWEEP_MS = 60 * 60 * 1000;
const IDLE_MS = 75_000;
// Beside its socket, a browser holds connections for the page and its files.
const CONNECTIONS_A_SOCKET = 3;

/**
 * The API, the socket and the web build around a record store, which it closes with itself.
 * `patienceMs` is how long a client has to send a whole request, or to subscribe.
 */
export function buildServer({
  records,
  webRoot,
  site,
  trustProxy,
  heartbeatMs = 15_000,
  patienceMs = 10_000,
  logStream,
  ...limits
}) {
  const app = Fastify({
    bodyLimit: MAX_SNAPSHOT_BYTES,
    requestTimeout: patienceMs,
    connectionTimeout: IDLE_MS,
    // Node gives a body the longer of its two timeouts, and by default looks only every 30 s.
    http: { headersTimeout: patienceMs, connectionsCheckingInterval: patienceMs / 10 },
    forceCloseConnections: true,
    logger: { level: "warn", stream: logStream },
  });
  // Only matchRoutes reads bodies, within its limits. Fastify would parse one even for a 404.
  app.removeAllContentTypeParsers();
  const { log } = app;
  const isFull = () => records.bytes() >= limits.storageMb * MEGABYTE;
  const audiences = createAudiences();
  const registry = limitRegistry(
    createSeriesRegistry({
      records,
      deletions: records.deletions,
      series: records.series,
      members: records.members,
      atomically: records.atomically,
      texts: new LRUCache({
        maxSize: SERIES_TEXT_MB * MEGABYTE,
        sizeCalculation: ({ text }) => text.length,
        ttl: MINUTE,
        ttlAutopurge: true,
      }),
      hash: (token) => hash("sha256", token),
      makeToken: () => randomBytes(16).toString("hex"),
      now: Date.now,
      onChange: audiences.publish,
    }),
    { records, isFull, ...limits }
  );

  const addressOf = createAddressReader({ trustProxy, log });
  limitConnections(app.server, { trustProxy, limit: limits.socketLimit * CONNECTIONS_A_SOCKET });
  app.decorateRequest("address", "");
  app.addHook("onRequest", async (request, reply) => {
    request.address = addressOf(request.raw);
    reply.header("x-content-type-options", "nosniff");
  });

  // Tokens travel in a header and there are no cookies, so any origin may call.
  app.register(cors, {
    methods: ["GET", "POST", "PUT", "DELETE"],
    exposedHeaders: HEADER_NAMES,
    maxAge: 86_400,
  });
  app.register(matchRoutes, { registry, checkHealth: createHealthCheck({ records, isFull, log }) });
  app.register(webApp, { root: webRoot, registry, site });

  const stopSockets = serveLiveSocket(app.server, {
    registry,
    audiences,
    addressOf,
    log,
    heartbeatMs,
    patienceMs,
    socketLimit: limits.socketLimit,
  });

  function sweep() {
    try {
      records.sweep();
    } catch (error) {
      log.error(error);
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
