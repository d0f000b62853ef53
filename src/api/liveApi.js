import { watchPath } from "../../core/live/code.js";
import { fromHeaders, toHeaders } from "../../core/live/headers.js";
import { scorerPath } from "../../core/live/scorerLink.js";

const TIMEOUT_MS = 8000;
// Expo's fetch sends these as they are. React Native's own would drop the second on Android.
const GZIPPED_JSON = { "Content-Type": "application/json", "Content-Encoding": "gzip" };

async function gzipped(value) {
  // A viewer sends no bodies, and so never downloads this.
  const { gzipSync, strToU8 } = await import("fflate");
  return gzipSync(strToU8(JSON.stringify(value)));
}

/**
 * The server's calls and its socket. A call resolves to `{ status, body }`, with `seq`, `stored`,
 * `ageMs` and `retryAfterMs` where the reply has them. It rejects when the server cannot be reached
 * in time or something else, such as a Wi-Fi login page, answers.
 *
 * A call with a snapshot takes `{ ageMs }`, how long ago its score changed. `read` takes
 * `{ signal }`, which gives it up early.
 */
export function createLiveApi(serverUrl) {
  async function call(method, path, { sent, token, ageMs, signal } = {}) {
    const request = new AbortController();
    const abort = () => request.abort();
    const timer = setTimeout(abort, TIMEOUT_MS);
    signal?.addEventListener("abort", abort);
    if (signal?.aborted) abort();
    try {
      const response = await fetch(`${serverUrl}/matches${path}`, {
        method,
        headers: {
          ...(sent && GZIPPED_JSON),
          ...(token && { Authorization: `Bearer ${token}` }),
          ...toHeaders({ ageMs }),
        },
        body: sent && (await gzipped(sent)),
        signal: request.signal,
      });
      const { status, headers } = response;
      const body = status === 204 ? undefined : await response.json();
      return { status, body, ...fromHeaders((name) => headers.get(name)) };
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abort);
    }
  }

  return {
    create: (snapshot, token, options) => call("POST", "", { ...options, sent: snapshot, token }),
    update: (code, snapshot, token, options) =>
      call("PUT", `/${code}`, { ...options, sent: snapshot, token }),
    remove: (code, token) => call("DELETE", `/${code}`, { token }),
    check: (code, token) => call("GET", `/${code}/seq`, { token }),
    read: (code, options) => call("GET", `/${code}`, options),
    figures: (code, since) => call("GET", `/${code}/figures?since=${since}`),
    members: (code, token) => call("GET", `/${code}/members`, { token }),
    offer: (code, sent, token, options) =>
      call("PUT", `/${code}/handover`, { ...options, sent, token }),
    readOffer: (code, key) => call("GET", `/${code}/handover`, { token: key }),
    takeOver: (code, sent, key) => call("POST", `/${code}/handover`, { sent, token: key }),
    scorerLinkTo: (link) => serverUrl + scorerPath(link),
    linkTo: (code) => serverUrl + watchPath(code),
    openSocket: (code) =>
      new WebSocket(`${serverUrl.replace(/^http/i, "ws")}/live${code ? `?code=${code}` : ""}`),
  };
}
