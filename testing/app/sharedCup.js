// A cup that is shared through the stand-in, and scored on several devices.
import { blankPlan, seriesAmong } from "../../core/series/membership.js";
import { replanAll } from "../../core/series/planning.js";
import { readSeriesView, withSharedMatches } from "../../core/series/sharedView.js";
import { standingsOf } from "../../core/series/standings.js";
import { startOf } from "../../core/series/starting.js";
import { createStandIn } from "../standIn.js";
import { finished, newDevice } from "./devices.js";
import { wait } from "./phone.js";

export const CUP = "cup";
export const A_WINS = ["4", "end", "start", "end"];
export const B_WINS = ["1", "end", "start", "2"];

const FORMAT = { mode: "quick", overs: 5, players: 5, rules: {} };

export const accessOn = (device) => device.plans.sharingOf(CUP).access;

export function scorersLinkOf(organiser) {
  const { code, scorersKey: key } = accessOn(organiser);
  return { code, key };
}

/** The standings that the device's own screens would show. */
export async function standingsOn(device) {
  const { digests } = await finished(device.digests.load());
  const { plans, deleted, states } = device.plans.view.getState();
  const own = seriesAmong(plans, digests, deleted);
  const series = withSharedMatches(own, device.sharedSeries.view.getState(), states).byId.get(CUP);
  return standingsOf(series.plan, series.digests);
}

export function standingsFrom(raw) {
  const { plan, rows } = readSeriesView(raw);
  return standingsOf(
    plan,
    rows.map(({ digest }) => digest)
  );
}

/** "Lions 2, Tigers 0" */
export const pointsIn = ({ tables: [{ rows }] }) =>
  rows.map(({ team, points }) => `${team.name} ${points}`).join(", ");

export const rowOn = (device, id) =>
  device.sharedSeries.view.getState()[CUP].rows.find((row) => row.id === id);

/** Starts the fixture at this index and plays on. Resolves to the match's id. */
export async function startFixture(device, index, ...actions) {
  const standings = await standingsOn(device);
  const id = device.matches.create(startOf(standings, standings.fixtures[index], FORMAT).choices);
  await wait();
  return device.play(id, "start", ...actions);
}

/** A league of four teams, and then a final. */
export function planCup({ plans }) {
  const teams = ["Lions", "Tigers", "Bears", "Wolves"].map((name) => ({ name }));
  const changes = [
    { type: "addTeams", teams },
    { type: "draw", groups: 1, meetings: 1, qualifiers: 2 },
  ];
  plans.change(blankPlan(CUP, "Cup"), (plan) => replanAll(plan, [], changes).plan);
}

/** An organiser with that cup, which `before(organiser)` can play in before it is shared. */
export async function sharedCup({ scorers: count = 2, before = () => {} } = {}) {
  const server = createStandIn();
  const organiser = await newDevice({ server });
  planCup(organiser);
  await finished(before(organiser));
  await finished(organiser.sharedSeries.share(organiser.plans.sharingOf(CUP).plan));
  const { code } = accessOn(organiser);

  async function newScorer(link = scorersLinkOf(organiser)) {
    const device = await newDevice({ server });
    expect(await finished(device.sharedSeries.join(link))).toEqual({ id: CUP, isSaved: true });
    return device;
  }
  const scorers = [];
  while (scorers.length < count) scorers.push(await newScorer());
  const published = async () => standingsFrom((await server.api.read(code)).body);
  return { server, organiser, scorers, code, newScorer, published };
}
