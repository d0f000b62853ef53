// What else a correction moved, in words. Each takes what `act` returned.
import { cardsOf, countText, oversText, targetInForce } from "./figures.js";
import { scoreboardOf } from "./scoreboard.js";
import { teamOf } from "./sides.js";

const listText = (parts) =>
  parts.length > 1 ? `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}` : parts[0];

/** "3 later balls and 1 other entry", or nothing when none falls away. */
export function fallenText({ fallen = [] }) {
  const balls = fallen.filter(({ type }) => type === "ball").length;
  const others = fallen.length - balls;
  const parts = [
    balls > 0 && countText(balls, "later ball"),
    others > 0 && `${others} other ${others === 1 ? "entry" : "entries"}`,
  ];
  return listText(parts.filter(Boolean));
}

const changedIn = (replayed, part) =>
  replayed.filter(
    ([was, now]) =>
      was[part] && now[part] && was[part] !== now[part] && teamOf(was[part]) === teamOf(now[part])
  );

function movedText(replayed, part, noun, names) {
  const takers = changedIn(replayed, part).map(([, now]) => names[now[part]]);
  const distinct = [...new Set(takers)];
  if (takers.length === 0) return null;
  const moved = `${countText(takers.length, noun)} moved`;
  if (distinct.length > 2) return `${moved} to other players`;
  return `${moved} ${distinct.length === 1 ? "to" : "between"} ${listText(distinct)}`;
}

function wicketsText(replayed, names) {
  const changed = changedIn(replayed, "out");
  if (changed.length !== 1)
    return changed.length > 0 && `${changed.length} wickets moved to other batters`;
  const [[was, now]] = changed;
  return `${names[now.out]} ${now.type === "retire" ? "retired" : "was out"}, not ${names[was.out]}`;
}

/** "Now 2.2 overs" when balls moved from one over to another, else an over that is now short or long. */
function oversLine(was, now, replayed) {
  const [, moved] = replayed.find(([one, other]) => one.over !== other.over) ?? [];
  if (moved) {
    const { legalBalls, ballsPerOver } = cardsOf(now)[moved.innings - 1];
    return `Balls moved along: now ${oversText(legalBalls, ballsPerOver)} overs`;
  }
  const odd = cardsOf(now).flatMap(({ overByOver, ballsPerOver }, innings) =>
    overByOver.filter(
      ({ finished, legalBalls }, at) =>
        finished &&
        legalBalls !== ballsPerOver &&
        legalBalls !== cardsOf(was)[innings]?.overByOver[at]?.legalBalls
    )
  );
  return odd.length === 1 && `Over ${odd[0].number} has ${countText(odd[0].legalBalls, "ball")}`;
}

const bonusOf = (board) => cardsOf(board).reduce((sum, { bonus }) => sum + bonus, 0);

function bonusText(was, now) {
  const added = bonusOf(now) - bonusOf(was);
  return (
    added !== 0 &&
    `${countText(Math.abs(added), "double run")} ${added > 0 ? "added" : "taken off"}`
  );
}

export function consequencesText(before, done) {
  const [was, now] = [before, done.match].map(scoreboardOf);
  const { players: names } = now;
  const [first] = now.innings;
  const target = targetInForce(now);
  const fallen = fallenText(done);
  const parts = [
    first && first.team !== was.innings[0].team && `${now.teams[first.team]} batted first`,
    fallen && `${fallen} removed`,
    oversLine(was, now, done.replayed),
    bonusText(was, now),
    movedText(done.replayed, "striker", "later ball", names),
    // That a ball in another over has another bowler goes without saying.
    movedText(
      done.replayed.filter(([one, other]) => one.over === other.over),
      "bowler",
      "ball",
      names
    ),
    wicketsText(done.replayed, names),
    now.striker && now.striker !== was.striker && `${names[now.striker]} is on strike`,
    target !== null && target !== targetInForce(was) && `The target is ${target}`,
  ];
  return `${parts.filter(Boolean).join(". ") || "Nothing else changed"}.`;
}
