import { CODE_PATTERN } from "./code.js";

/** The key is in the fragment, which browsers never send, so it reaches no log. */
export const scorerPath = ({ code, key }) => `/score/${code}#${key}`;

const LINK = /\/score\/(\w+)\/?(?:\?[^\s#]*)?(?:#|%23)([0-9a-f]{32})(?![0-9a-z])/gi;

/** `{ code, key }` from a scorer's link, or from a message that ends with one. Otherwise null. */
export function readScorerLink(text) {
  const [, code = "", key] = [...text.matchAll(LINK)].at(-1) ?? [];
  const link = { code: code.toUpperCase(), key: key?.toLowerCase() };
  return CODE_PATTERN.test(link.code) ? link : null;
}
