import { gunzipSync } from "node:zlib";
import { errorCodes } from "fastify";

const refusal = (statusCode, message) => Object.assign(new Error(message), { statusCode });

function gunzip(bytes, limit) {
  try {
    // It stops at the limit, so a bomb costs no more than the largest honest body.
    return gunzipSync(bytes, { maxOutputLength: limit });
  } catch (error) {
    if (error.code === "ERR_BUFFER_TOO_LARGE") throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
    throw refusal(400, `body: not valid gzip (${error.message})`);
  }
}

/** The bytes of a request's body as they were before its Content-Encoding, or throws its refusal. */
export function inflate({ headers, routeOptions }, bytes) {
  const encoding = headers["content-encoding"]?.toLowerCase() || "identity";
  if (encoding === "identity") return bytes;
  if (encoding === "gzip") return gunzip(bytes, routeOptions.bodyLimit);
  throw refusal(415, "Content-Encoding: send the body plain, or as gzip");
}
