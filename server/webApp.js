import { hash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import { readCode } from "../core/live/code.js";
import { toHeaders } from "../core/live/headers.js";
import { appLinks } from "./appLinks.js";
import { gzippedFor } from "./gzip.js";
import { ORIGIN } from "./settings.js";
import { watchPage } from "./watchPage.js";

const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** These govern only a page, and would add half a kilobyte to each of its scripts and fonts. */
const PAGE_HEADERS = ["content-security-policy", "x-frame-options", "x-dns-prefetch-control"];

/** How the addresses in src/navigation/linking.js begin. */
const APP_ROUTES = ["/new", "/join", "/settings", "/match", "/series", "/players", "/score"];

function headersFor(page) {
  const inlineScripts = [...page.matchAll(/<script>(.*?)<\/script>/gs)].map(
    ([, script]) => `'sha256-${hash("sha256", script.replaceAll("\r\n", "\n"), "base64")}'`
  );
  return {
    contentSecurityPolicy: {
      // Helmet's defaults would upgrade every request to https, and so break plain http on a LAN.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", ...inlineScripts],
        // react-native-web writes its styles as it runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // The result's image is drawn in the page, and read back from there.
        imgSrc: ["'self'", "data:", "blob:"],
        connectSrc: ["'self'", "data:", "blob:"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
    xFrameOptions: { action: "deny" },
    // These three mean something only on https, which is the proxy's business.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  };
}

/** Where the request was sent, or null. The page is never cached, so a lie reaches only its teller. */
function originOf(headers) {
  const scheme = /^https\b/i.test(headers["x-forwarded-proto"]) ? "https" : "http";
  const origin = `${scheme}://${headers.host ?? ""}`;
  return ORIGIN.test(origin) ? origin : null;
}

/** The web build. The app's own addresses all get its one page. */
export async function webApp(app, { root, registry, site }) {
  const readPage = () => readFile(join(root, "index.html"), "utf8");
  await app.register(helmet, headersFor(await readPage()));
  await app.register(fastifyStatic, { root, preCompressed: true, cacheControl: false });
  app.addHook("onSend", async (request, reply) => {
    if (reply.hasHeader("cache-control")) return;
    const isPage = String(reply.getHeader("content-type")).startsWith("text/html");
    const [path] = request.url.split("?");
    const lasting = !isPage && reply.statusCode < 400 && HASHED_NAME.test(path);
    reply.header("cache-control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
    if (lasting) PAGE_HEADERS.forEach((name) => reply.removeHeader(name));
  });
  app.register(appLinks, site);
  for (const path of APP_ROUTES.flatMap((start) => [start, `${start}/*`]).concat("/watch")) {
    app.get(path, (_request, reply) => reply.sendFile("index.html"));
  }

  app.get("/watch/*", async ({ address, params, headers }, reply) => {
    const [typed, view] = params["*"].split("/");
    const { value: code } = readCode(typed);
    const found = code ? registry.read(address, code) : {};
    const origin = site.publicUrl || originOf(headers);
    const page = watchPage(await readPage(), found, { origin, view });
    if (found.status === 429) reply.code(429).headers(toHeaders(found));
    reply
      .type("text/html; charset=utf-8")
      .headers({ "cache-control": "no-store", "x-robots-tag": "noindex" });
    return gzippedFor(reply, page);
  });
}
