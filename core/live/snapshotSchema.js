// What a viewer makes of a snapshot, from this release, an earlier one or a later one.
import * as v from "valibot";
import { DEFAULT_RULES, takesRule } from "../cricket/rules.js";
import { MODES, TOSS_CHOICES } from "../cricket/setup.js";
import { PLACE_ID, TEAMS, byTeam, otherTeam, teamOf } from "../cricket/sides.js";
import { checked, count, integer } from "../schemas.js";
import { CODE_PATTERN } from "./code.js";
import { cutShort, isDrawable } from "./drawable.js";
import { readFeed } from "./feed.js";
import { SNAPSHOT_FORMAT } from "./snapshot.js";

// A later time is no date, and would throw when shown.
const LAST_DATE = 8.64e15;

const runs = integer();
const id = v.pipe(v.string(), v.minLength(1), v.maxLength(64));
const code = v.pipe(v.string(), v.regex(CODE_PATTERN));
const team = v.picklist(TEAMS);
const player = v.pipe(v.string(), v.regex(PLACE_ID));
const anyone = v.nullable(player);
const text = v.pipe(v.string(), v.transform(cutShort));

const identity = { matchId: id, code, seq: count, publisherId: id };

// Whatever is optional, or has a default, is missing from the snapshots of release 1.0.0.
const card = v.pipe(
  v.object({
    team,
    overs: count,
    ballsPerOver: v.optional(integer({ min: 1 }), 6),
    target: v.optional(v.nullable(runs)),
    closed: v.boolean(),
    runs,
    wickets: count,
    legalBalls: count,
    deducted: v.optional(count, 0),
    bonus: v.optional(count, 0),
    extras: v.objectWithRest(
      { wides: count, noBalls: count, byes: count, legByes: count, penalty: runs },
      runs
    ),
    fall: v.array(v.object({ id: anyone, runs, legalBalls: count })),
    batting: v.array(
      v.object({
        id: player,
        runs: count,
        balls: count,
        fours: count,
        sixes: count,
        out: v.nullable(text),
        by: anyone,
        fielder: v.optional(v.union([anyone, v.literal("sub")]), null),
        outs: v.optional(count, 0),
        retired: v.optional(v.nullable(text), null),
      })
    ),
    bowling: v.array(
      v.object({ id: player, legalBalls: count, maidens: count, runs: count, wickets: count })
    ),
    partnerships: v.optional(
      v.array(v.object({ batters: v.array(player), runs, balls: count, wickets: count })),
      []
    ),
    feed: v.array(v.array(text)),
    feedDetail: v.optional(v.array(v.tupleWithRest([runs, runs, count, v.string()], v.unknown()))),
  }),
  v.check(({ feed, feedDetail = feed }) => feed.length === feedDetail.length)
);

const snapshot = v.object({
  ...identity,
  format: v.optional(v.literal(SNAPSHOT_FORMAT)),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
  nextCode: v.optional(code),
  seriesCode: v.optional(code),
  state: v.picklist(["setup", "live", "break", "completed", "abandoned"]),
  mode: v.picklist(MODES),
  teams: v.object(byTeam(() => text)),
  rules: v.optional(v.record(v.string(), v.unknown()), {}),
  sides: v.optional(v.object(byTeam(() => v.array(player)))),
  players: v.record(player, text),
  tossWinner: team,
  tossChoice: v.picklist(TOSS_CHOICES),
  overs: count,
  target: v.nullable(runs),
  coming: v.optional(
    v.nullable(v.object({ number: count, team, overs: count, target: v.nullable(runs) }))
  ),
  result: v.nullable(v.pipe(v.string(), v.maxLength(1000))),
  winner: v.optional(v.nullable(team), null),
  playerOfTheMatch: v.fallback(
    v.nullable(v.object({ id: player, name: text, figures: text })),
    null
  ),
  createdAt: v.fallback(v.nullable(v.pipe(count, v.maxValue(LAST_DATE))), null),
  series: v.fallback(v.nullable(text), null),
  round: v.fallback(v.nullable(text), null),
  striker: anyone,
  nonStriker: anyone,
  bowler: anyone,
  freeHit: v.boolean(),
  double: v.fallback(v.nullable(v.picklist(["ball", "over"])), null),
  innings: v.pipe(v.array(card), v.maxLength(2)),
  superOvers: v.optional(v.array(card), []),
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

const erasedSnapshot = v.strictObject({ ...identity, state: v.literal("abandoned") });

const received = v.pipe(
  v.custom(isDrawable),
  v.union([v.pipe(snapshot, v.transform(boardOf)), erasedSnapshot])
);

/**
 * Gives the snapshot's identity with its Scoreboard, or what is left of a deleted match, or
 * nothing if it cannot be read. Unknown fields are dropped, and rules from a later release are listed
 * as text in `unknownRules`.
 */
export const readSnapshot = (data) => checked(received, data).value;
