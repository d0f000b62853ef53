// A publisher's id is public, and is the hash of a secret that only the match's scorers hold. So
// when the server has lost a record, no viewer can put one back that other viewers would accept.
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

const PREFIX = "sha256-";
const HEX_DIGITS = 32;

/** 128 bits that tell nothing of the text. */
export const hashOf = (text) => bytesToHex(sha256(utf8ToBytes(text))).slice(0, HEX_DIGITS);

export const publisherIdOf = (secret) => PREFIX + hashOf(secret);

/** Any other id is taken on trust. */
export const needsSecret = (publisherId) => publisherId.startsWith(PREFIX);
