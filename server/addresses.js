import proxyAddr from "@fastify/proxy-addr";
import ipaddr from "ipaddr.js";
import { MINUTE, createOpenLimit } from "./allowance.js";

const WARN_EVERY_MS = 60 * MINUTE;
const PROXY_HEADERS = ["x-forwarded-for", "forwarded", "x-real-ip"];

/** One IPv6 subscriber holds a whole /64. */
function networkOf(address) {
  if (!ipaddr.isValid(address)) return String(address);
  const ip = ipaddr.process(address);
  return ip.kind() === "ipv6" ? ip.parts.slice(0, 4).join(":") : ip.toString();
}

/** Returns a function that gives the address that a request's limits fall on. */
export function createAddressReader({ trustProxy, log }) {
  const isProxy = proxyAddr.compile(trustProxy);
  let warnedAt = -Infinity;
  return (request) => {
    const peer = request.socket.remoteAddress;
    const forwarded = PROXY_HEADERS.some((name) => request.headers[name]);
    if (forwarded && !isProxy(peer) && Date.now() - warnedAt > WARN_EVERY_MS) {
      warnedAt = Date.now();
      log.warn(
        `${peer} forwards requests but is not in TRUST_PROXY, so everyone behind it shares one address's limits. If it is your proxy, set TRUST_PROXY=${peer}`
      );
    }
    return networkOf(proxyAddr(request, isProxy));
  };
}

/** Keeps one address from taking all of the process's files. A proxy carries everyone's. */
export function limitConnections(server, { trustProxy, limit }) {
  const isProxy = proxyAddr.compile(trustProxy);
  const open = createOpenLimit(limit);
  server.on("connection", (connection) => {
    const peer = connection.remoteAddress;
    if (!isProxy(peer) && !open.admit(networkOf(peer), connection)) connection.destroy();
  });
}
