// What the organiser decides. Tables, places and champions are worked out from it and the matches.
import * as v from "valibot";
import { LIMITS } from "../cricket/limits.js";
import { areRules } from "../cricket/rules.js";
import { MODES } from "../cricket/setup.js";
import { editsSchema } from "../people/edits.js";
import { count, integer } from "../schemas.js";

export const PLAN_LIMITS = {
  teams: { min: 2, max: 32, unit: "teams" },
  groups: { min: 0, max: 8, unit: "groups" },
  squad: { min: 0, max: 30, unit: "players in a squad" },
  // 32 teams that meet twice need 992, and their knockouts 31.
  fixtures: { min: 0, max: 1100, unit: "fixtures" },
  points: { min: 0, max: 99, unit: "points" },
  adjustment: { min: 1, max: 99, unit: "points" },
  note: { min: 0, max: 60, unit: "characters" },
};

export const GROUP_LETTERS = [..."ABCDEFGH"];

const textOrNull = v.nullable(v.string());

const team = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.minLength(1)),
  formerNames: v.array(v.string()),
  colour: count,
  group: v.nullable(v.picklist(GROUP_LETTERS)),
  squad: v.pipe(
    v.array(v.object({ name: v.string(), person: v.string() })),
    v.maxLength(PLAN_LIMITS.squad.max)
  ),
});

const side = v.partial(
  v.object({
    team: v.string(),
    seed: integer({ min: 1, max: PLAN_LIMITS.teams.max }),
    winner: v.string(),
    loser: v.string(),
  })
);

const fixture = v.object({
  id: v.string(),
  sides: v.strictTuple([side, side]),
  label: textOrNull,
  stage: textOrNull,
  note: textOrNull,
});

const format = v.object({
  mode: v.picklist(MODES),
  overs: integer(LIMITS.overs),
  players: integer(LIMITS.players),
  rules: v.pipe(v.record(v.string(), v.unknown()), v.check(areRules)),
});

/**
 * Plan: plain data with one writer, who raises `seq` with each change. At 0 it holds nothing that
 * its matches do not say.
 * - format: what its matches start with, or null to follow a match that was played
 * - teams: in the order of their seeds when there are no groups. An id is the key of the team's
 *   first name, and matches that were played under `formerNames` are still its own
 * - groups, meetings, qualifiers: the draw (draw.js). With 0 groups there is no group stage, and
 *   with 0 qualifiers no knockouts
 * - fixtures: in playing order. One with a `label` is not in the table, and a `stage` names its
 *   round. A side is a `seed`, or the `winner` or `loser` of a fixture, unless it names a `team`
 * - final: the id of the fixture that makes the champion
 * - joined: `[match, fixture]` for matches that started without a fixture and were given one
 * - chosen: the matches that the organiser picked, where a fixture has several
 * - takenOut: the matches that the organiser took out while it was shared
 * - points, tieBreak, adjustments: for the table
 * - edits, awards: who is who (people/edits.js), and the people named for awards
 */
export const planSchema = v.object({
  id: v.pipe(v.string(), v.minLength(1)),
  seq: count,
  name: v.pipe(v.string(), v.minLength(1)),
  format: v.nullable(format),
  sidesChange: v.boolean(),
  teams: v.pipe(v.array(team), v.maxLength(PLAN_LIMITS.teams.max)),
  groups: integer(PLAN_LIMITS.groups),
  meetings: v.picklist([1, 2]),
  qualifiers: integer({ min: 0, max: PLAN_LIMITS.teams.max }),
  fixtures: v.pipe(v.array(fixture), v.maxLength(PLAN_LIMITS.fixtures.max)),
  final: textOrNull,
  joined: v.array(v.strictTuple([v.string(), v.string()])),
  chosen: v.array(v.string()),
  takenOut: v.array(v.string()),
  points: v.object({
    win: integer(PLAN_LIMITS.points),
    tie: integer(PLAN_LIMITS.points),
    noResult: integer(PLAN_LIMITS.points),
  }),
  tieBreak: v.picklist(["runRate", "wins"]),
  adjustments: v.array(v.object({ team: v.string(), points: integer(), reason: v.string() })),
  edits: editsSchema,
  awards: v.record(v.string(), textOrNull),
});
