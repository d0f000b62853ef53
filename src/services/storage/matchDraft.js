import * as v from "valibot";
import { LIMITS, TEAMS } from "../../../core/cricket/index.js";
import { MODES } from "../../../core/cricket/setup.js";
import { integer } from "../../../core/schemas.js";
import { filingFromFormat2, filingSchema } from "../../../core/series/filing.js";
import { versionedJson } from "./versionedJson.js";

const mode = v.picklist(MODES);
const byTeam = (value) => v.record(v.picklist(TEAMS), value);
const place = v.partial(v.object({ name: v.string(), person: v.nullable(v.string()) }));
const lineup = v.pipe(v.array(place), v.maxLength(LIMITS.side.max));
const pickedTeam = v.object({ lineup, mode, overs: integer(), players: v.optional(integer()) });

const draft = v.pipe(
  v.partial(
    v.object({
      teams: byTeam(v.string()),
      picked: byTeam(v.nullable(pickedTeam)),
      overs: v.string(),
      players: v.string(),
      mode,
      rules: v.record(v.string(), v.union([v.string(), v.boolean()])),
      filing: v.nullable(filingSchema),
      leftOut: v.array(v.object({ match: v.string(), A: v.array(place), B: v.array(place) })),
      // As release 2.0.0 stored the filing.
      series: v.nullable(v.string()),
      knockout: v.nullable(v.string()),
    })
  ),
  v.transform(({ series, knockout, ...rest }) =>
    series ? { ...rest, ...filingFromFormat2({ series, knockout }) } : rest
  )
);

/**
 * What has been changed on New Match, as typed, so that neither Back nor a restart loses it. Its
 * `leftOut` has the names that recent Quick matches had no room for, in case they become Detailed.
 */
export const createMatchDraft = (saver) =>
  saver.keep({ key: "draft", ...versionedJson({ format: 1, schema: draft, initial: {} }) });
