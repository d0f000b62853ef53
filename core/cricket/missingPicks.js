// Picks that a correction makes necessary and that only the scorer can give. Each is taken in turn
// from the action's `batters` or `bowlers`. When those run out, the refusal says what to `ask`.
import { availableBatters, battersIn, isPairs, needsBatter, needsBowler } from "./crease.js";
import { whyUnplayable } from "./legality.js";
import { refusal } from "./refusals.js";
import { teamOf } from "./sides.js";
import { admitLatecomers, exchange, nameNow, play } from "./walk.js";

/** Returns the next answer as a `pick` that fits, or what is `refused`. */
function nextPick(walk, type, about) {
  const innings = walk.position.current;
  const list = `${type}s`;
  const player = walk[list].shift();
  if (player === undefined) {
    const present = type === "batter" ? availableBatters(innings) : innings.bowlers;
    const late = [...walk.latecomers.keys()].filter(
      (id) => teamOf(id) === teamOf(innings[list][0])
    );
    const over = innings.over?.number ?? innings.overByOver.length + 1;
    const ask = { list, ids: [...present, ...late], innings: innings.number, over, ...about };
    return { refused: { ...refusal("needs-pick"), ask } };
  }
  const pick = type === "batter" ? { type, player } : { type, player, why: "asked" };
  admitLatecomers(walk, pick);
  const code = whyUnplayable(walk.position, pick);
  return code ? { refused: refusal(code) } : { pick };
}

/** Balls have moved into an over that may have no pair or bowler yet. */
export function pickForOver(walk) {
  const innings = walk.position.current;
  const awaitsPair = () => isPairs(innings) && needsBatter(innings);
  while (!innings.closed && (awaitsPair() || needsBowler(innings))) {
    const { pick, refused } = awaitsPair()
      ? nextPick(walk, "batter", { partner: battersIn(innings)[0] })
      : nextPick(walk, "bowler");
    if (refused) return refused;
    play(walk, pick);
  }
}

/** The batter who came in after a missed wicket was entered as coming in here. Who really did? */
export function pickInstead(walk, { entry }) {
  const innings = walk.position.current;
  const isPick = entry.type === "batter" || entry.type === "timedOut";
  if (!isPick || !walk.missedLeaver || nameNow(walk, entry.player) !== walk.missedLeaver) return;
  if (innings.closed || !needsBatter(innings)) return;
  const { pick, refused } = nextPick(walk, "batter", {
    instead: entry.player,
    after: walk.position.deliveries.at(-1),
  });
  if (refused) return refused;
  exchange(walk, walk.missedLeaver, pick.player);
  if (pick.player === walk.missedLeaver) walk.missedLeaver = null;
}
