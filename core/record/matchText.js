// A match as the text that is stored on the device.
import { z } from "zod";
import { CORRECTIONS } from "../cricket/corrections.js";
import { isPlayable } from "../cricket/legality.js";
import { LIMITS, TEAMS } from "../cricket/setup.js";
import { packEntry, unpackEntry } from "./entryRows.js";
import { sharingFields, sharingFromFormat1 } from "./sharingFields.js";

const FORMAT = 1;

const count = z.int().min(0);
const within = ({ min, max }) => z.int().min(min).max(max);
const entries = z.array(z.array(count)).transform((rows) => rows.map(unpackEntry));

const storedMatch = z.object({
  id: z.string(),
  createdAt: count,
  updatedAt: count,
  seq: count,
  ...sharingFields,
  setup: z.object({
    teams: z.object({ A: z.string(), B: z.string() }),
    overs: within(LIMITS.overs),
    playersPerSide: within(LIMITS.players),
    mode: z.enum(["quick", "detailed"]),
    lastBatterAlone: z.boolean(),
    freeHit: z.boolean(),
    tossWinner: z.enum(TEAMS),
    tossChoice: z.enum(["bat", "bowl"]),
  }),
  names: z.record(z.string(), z.string()),
  lineupSet: z.boolean(),
  reopened: z.boolean(),
  abandoned: z.boolean(),
  entries,
  corrections: z.array(
    z.object({
      type: z.enum(Object.keys(CORRECTIONS)),
      from: count,
      to: count,
      length: count,
      overwritten: entries,
    })
  ),
});

export const writeMatch = (match) =>
  JSON.stringify({
    format: FORMAT,
    ...match,
    entries: match.entries.map(packEntry),
    corrections: match.corrections.map((note) => ({
      ...note,
      overwritten: note.overwritten.map(packEntry),
    })),
  });

/** Returns `{ match }`, or `{ problem }`: "newer" for a later release's format, else "damaged". */
export function readMatch(text) {
  try {
    const stored = JSON.parse(text);
    if (stored.format > FORMAT) return { problem: "newer" };
    const match = storedMatch.parse({ ...stored, ...sharingFromFormat1(stored) });
    const sound = stored.format === FORMAT && isPlayable(match.setup, match.entries);
    return sound ? { match } : { problem: "damaged" };
  } catch {
    return { problem: "damaged" };
  }
}
