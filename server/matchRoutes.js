import { fromHeaders, toHeaders } from "../core/live/headers.js";
import { limitBodies } from "./bodyLimits.js";
import { gzippedFor } from "./gzip.js";

/** What the registry's calls take from a request. */
const partsOf = ({ address, params, query, body, bodyBytes, headers }) => ({
  address,
  code: params.code,
  since: Number(query.since) || 0,
  body,
  token: /^Bearer +(\S+)$/i.exec(headers.authorization ?? "")?.[1],
  options: { bytes: bodyBytes, ageMs: fromHeaders((name) => headers[name]).ageMs },
});

/** The calls on matches, and the health route. */
export async function matchRoutes(app, { registry, checkHealth }) {
  const counted = limitBodies(app);

  async function send(reply, answer) {
    const { status, body, json, isSeries, ...fields } = counted(reply.request.address, answer);
    reply
      .code(status)
      .headers({ ...toHeaders(fields), "cache-control": "no-store" })
      .type("application/json");
    // A season's rows are long, and much alike.
    return reply.send(isSeries ? await gzippedFor(reply, json) : (json ?? body));
  }

  app.setErrorHandler((error, request, reply) => {
    const { statusCode: status = 500, message, retryAfterMs } = error;
    if (status >= 500) request.log.error(error);
    const body = { error: status < 500 ? message : "The server failed." };
    return send(reply, { status, body, retryAfterMs });
  });

  const route = (method, url, call) =>
    app.route({
      method,
      url,
      handler: async (request, reply) => send(reply, await call(partsOf(request))),
    });

  route("GET", "/health", checkHealth);
  route("POST", "/matches", ({ address, body, token, options }) =>
    registry.create(address, body, token, options)
  );
  route("GET", "/matches/:code", ({ address, code }) => registry.read(address, code));
  route("GET", "/matches/:code/seq", ({ address, code, token }) =>
    registry.check(address, code, token)
  );
  route("GET", "/matches/:code/figures", ({ address, code, since }) =>
    registry.figures(address, code, since)
  );
  route("GET", "/matches/:code/members", ({ address, code, token }) =>
    registry.members(address, code, token)
  );
  route("PUT", "/matches/:code", ({ address, code, body, token, options }) =>
    registry.update(address, code, body, token, options)
  );
  route("DELETE", "/matches/:code", ({ address, code, token }) =>
    registry.remove(address, code, token)
  );
  route("PUT", "/matches/:code/handover", ({ address, code, body, token, options }) =>
    registry.offer(address, code, body, token, options)
  );
  route("GET", "/matches/:code/handover", ({ address, code, token: key }) =>
    registry.readOffer(address, code, key)
  );
  route("POST", "/matches/:code/handover", ({ address, code, body, token: key }) =>
    registry.takeOver(address, code, body, key)
  );
}
