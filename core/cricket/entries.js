// The entry that each addition makes, with whatever the position adds to it.
import { nonStrikerOf } from "./crease.js";
import { outcomeOf } from "./outcome.js";
import { endedLevel } from "./result.js";
import { otherTeam } from "./sides.js";

const bare = () => ({});
const ofPlayer = ({ player = null }) => ({ player });

const FIELDS = {
  start: ({ striker = null, nonStriker = null, bowler = null }) => ({
    striker,
    nonStriker,
    bowler,
  }),
  ball: (action) => ({ at: action.at ?? 0, ...outcomeOf(action), joined: false }),
  overEnd: () => ({ byHand: true }),
  batter: ofPlayer,
  bowler: ({ player = null }, { current }) => ({
    player,
    why: current?.over?.deliveries > 0 ? "change" : "asked",
  }),
  alone: bare,
  swap: (_action, { current }) => ({ player: current && nonStrikerOf(current) }),
  retire: ({ player = null, dismissal, delivery }) => ({
    player,
    dismissal,
    joined: Boolean(delivery),
  }),
  earlyRunOut: () => ({ player: null }),
  timedOut: ofPlayer,
  noFreeHit: bare,
  doubleBall: ({ on = true }) => ({ on: Boolean(on) }),
  doubleOver: bare,
  batOn: bare,
  penalty: ({ runs, toFielding }, { current }) => ({
    runs,
    team: toFielding ? otherTeam(current?.team) : current?.team,
  }),
  revise: ({ overs = null, target = null }, { current }) => ({
    overs,
    target,
    chase: Boolean(current) && (current.closed || current.number > 1),
  }),
  end: bare,
  addPlayer: ofPlayer,
  dropPlayer: ofPlayer,
  superOver: bare,
  award: ({ team }, position) => ({ team, tieBreak: endedLevel(position) }),
};

export const ENTRY_TYPES = Object.keys(FIELDS);
export const EVENT_TYPES = ["retire", "penalty", "timedOut", "earlyRunOut"];

/** The fields of an entry that can hold a place. */
export const PLACE_FIELDS = ["striker", "nonStriker", "bowler", "player", "out", "fielder"];

/** An over that ended by itself. */
export const OVER_END = { type: "overEnd", byHand: false };

export const entryFor = (action, position) => ({
  type: action.type,
  ...FIELDS[action.type](action, position),
});
