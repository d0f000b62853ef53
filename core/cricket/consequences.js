// What else a correction moved, in words. Each takes what `act` returned.
import { countText, targetInForce } from "./figures.js";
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
  if (distinct.length > 2) return `${moved} among ${distinct.length} players`;
  return `${moved} ${distinct.length === 1 ? "to" : "between"} ${listText(distinct)}`;
}

function wicketsText(replayed, names) {
  const changed = changedIn(replayed, "out");
  if (changed.length !== 1)
    return changed.length > 0 && `The batter changed in ${changed.length} dismissals`;
  const [[was, now]] = changed;
  return `${names[now.out]} ${now.type === "retire" ? "retired" : "was out"}, not ${names[was.out]}`;
}

export function consequencesText(before, done) {
  const [was, now] = [before, done.match].map(scoreboardOf);
  const { players: names } = now;
  const [first] = now.innings;
  const target = targetInForce(now);
  const fallen = fallenText(done);
  const parts = [
    first && first.team !== was.innings[0].team && `${now.teams[first.team]} batted first`,
    fallen && `${fallen} fell away`,
    movedText(done.replayed, "striker", "later ball", names),
    movedText(done.replayed, "bowler", "ball", names),
    wicketsText(done.replayed, names),
    now.striker && now.striker !== was.striker && `${names[now.striker]} is on strike`,
    target !== null && target !== targetInForce(was) && `The target is ${target}`,
  ];
  return `${parts.filter(Boolean).join(". ") || "Nothing else moved"}.`;
}
