const dismissal = (name, card, traits) => ({
  name,
  card,
  byBall: true,
  wicket: true,
  bowlers: false,
  running: false,
  fielded: false,
  offWide: false,
  offAnyBall: false,
  retirement: false,
  rule: null,
  ...traits,
});

const retirement = (name, wicket) =>
  dismissal(name, () => name.toLowerCase(), { byBall: false, retirement: true, wicket });

function caughtText({ bowler, fielder, ownBowling }) {
  if (ownBowling) return `c & b ${bowler}`;
  return fielder ? `c ${fielder} b ${bowler}` : `caught, b ${bowler}`;
}

/**
 * Every way for a batter to leave, the commonest first.
 * - name, and `card({ bowler, fielder, ownBowling })`, its line on the scorecard
 * - byBall: it is part of a delivery
 * - wicket: it counts as one. Otherwise the batter may return
 * - bowlers: the bowler is credited
 * - running: runs can be completed, and the scorer says who is out and at which end
 * - fielded: it may name a fielder
 * - offWide, offAnyBall: it can fall off a wide; off a no-ball or a free hit too
 * - rule: the house rule that hides it when off
 */
export const DISMISSALS = {
  caught: dismissal("Caught", caughtText, { bowlers: true, fielded: true }),
  bowled: dismissal("Bowled", ({ bowler }) => `b ${bowler}`, { bowlers: true }),
  runout: dismissal("Run out", ({ fielder }) => (fielder ? `run out (${fielder})` : "run out"), {
    running: true,
    fielded: true,
    offAnyBall: true,
  }),
  stumped: dismissal(
    "Stumped",
    ({ bowler, fielder }) => (fielder ? `st ${fielder} b ${bowler}` : `stumped, b ${bowler}`),
    { bowlers: true, fielded: true, offWide: true }
  ),
  lbw: dismissal("LBW", ({ bowler }) => `lbw b ${bowler}`, { bowlers: true, rule: "lbw" }),
  hitwicket: dismissal("Hit wicket", ({ bowler }) => `hit wicket b ${bowler}`, {
    bowlers: true,
    offWide: true,
  }),
  hitout: dismissal("Hit out", ({ bowler }) => `hit out b ${bowler}`, { bowlers: true }),
  obstructing: dismissal("Obstructing", () => "obstructing the field", { running: true }),
  hittwice: dismissal("Hit twice", () => "hit the ball twice"),
  "timed out": dismissal("Timed out", () => "timed out", { byBall: false }),
  "retired hurt": retirement("Retired hurt", false),
  "retired not out": retirement("Retired not out", false),
  "retired out": retirement("Retired out", true),
};

const withTrait = (trait) => Object.keys(DISMISSALS).filter((key) => DISMISSALS[key][trait]);

export const BALL_DISMISSALS = withTrait("byBall");
export const RETIREMENTS = withTrait("retirement");

/** The bowler is at the other end, so cannot be the one who stumps. */
export const isOwnStumping = ({ dismissal: how, fielder, bowler }) =>
  how === "stumped" && fielder !== null && fielder === bowler;

export const ENDS = { "keepers-end": "Keeper's end", "bowlers-end": "Bowler's end" };

/** A fielder who has no place in the side. */
export const SUBSTITUTE = "sub";
