import { z } from "zod";
import { versionedJson } from "../storage/versionedJson.js";

const count = z.int().min(0);
const team = z.object({
  name: z.string(),
  heading: z.string().nullish(),
  squad: z.array(z.object({ name: z.string(), person: z.string() })).optional(),
});

const draft = z
  .object({
    name: z.string(),
    sidesChange: z.boolean(),
    teams: z.array(team),
    draw: z.object({ groups: count, meetings: z.literal([1, 2]), qualifiers: count }).partial(),
    format: z
      .object({
        mode: z.string(),
        overs: z.string(),
        players: z.string(),
        rules: z.record(z.string(), z.union([z.string(), z.boolean()])),
      })
      .partial(),
  })
  .partial();

/** What has been entered on New series, so that neither Back nor a restart loses it. */
export const createSeriesDraft = (saver) =>
  saver.keep({ key: "series-draft", ...versionedJson({ format: 1, schema: draft, initial: {} }) });
