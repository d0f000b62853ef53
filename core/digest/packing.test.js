import assert from "node:assert/strict";
import { test } from "node:test";
import CRC32 from "crc-32";
import { digestWithPeople } from "../../testing/digests.js";
import { filingIn } from "../series/filing.js";
import { DIGEST_VERSION, packDigests, unpackDigests } from "./packing.js";

const people = { A1: "Ravi", A2: "Ravi#2", B1: "علی", B2: "Ravi" };
const DIGESTS = [
  [
    "start A1 A2 B1, double 6, wd+1, 0 caught B2, end, start B1 B2 A1, nb+4, 1 runout B1 keepers-end A3, end",
  ],
  [
    "start A1 A2 B1, 4, 0 stumped B3, penalty 5, 2lb, end, target 3, start B1 B2 A1, 4, end",
    { pairOvers: 2, wicketRuns: 5 },
  ],
  ["start, 4, end, start, 4, end, super-over, start, 1, end, start, 2", { mode: "quick" }],
  ["start A1 A2 B1, 1, retire A1 hurt, abandon", { ballsPerOver: 5 }],
  ["start A1 A2 B1, 1, award B, reopen"],
  [""],
].map(([script, setup], at) => ({
  ...digestWithPeople(script, { people, ...setup }),
  filing: at % 2 ? filingIn({ id: "cup", name: "Cup" }) : null,
}));

test("digests come back from their rows as they were", () => {
  assert.deepEqual(unpackDigests(JSON.parse(JSON.stringify(packDigests(DIGESTS)))), DIGESTS);
});

test("the same matches give the same rows, or DIGEST_VERSION must be raised with this checksum", () => {
  assert.deepEqual(
    [DIGEST_VERSION, CRC32.str(JSON.stringify(packDigests(DIGESTS)))],
    [1, 452950366]
  );
});
