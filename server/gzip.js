import { promisify } from "node:util";
import { gzip } from "node:zlib";

const TAKES_GZIP = /\bgzip\b(?!;q=0(?!\.0*[1-9]))/;

/** The text as this reply's body: gzipped, and marked so, if its client takes that. */
export function gzippedFor(reply, text) {
  if (!TAKES_GZIP.test(reply.request.headers["accept-encoding"])) return text;
  reply.header("content-encoding", "gzip");
  return promisify(gzip)(text);
}
