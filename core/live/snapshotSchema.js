// What a viewer makes of a snapshot, from this release, an earlier one or a later one.
import { z } from "zod";
import { DEFAULT_RULES, takesRule } from "../cricket/rules.js";
import { MODES, TOSS_CHOICES } from "../cricket/setup.js";
import { PLACE_ID, TEAMS, byTeam, otherTeam, teamOf } from "../cricket/sides.js";
import { CODE_PATTERN } from "./code.js";
import { cutShort, isDrawable } from "./drawable.js";
import { readFeed } from "./feed.js";
import { SNAPSHOT_FORMAT } from "./snapshot.js";

// A later time is no date, and would throw when shown.
const LAST_DATE = 8.64e15;

const count = z.int().min(0);
const runs = z.int();
const id = z.string().min(1).max(64);
const code = z.string().regex(CODE_PATTERN);
const team = z.enum(TEAMS);
const player = z.string().regex(PLACE_ID);
const anyone = player.nullable();
const text = z.string().transform(cutShort);

const identity = { matchId: id, code, seq: count, publisherId: id };

// Whatever is optional, or has a default, is missing from the snapshots of release 1.0.0.
const card = z
  .object({
    team,
    overs: count,
    ballsPerOver: z.int().min(1).default(6),
    target: runs.nullable().optional(),
    closed: z.boolean(),
    runs,
    wickets: count,
    legalBalls: count,
    deducted: count.default(0),
    bonus: count.default(0),
    extras: z
      .object({ wides: count, noBalls: count, byes: count, legByes: count, penalty: runs })
      .catchall(runs),
    fall: z.array(z.object({ id: anyone, runs, legalBalls: count })),
    batting: z.array(
      z.object({
        id: player,
        runs: count,
        balls: count,
        fours: count,
        sixes: count,
        out: text.nullable(),
        by: anyone,
        fielder: anyone.or(z.literal("sub")).default(null),
        outs: count.default(0),
        retired: text.nullable().default(null),
      })
    ),
    bowling: z.array(
      z.object({ id: player, legalBalls: count, maidens: count, runs: count, wickets: count })
    ),
    partnerships: z
      .array(z.object({ batters: z.array(player), runs, balls: count, wickets: count }))
      .default([]),
    feed: z.array(z.array(text)),
    feedDetail: z.array(z.tuple([runs, runs, count, z.string()], z.unknown())).optional(),
  })
  .refine(({ feed, feedDetail = feed }) => feed.length === feedDetail.length);

const snapshot = z.object({
  ...identity,
  format: z.literal(SNAPSHOT_FORMAT).optional(),
  updatedAt: z.iso.datetime(),
  nextCode: code.optional(),
  seriesCode: code.optional(),
  state: z.enum(["setup", "live", "break", "completed", "abandoned"]),
  mode: z.enum(MODES),
  teams: z.object(byTeam(() => text)),
  rules: z.record(z.string(), z.unknown()).default({}),
  sides: z.object(byTeam(() => z.array(player))).optional(),
  players: z.record(player, text),
  tossWinner: team,
  tossChoice: z.enum(TOSS_CHOICES),
  overs: count,
  target: runs.nullable(),
  coming: z
    .object({ number: count, team, overs: count, target: runs.nullable() })
    .nullable()
    .optional(),
  result: z.string().max(1000).nullable(),
  winner: team.nullable().default(null),
  playerOfTheMatch: z.object({ id: player, name: text, figures: text }).nullable().catch(null),
  createdAt: count.max(LAST_DATE).nullable().catch(null),
  series: text.nullable().catch(null),
  round: text.nullable().catch(null),
  striker: anyone,
  nonStriker: anyone,
  bowler: anyone,
  freeHit: z.boolean(),
  double: z.enum(["ball", "over"]).nullable().catch(null),
  innings: z.array(card).max(2),
  superOvers: z.array(card).default([]),
});

function boardOf(data) {
  const { state, overs, target, players } = data;
  const cards = [...data.innings, ...data.superOvers].map(
    ({ feed, feedDetail, ...rest }, index) => ({
      number: index + 1,
      target: index === 1 ? target : null,
      ...rest,
      overByOver: readFeed({ feed, feedDetail }),
    })
  );
  const rules = Object.entries(data.rules);
  const isKnown = ([name, value]) => takesRule(name, value);
  const chaseIsDue = state === "break" && cards.length === 1;
  return {
    sides: byTeam((each) => Object.keys(players).filter((place) => teamOf(place) === each)),
    coming: chaseIsDue ? { number: 2, team: otherTeam(cards[0].team), overs, target } : null,
    ...data,
    rules: { ...DEFAULT_RULES, ...Object.fromEntries(rules.filter(isKnown)) },
    unknownRules: rules
      .filter((rule) => !isKnown(rule))
      .map(([name, value]) => cutShort(`${name}: ${JSON.stringify(value)}`)),
    innings: cards.slice(0, 2),
    superOvers: cards.slice(2),
  };
}

const erasedSnapshot = z.strictObject({ ...identity, state: z.literal("abandoned") });

/**
 * Gives the snapshot's identity with its Scoreboard, or what is left of a deleted match. Unknown
 * fields are dropped, and rules from a later release are listed as text in `unknownRules`.
 */
export const receivedSnapshot = z
  .custom(isDrawable)
  .pipe(z.union([snapshot.transform(boardOf), erasedSnapshot]));
