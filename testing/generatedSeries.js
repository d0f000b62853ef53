import { v7 } from "uuid";
import { serialOf, teamOf } from "../core/cricket/index.js";
import { digestOf } from "../core/digest/digest.js";
import { NEW_DEVICE_STATE } from "../core/record/deviceState.js";
import { filingFromFormat2 } from "../core/series/filing.js";
import { firstKept, writeKept } from "../core/series/planCopies.js";
import { nextFixture } from "../core/series/standings.js";
import { filingFor } from "../core/series/starting.js";
import { cupOf } from "./cups.js";
import { generatedMatch } from "./generatedMatch.js";

const HOUR_MS = 3_600_000;
const TEAMS = [
  "Shivaji Park Residency Wing A",
  "Shivaji Park Residency Wing B",
  "Lions",
  "गली टाइगर्स",
];
const NAMES = "Ravi Amit Asha Imran Meera Karthik Zoë Sunil Farah Dev Gurpreet".split(" ");

/** The match at `index`, an hour after the one before. `clubs` are all the teams' names. */
function matchAt(index, { clubs, filing, ...setup }) {
  const createdAt = Date.UTC(2026, 10, 7, 9) + index * HOUR_MS;
  const fields = { id: v7({ msecs: createdAt }), createdAt, updatedAt: createdAt, filing };
  const match = generatedMatch({ seed: index + 1, ...setup, fields });
  const players = Object.keys(match.players).map((id) => {
    const team = clubs.indexOf(setup.teams[teamOf(id)]);
    const name = NAMES[(serialOf(id) - 1 + team * 3) % NAMES.length];
    return [id, { name, person: `${team}/${name}` }];
  });
  return { ...match, device: NEW_DEVICE_STATE, players: Object.fromEntries(players) };
}

/** Finished matches among four teams of named people, oldest first, in a series with no plan. */
export const generatedSeries = ({ count, overs, series = "Diwali Cup", wickets, endsInFinal }) =>
  Array.from({ length: count }, (_, index) => {
    const teams = { A: TEAMS[index % 4], B: TEAMS[(index + 1 + (Math.floor(index / 4) % 3)) % 4] };
    const knockout = endsInFinal && index === count - 1 ? "Final" : null;
    const { filing } = filingFromFormat2({ series, knockout });
    return matchAt(index, { clubs: TEAMS, teams, overs, wickets, filing });
  });

/**
 * A cup of these `teams` with its first `played` fixtures finished, and the next `inPlay` of them
 * half way. Returns its `matches`, its `plan` as an item of storage and as `planned`, and
 * `playedTo(index, until)`, which gives one of the matches as it is once `until(position)`.
 */
export function generatedCup({ name = "Diwali Cup", teams: clubs, draw, played, inPlay, overs }) {
  const cup = cupOf();
  cup.change({ type: "rename", name });
  cup.change({ type: "addTeams", teams: clubs.map((each) => ({ name: each })) });
  cup.change({ type: "draw", meetings: 1, ...draw });
  const setups = [];
  const playedTo = (index, until) => matchAt(index, { ...setups[index], until });
  const isHalfWay = ({ current }) => current?.number === 2 && current.legalBalls > 4;
  const matches = Array.from({ length: played + Number(inPlay ?? 0) }, (_, index) => {
    const standings = cup.standings();
    const fixture = nextFixture(standings);
    const [A, B] = fixture.teams.map((team) => team.name);
    const filing = filingFor(standings, fixture);
    setups.push({ clubs, teams: { A, B }, overs, wickets: [3, 4], filing });
    const match = playedTo(index, index >= played ? isHalfWay : undefined);
    cup.digests.push(digestOf(match));
    return match;
  });
  const plan = { name: `plan:${cup.plan.id}`, value: writeKept(firstKept(cup.plan)) };
  return { matches, plan, planned: cup.plan, playedTo };
}
