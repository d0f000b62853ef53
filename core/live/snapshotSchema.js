import { z } from "zod";
import { RETIRED_HURT } from "../cricket/crease.js";
import { readMark } from "../cricket/notation.js";
import { DISMISSALS, ENDS } from "../cricket/outcome.js";
import { ALL_PLAYER_IDS, LIMITS, TEAMS } from "../cricket/setup.js";
import { CODE_PATTERN } from "./code.js";
import { RECENT_BALLS } from "./snapshot.js";

const count = z.int().min(0);
const id = z.string().min(1).max(64);
const time = z.iso.datetime();
const team = z.enum(TEAMS);
const player = z.enum(ALL_PLAYER_IDS);
const anyone = player.nullable();
const overs = z.int().min(LIMITS.overs.min).max(LIMITS.overs.max);
// A name's limit is in code points, and one can take two UTF-16 units.
const name = z
  .string()
  .min(1)
  .max(LIMITS.name.max * 2);
const mark = z.string().max(24).refine(readMark, "not a ball or an event");

/** Checks the length first, so that a huge list of wrong items is refused at once. */
const list = (item, most) => z.array(z.unknown()).max(most).pipe(z.array(item));

const identity = { matchId: id, code: z.string().regex(CODE_PATTERN), seq: count, publisherId: id };

function snapshotSchema(object) {
  const lines = (shape) => list(object(shape), LIMITS.players.max);
  const innings = object({
    team,
    overs,
    closed: z.boolean(),
    runs: count,
    wickets: count,
    legalBalls: count,
    extras: object({ wides: count, noBalls: count, byes: count, legByes: count, penalty: count }),
    fall: lines({ id: anyone, runs: count, legalBalls: count }),
    batting: lines({
      id: player,
      runs: count,
      balls: count,
      fours: count,
      sixes: count,
      out: z.enum([...DISMISSALS, "retired out", RETIRED_HURT]).nullable(),
      by: anyone,
    }),
    bowling: lines({ id: player, legalBalls: count, maidens: count, runs: count, wickets: count }),
    feed: list(list(mark, 1000), LIMITS.overs.max),
  });
  const ball = object({
    id,
    inningsId: id,
    seq: count,
    over: count,
    ballInOver: count,
    batterId: anyone,
    nonStrikerId: anyone,
    bowlerId: anyone,
    batRuns: count,
    extraType: z.enum(["none", "wide", "noball", "bye", "legbye"]),
    extraRuns: count,
    byes: z.enum(["bye", "legbye"]).nullable(),
    allRun: z.boolean(),
    legal: z.boolean(),
    wicket: z.boolean(),
    dismissal: z.enum(DISMISSALS).nullable(),
    outPlayerId: anyone,
    end: z.enum(ENDS).nullable(),
    freeHit: z.boolean(),
    createdAt: time,
  });
  return object({
    ...identity,
    updatedAt: time,
    state: z.enum(["setup", "live", "break", "completed", "abandoned"]),
    mode: z.enum(["quick", "detailed"]),
    teams: object({ A: name, B: name }),
    players: object(Object.fromEntries(ALL_PLAYER_IDS.map((each) => [each, name.optional()]))),
    tossWinner: team,
    tossChoice: z.enum(["bat", "bowl"]),
    overs,
    target: count.nullable(),
    result: z.string().max(128).nullable(),
    striker: anyone,
    nonStriker: anyone,
    bowler: anyone,
    freeHit: z.boolean(),
    innings: list(innings, 2),
    balls: list(ball, RECENT_BALLS),
  });
}

const erasedSnapshot = z.strictObject({ ...identity, state: z.literal("abandoned") });

/** What the server takes: nothing that it does not know. */
export const publishedSnapshot = snapshotSchema(z.strictObject);

/** What a viewer takes. Unknown fields are dropped, so a phone can follow a later release. */
export const receivedSnapshot = z.union([snapshotSchema(z.object), erasedSnapshot]);
