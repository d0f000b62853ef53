import fastifyStatic from "@fastify/static";

const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** The addresses in src/navigation/linking.js. */
const APP_ROUTES = ["/new", "/join", "/settings", "/match", "/series", "/score", "/watch"].flatMap(
  (path) => [path, `${path}/*`]
);

/** The web build. The app's own addresses all get its one page. */
export async function webApp(app, { root }) {
  await app.register(fastifyStatic, { root, preCompressed: true, cacheControl: false });
  app.addHook("onSend", async (request, reply) => {
    const isPage = String(reply.getHeader("content-type")).startsWith("text/html");
    const lasting = !isPage && reply.statusCode < 400 && HASHED_NAME.test(request.url);
    reply.header("cache-control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
    reply.header("x-content-type-options", "nosniff");
  });
  APP_ROUTES.forEach((path) => app.get(path, (_request, reply) => reply.sendFile("index.html")));
}
