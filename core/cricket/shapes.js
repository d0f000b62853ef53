// The core's shapes, named once. This file holds no code.

/**
 * Match: what is stored. It is never changed in place, and holds no total.
 * - setup: `{ teams: { A, B }, mode, overs, tossWinner, tossChoice, rules, sides: { A, B } }`.
 *   `rules` has every field of rules.js. A side lists its places as the match began, in order.
 * - players: `{ name, person }` for each place. A place's id is its team's letter and a serial
 *   number, such as "A3". `person` tells who holds it across matches, and is null while unnamed.
 * - openers: by batting team, what has been picked for an innings that is yet to start
 * - filing: its place in a series (series/filing.js), or null
 * - entries: the log, as corrected
 * - corrections: what each correction overwrote, for Undo (undo.js)
 * - reopened, abandoned
 */

/**
 * Entry: one fact in the log, `{ type, …fields }`. It holds what the scorer named and nothing that
 * a replay can work out, so a ball does not say who faced it. In Quick mode every player is null.
 * - ball: an outcome (outcome.js), and `at`, in seconds since the match was created
 * - overEnd: `byHand`. Only this ends an over, and `act` adds it after the last legal ball
 * - start: `striker`, `nonStriker`, `bowler`
 * - batter, timedOut, addPlayer, dropPlayer: `player`
 * - bowler: `player`, and `why`: "asked", "sole" (nobody else may bowl) or "change" (in mid-over)
 * - swap: the `player` now on strike
 * - retire: `player`, `dismissal`
 * - earlyRunOut: `player` is null for the non-striker. Only format 1 named one
 * - penalty: `runs`, `team`
 * - revise: `overs`, `target`, and `chase` when it is the chase's alone
 * - award: `team`, `tieBreak`
 * - doubleBall: `on`. It doubles each delivery up to the next legal one. A ball can also be
 *   `doubled` by itself
 * - doubleOver: comes before the first ball of its over
 * - batOn: declines the offer to retire
 * - alone, noFreeHit, end, superOver
 * A ball or retirement that is `joined` is undone together with the entry before it.
 */

/**
 * Action: what `act` is asked to do, `{ type, …fields }`.
 * - An addition to the log (entries.js) has its entry's fields, less those that the position gives.
 * - A correction (corrections.js) rewrites the log. Its `number` counts the match's deliveries, or
 *   its events, from 1. An event is a retirement, a penalty, a timed out or an early run out.
 *   It carries the answers to its questions: `incoming`, `along`, `batters` and `bowlers`.
 * - A detail (details.js) changes what is outside the log, and Undo passes over it.
 * - undo, abandon, reopen, finish and retoss are in act.js.
 */

/**
 * Position: all that a replay of the log gives (replay.js). Callers only read it.
 * - setup, and `sides` as they are now
 * - innings: those that have started, Super Overs included (inningsState.js); `current` is the last
 * - deliveries, events: their Marks, in order
 * - inningsDue: 2, and 2 more for each Super Over
 * - chaseTerms, headStart: a revision and penalty runs that wait for their innings
 * - award: its entry, or null
 *
 * Mark: a ball or event as it counted. `type`, `number`, `index` (in the log), `innings` (from 1),
 * `runs`, `dismissal` and `out`. A ball adds the rest of its outcome, `striker`, `nonStriker`,
 * `bowler`, `over` (from 0), `ballInOver`, `legal`, `freeHit` and `at`; a penalty, `toFielding`.
 *
 * Result: `{ kind, winner, margin }` (result.js).
 */

/**
 * Scoreboard: what the screens draw, for scorer and viewer alike (scoreboard.js).
 * - state, mode, teams, rules, tossWinner, tossChoice, overs, sides, and `players`, id to name
 * - result in words and its `winner`, once completed
 * - playerOfTheMatch: `{ id, name, figures }` once a Detailed match is completed, or null
 * - createdAt, and the names of its `series` and `round`, or null
 * - striker, nonStriker, bowler, freeHit, and double ("ball", "over" or null): for the next ball
 * - target: the 2nd innings', from the break on
 * - coming: `{ number, team, overs, target }` of the innings that is awaited, or null
 * - innings, superOvers: a card for each, with `number`, `team`, `overs` (the limit),
 *   `ballsPerOver`, `target`, `closed`, `runs`, `wickets`, `legalBalls`, `deducted`, `bonus`,
 *   `extras`, `fall`, `batting`, `bowling`, `partnerships` and `overByOver`
 * An over is `{ number, marks, runs, total, wickets }`, the last two being the score after it.
 */
