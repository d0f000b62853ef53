import * as v from "valibot";
import { count } from "../../../core/schemas.js";
import { versionedJson } from "../storage/versionedJson.js";

const team = v.object({
  name: v.string(),
  heading: v.nullish(v.string()),
  squad: v.optional(v.array(v.object({ name: v.string(), person: v.string() }))),
});

const draft = v.partial(
  v.object({
    name: v.string(),
    sidesChange: v.boolean(),
    teams: v.array(team),
    draw: v.partial(v.object({ groups: count, meetings: v.picklist([1, 2]), qualifiers: count })),
    format: v.partial(
      v.object({
        mode: v.string(),
        overs: v.string(),
        players: v.string(),
        rules: v.record(v.string(), v.union([v.string(), v.boolean()])),
      })
    ),
  })
);

/** What has been entered on New series, so that neither Back nor a restart loses it. */
export const createSeriesDraft = (saver) =>
  saver.keep({ key: "series-draft", ...versionedJson({ format: 1, schema: draft, initial: {} }) });
