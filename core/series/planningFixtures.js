// Changes to a plan's fixtures. Each takes the standings and the change, as planning.js says.
import { countGraphemes } from "unicode-segmenter/grapheme";
import { readName } from "../cricket/fields.js";
import { limitText } from "../cricket/limits.js";
import { dealtInto, newFixture } from "./draw.js";
import { hasStarted, isInTable, playingIn } from "./fixtures.js";
import { PLAN_LIMITS } from "./plan.js";
import { listing } from "./planningTeams.js";
import { redrawn } from "./redraw.js";
import { needsFixtures } from "./standings.js";

const SAME_TEAM = { error: "Choose two different teams." };

function readNote(text = "") {
  const value = text.replace(/\s+/g, " ").trim();
  return countGraphemes(value) > PLAN_LIMITS.note.max
    ? { error: `The note is too long: ${limitText(PLAN_LIMITS.note)}` }
    : { value: value || null };
}

/** The matches that are in the table with no fixture, as they are until a series has some. */
const unplanned = ({ plan, matches }) =>
  needsFixtures(plan) ? [] : matches.filter(({ digest }) => digest.filing.label === null);

const teamIdsIn = (matches) => matches.flatMap(playingIn).map(({ id }) => id);

/** Gives each match the first fixture of its teams that has no result. */
function joining(matches, fixtures) {
  const open = fixtures.filter(isInTable);
  return matches.filter(hasStarted).flatMap((match) => {
    const pair = teamIdsIn([match]);
    const index = open.findIndex(({ sides }) => sides.every(({ team }) => pair.includes(team)));
    if (index < 0) return [];
    const [fixture] = match.digest.result ? open.splice(index, 1) : [open[index]];
    return [[match.digest.id, fixture.id]];
  });
}

/** `groups`, `meetings` and `qualifiers`. Matches that were already played keep their points. */
function draw(standings, { groups, meetings, qualifiers }) {
  const { plan } = standings;
  const played = unplanned(standings);
  const listed = listing(standings, teamIdsIn(played));
  if (listed.error) return listed;
  if (groups + qualifiers > 0 && listed.teams.length < Math.max(groups, PLAN_LIMITS.teams.min))
    return { error: "Add more teams first." };
  const teams = groups === plan.groups ? listed.teams : dealtInto(listed.teams, groups);
  const done = redrawn(standings, { teams, groups, meetings, qualifiers });
  if (done.error) return done;
  const joined = [...plan.joined, ...joining(played, done.plan.fixtures)];
  return { plan: { ...done.plan, joined } };
}

/** `id` is new, and `label` and `note` can be blank. The final has a label even so. */
function addFixture(standings, { id, sides, label: typed = "", isFinal = false, note: text }) {
  const { plan } = standings;
  const label = typed.trim() ? readName(typed) : { value: isFinal ? "Final" : null };
  const note = readNote(text);
  if (label.error || note.error) return { error: label.error ?? note.error };
  const named = sides.flatMap(({ team }) => team ?? []);
  if (named.length === 2 && named[0] === named[1]) return SAME_TEAM;
  if (label.value === null && named.length < 2)
    return { error: "Choose both teams, or give the match a label." };

  // The first fixture for the table would take the points from every match that has none.
  const played = label.value === null ? unplanned(standings) : [];
  const listed = listing(standings, [...named, ...teamIdsIn(played)]);
  if (listed.error) return listed;
  const kept = played.map((match) =>
    newFixture(
      match.digest.id,
      teamIdsIn([match]).map((team) => ({ team }))
    )
  );
  const fixtures = [...kept, ...plan.fixtures];
  const comesAfter = (other) => !isFinal && (label.value ? other.id === plan.final : other.label);
  const next = fixtures.findIndex(comesAfter);
  const added = newFixture(id, sides, { label: label.value, stage: label.value, note: note.value });
  fixtures.splice(next < 0 ? fixtures.length : next, 0, added);
  const joined = [...plan.joined, ...kept.map((each) => [each.id, each.id])];
  const final = isFinal ? id : plan.final;
  return { plan: { ...plan, teams: listed.teams, fixtures, joined, final } };
}

const removeFixture = ({ plan }, change) => ({
  plan: {
    ...plan,
    fixtures: plan.fixtures.filter(({ id }) => id !== change.fixture),
    final: plan.final === change.fixture ? null : plan.final,
  },
});

/** Its `note`, and the `number` to move it to. */
function fixture({ plan }, change) {
  const note = readNote(change.note);
  if (note.error) return note;
  const old = plan.fixtures.find(({ id }) => id === change.fixture);
  const fixtures = plan.fixtures.filter((each) => each !== old);
  fixtures.splice(change.number - 1, 0, { ...old, note: note.value });
  return { plan: { ...plan, fixtures } };
}

/** Puts a `team` on one `side`, 0 or 1, of a labelled fixture. Null leaves it to the results. */
function place(standings, { fixture: id, side: index, team }) {
  const { sides: own, teams: playing } = standings.fixtures.find((each) => each.id === id);
  // Two seeds change places, and nothing else can.
  if (team === playing[1 - index]?.id && !own.every(({ seed }) => seed)) return SAME_TEAM;
  const listed = listing(standings, [team]);
  if (listed.error) return listed;
  const isTarget = (each, at) => each.id === id && at === index;
  const fixtures = standings.plan.fixtures.map((each) => ({
    ...each,
    sides: each.sides.map((side, at) => {
      const { team: placed, ...source } = side;
      if (isTarget(each, at)) return team ? { ...source, team } : source;
      return own[index].seed && side.seed && placed === team ? source : side;
    }),
  }));
  return { plan: { ...standings.plan, teams: listed.teams, fixtures } };
}

/** Gives a `match` that has no fixture this one. */
const join = ({ plan }, { match, fixture: id }) => ({
  plan: { ...plan, joined: [...plan.joined.filter(([each]) => each !== match), [match, id]] },
});

/** Makes this `match` the one that counts for its fixture. */
function choose({ plan, matches }, { match }) {
  const { games } = matches.find(({ digest }) => digest.id === match).fixture;
  const others = plan.chosen.filter((id) => !games.some(({ digest }) => digest.id === id));
  return { plan: { ...plan, chosen: [...others, match] } };
}

export const FIXTURE_CHANGES = { draw, addFixture, removeFixture, fixture, place, join, choose };
