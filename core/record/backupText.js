// Matches as a file that any device can open. See docs/guide/backup.md.
import CRC32 from "crc-32";
import * as v from "valibot";
import { integer } from "../schemas.js";
import { withOldVersions } from "./format2.js";
import { readMatch, writeCopy } from "./matchText.js";

const APP = "live-cricket-scoring";
const FORMAT = 2;

export const MOST_BACKUP_BYTES = 50_000_000;

/** Of the content and not the file, whose spaces and line ends a program may change on the way. */
const checksumOf = ({ copies, companions }) =>
  copies.reduce((sum, text) => CRC32.str(text, sum), CRC32.str(JSON.stringify(companions))) >>> 0;

const format2 = v.pipe(
  v.object({
    format: v.literal(FORMAT),
    checksum: integer(),
    companions: v.record(v.string(), v.unknown()),
    copies: v.array(v.string()),
  }),
  v.check((file) => file.checksum === checksumOf(file)),
  v.transform(({ companions, copies }) => ({
    companions,
    copies: copies.map((text) => ({ text })),
  }))
);

const format1 = v.pipe(
  v.object({
    format: v.literal(1),
    forgotten: v.unknown(),
    copies: v.array(v.object({ versions: v.array(integer()), text: v.string() })),
  }),
  v.transform(({ forgotten, copies }) => ({ companions: { forgotten }, copies }))
);

// An id becomes part of a storage key and an address, and a time is drawn as a date.
const time = integer({ max: 2 ** 48 - 1 });
const identity = v.object({ id: v.pipe(v.string(), v.uuid()), createdAt: time, updatedAt: time });

/** What `readMatch` gives, for a copy that has come from elsewhere. */
export function readCopy({ text, versions = [] }) {
  const read = readMatch(text);
  if (!v.is(identity, read.match)) return { problem: read.problem ?? "damaged" };
  const match = withOldVersions(read.match, versions);
  return match.history === read.match.history ? read : { match, copyText: () => writeCopy(match) };
}

const escaped = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`;

/**
 * `copies` are texts from `writeCopy`, and `companions` whatever else travels, by name. The file is
 * ASCII, so saving it in another encoding harms no name.
 */
export function writeBackup({ copies, companions = {} }) {
  const content = { companions, copies };
  const file = { app: APP, format: FORMAT, checksum: checksumOf(content), ...content };
  return JSON.stringify(file).replace(/[^ -~]/g, escaped);
}

/**
 * Returns `{ copies, companions }`, or `{ problem }`: "empty", "foreign", "newer" or "damaged".
 * The copies are still to go through `readCopy`, since checking hundreds of them takes seconds.
 */
export function readBackup(fileText) {
  // This drops a byte-order mark too.
  const text = fileText.trim();
  if (!text) return { problem: "empty" };
  try {
    const parsed = JSON.parse(text);
    if (parsed?.app !== APP) return { problem: "foreign" };
    if (parsed.format > FORMAT) return { problem: "newer" };
    return v.parse(parsed.format === 1 ? format1 : format2, parsed);
  } catch {
    return { problem: text.includes(`"${APP}"`) ? "damaged" : "foreign" };
  }
}
