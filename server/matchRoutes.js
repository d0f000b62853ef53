import { fromHeaders, toHeaders } from "../core/live/headers.js";

const tokenOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];

const route = (call) => (request, reply) => {
  const { ageMs } = fromHeaders((name) => request.headers[name]);
  const { status, body, json, ...fields } = call(request, tokenOf(request), { ageMs });
  reply
    .code(status)
    .headers(toHeaders(fields))
    .type("application/json")
    .send(json ?? body);
};

/** The four calls and the health route. */
export async function matchRoutes(app, { registry }) {
  app.addHook("onSend", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });
  app.setErrorHandler((error, request, reply) => {
    const status = error.statusCode ?? 500;
    if (status >= 500) request.log.error(error);
    reply.code(status).send({ error: status < 500 ? error.message : "The server failed." });
  });

  app.get("/health", async () => ({ status: "ok" }));
  app.post(
    "/matches",
    route(({ ip, body }, token, options) => registry.create(ip, body, token, options))
  );
  app.get(
    "/matches/:code",
    route(({ ip, params }) => registry.read(ip, params.code))
  );
  app.get(
    "/matches/:code/seq",
    route(({ ip, params }, token) => registry.check(ip, params.code, token))
  );
  app.put(
    "/matches/:code",
    route(({ ip, params, body }, token, options) =>
      registry.update(ip, params.code, body, token, options)
    )
  );
  app.delete(
    "/matches/:code",
    route(({ ip, params }, token) => registry.remove(ip, params.code, token))
  );
}
