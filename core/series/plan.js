// What the organiser decides. Tables, places and champions are worked out from it and the matches.
import { z } from "zod";
import { LIMITS } from "../cricket/limits.js";
import { areRules } from "../cricket/rules.js";
import { MODES } from "../cricket/setup.js";
import { editsSchema } from "../people/edits.js";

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

const within = ({ min, max }) => z.int().min(min).max(max);
const textOrNull = z.string().nullable();

const team = z.object({
  id: z.string(),
  name: z.string().min(1),
  formerNames: z.array(z.string()),
  colour: z.int().min(0),
  group: z.enum(GROUP_LETTERS).nullable(),
  squad: z.array(z.object({ name: z.string(), person: z.string() })).max(PLAN_LIMITS.squad.max),
});

const side = z
  .object({
    team: z.string(),
    seed: z.int().min(1).max(PLAN_LIMITS.teams.max),
    winner: z.string(),
    loser: z.string(),
  })
  .partial();

const fixture = z.object({
  id: z.string(),
  sides: z.tuple([side, side]),
  label: textOrNull,
  stage: textOrNull,
  note: textOrNull,
});

const format = z.object({
  mode: z.enum(MODES),
  overs: within(LIMITS.overs),
  players: within(LIMITS.players),
  rules: z.record(z.string(), z.json()).refine(areRules),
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
export const planSchema = z.object({
  id: z.string().min(1),
  seq: z.int().min(0),
  name: z.string().min(1),
  format: format.nullable(),
  sidesChange: z.boolean(),
  teams: z.array(team).max(PLAN_LIMITS.teams.max),
  groups: within(PLAN_LIMITS.groups),
  meetings: z.literal([1, 2]),
  qualifiers: z.int().min(0).max(PLAN_LIMITS.teams.max),
  fixtures: z.array(fixture).max(PLAN_LIMITS.fixtures.max),
  final: textOrNull,
  joined: z.array(z.tuple([z.string(), z.string()])),
  chosen: z.array(z.string()),
  takenOut: z.array(z.string()),
  points: z.object({
    win: within(PLAN_LIMITS.points),
    tie: within(PLAN_LIMITS.points),
    noResult: within(PLAN_LIMITS.points),
  }),
  tieBreak: z.enum(["runRate", "wins"]),
  adjustments: z.array(z.object({ team: z.string(), points: z.int(), reason: z.string() })),
  edits: editsSchema,
  awards: z.record(z.string(), textOrNull),
});
