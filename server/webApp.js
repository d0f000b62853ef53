import { hash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";

const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** How the addresses in src/navigation/linking.js begin. */
const APP_ROUTES = ["/new", "/join", "/settings", "/match", "/series", "/score", "/watch"];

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

/** The web build. The app's own addresses all get its one page. */
export async function webApp(app, { root }) {
  const readPage = () => readFile(join(root, "index.html"), "utf8");
  await app.register(helmet, headersFor(await readPage()));
  await app.register(fastifyStatic, { root, preCompressed: true, cacheControl: false });
  app.addHook("onSend", async (request, reply) => {
    if (reply.hasHeader("cache-control")) return;
    const isPage = String(reply.getHeader("content-type")).startsWith("text/html");
    const [path] = request.url.split("?");
    const lasting = !isPage && reply.statusCode < 400 && HASHED_NAME.test(path);
    reply.header("cache-control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
  });
  for (const path of APP_ROUTES.flatMap((start) => [start, `${start}/*`])) {
    app.get(path, (_request, reply) => reply.sendFile("index.html"));
  }
}
