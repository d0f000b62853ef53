import { watchPath } from "../../core/live/code.js";

const TIMEOUT_MS = 8000;

/**
 * The server's four calls and its socket. A call resolves to `{ status, body }`, and rejects when
 * the server cannot be reached in time or something else, such as a Wi-Fi login page, answers.
 */
export function createLiveApi(serverUrl, timeoutMs = TIMEOUT_MS) {
  async function call(method, path, { snapshot, token } = {}) {
    const response = await fetch(`${serverUrl}/matches${path}`, {
      method,
      headers: {
        ...(snapshot && { "Content-Type": "application/json" }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: snapshot && JSON.stringify(snapshot),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const { status } = response;
    return { status, body: status === 204 ? undefined : await response.json() };
  }

  return {
    create: (snapshot, token) => call("POST", "", { snapshot, token }),
    update: (code, snapshot, token) => call("PUT", `/${code}`, { snapshot, token }),
    remove: (code, token) => call("DELETE", `/${code}`, { token }),
    read: (code) => call("GET", `/${code}`),
    linkTo: (code) => serverUrl + watchPath(code),
    openSocket: () => new WebSocket(`${serverUrl.replace(/^http/i, "ws")}/live`),
  };
}
