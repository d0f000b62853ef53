import { z } from "zod";
import { LIMITS, TEAMS } from "../../../core/cricket/index.js";
import { MODES } from "../../../core/cricket/setup.js";
import { filingFromFormat2, filingSchema } from "../../../core/series/filing.js";
import { versionedJson } from "./versionedJson.js";

const mode = z.enum(MODES);
const byTeam = (value) => z.partialRecord(z.enum(TEAMS), value);
const place = z.object({ name: z.string(), person: z.string().nullable() }).partial();
const lineup = z.array(place).max(LIMITS.side.max);
const pickedTeam = z.object({ lineup, mode, overs: z.int(), players: z.int().optional() });

const draft = z
  .object({
    teams: byTeam(z.string()),
    picked: byTeam(pickedTeam.nullable()),
    overs: z.string(),
    players: z.string(),
    mode,
    rules: z.record(z.string(), z.union([z.string(), z.boolean()])),
    filing: filingSchema.nullable(),
    leftOut: z.array(z.object({ match: z.string(), A: z.array(place), B: z.array(place) })),
    // As release 2.0.0 stored the filing.
    series: z.string().nullable(),
    knockout: z.string().nullable(),
  })
  .partial()
  .transform(({ series, knockout, ...rest }) =>
    series ? { ...rest, ...filingFromFormat2({ series, knockout }) } : rest
  );

/**
 * What has been changed on New Match, as typed, so that neither Back nor a restart loses it. Its
 * `leftOut` has the names that recent Quick matches had no room for, in case they become Detailed.
 */
export const createMatchDraft = (saver) =>
  saver.keep({ key: "draft", ...versionedJson({ format: 1, schema: draft, initial: {} }) });
