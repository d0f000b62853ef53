// A series' fixtures and matches as the lines of a list, for a screen, an image or a chat.
import { TEAMS } from "../cricket/sides.js";
import { resultText, scoresOf } from "../cricket/wording.js";
import { hasEnded } from "../digest/digest.js";
import { groupName } from "./filing.js";
import { hasStarted, isInTable } from "./fixtures.js";
import { nextFixture } from "./standings.js";

const AMISS = {
  noFixture: "No points: it is not a fixture.",
  passedOver: "Not counted: this fixture has another match.",
};

const headed = (name, fixture) => ({
  title: fixture?.group ? `${name} · ${groupName(fixture.group)}` : name,
  note: fixture?.note ?? null,
  fixture,
});

export function outcomeText({ result, state, teams, innings: [, chase] }) {
  if (result) return resultText(result, teams);
  if (state === "abandoned") return "Match abandoned";
  if (state === "setup") return "Not started";
  if (state === "break") return "Innings break";
  return chase && !chase.closed ? `Target ${chase.target}` : null;
}

function remarkOn({ fixture, amiss }, { final }) {
  if (amiss) return AMISS[amiss];
  const isStuck = fixture?.state === "over" && !fixture.winner && fixture.stage !== null;
  return isStuck && fixture !== final ? "Nobody goes through until it is awarded." : null;
}

export function matchEntry(match, standings) {
  const { digest, teams, fixture, name } = match;
  return {
    key: digest.id,
    ...headed(name, fixture),
    match,
    state: hasEnded(digest) ? "over" : hasStarted(match) ? "playing" : "ready",
    lines: scoresOf(digest).map(({ team: side, score }) => ({
      team: teams[side],
      text: teams[side].name,
      score,
      hasLost: TEAMS.includes(digest.result?.winner) && digest.result.winner !== side,
    })),
    outcome: outcomeText(digest),
    remark: remarkOn(match, standings),
  };
}

const fixtureEntry = (fixture) => ({
  key: `fixture ${fixture.id}`,
  ...headed(fixture.name, fixture),
  match: null,
  state: fixture.state,
  lines: fixture.teams.map((team, side) => ({ team, text: team?.name ?? fixture.places[side] })),
  outcome: null,
  remark: null,
});

const isToCome = ({ state }) => state === "ready" || state === "waiting";

/** Sections with no entries are left out. */
const sections = (titled) =>
  titled
    .filter(([, entries]) => entries.length > 0)
    .map(([title, entries]) => ({ title, entries }));

/**
 * Sections of `{ title, entries }`: what is in play, next and to come, then the results, the latest
 * first. An entry is `{ key, title, note, state, lines, outcome, remark, match, fixture }`, and a
 * line `{ team, text, score, hasLost }`.
 */
export function scheduleOf(standings) {
  const next = nextFixture(standings);
  const matches = standings.matches
    // One that is only set up is shown as its fixture.
    .filter((match) => hasStarted(match) || !match.fixture || !isToCome(match.fixture))
    .map((match) => matchEntry(match, standings));
  const later = standings.fixtures.filter((fixture) => isToCome(fixture) && fixture !== next);
  return sections([
    ["In play", matches.filter(({ state }) => state !== "over")],
    ["Next", next ? [{ ...fixtureEntry(next), isNext: true }] : []],
    ["To come", later.map(fixtureEntry)],
    ["Results", matches.filter(({ state }) => state === "over").reverse()],
  ]);
}

/** The same for the knockouts and other labelled matches, round by round. */
export function knockoutsOf(standings) {
  const { fixtures, matches, final } = standings;
  function entryOf(fixture) {
    const isShown = ({ fixture: own, digest }) =>
      own === fixture &&
      (fixture.state === "over"
        ? digest.id === fixture.counted.digest.id
        : digest.state !== "setup" && !hasEnded(digest));
    const match = matches.find(isShown);
    return match ? matchEntry(match, standings) : fixtureEntry(fixture);
  }
  const unplanned = matches.filter(({ fixture, digest }) => !fixture && digest.filing.label);
  const planned = fixtures.filter((fixture) => !isInTable(fixture));
  const rounds = new Map();
  const add = (round, entry) => rounds.set(round, [...(rounds.get(round) ?? []), entry]);
  unplanned.forEach((match) => add(match.name, matchEntry(match, standings)));
  planned.forEach((each) => add(each === final ? each.label : each.stage, entryOf(each)));
  return sections([...rounds]);
}
