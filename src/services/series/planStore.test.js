import { readFileSync } from "node:fs";
import { filingIn } from "../../../core/series/filing.js";
import { blankPlan, seriesAmong } from "../../../core/series/membership.js";
import { replan } from "../../../core/series/planning.js";
import { finished, newDevice } from "../../../testing/app/devices.js";
import { wait } from "../../../testing/app/phone.js";

const CUP = blankPlan("cup", "Cup");

const stateOf = (device) => device.plans.view.getState();
const teamsOn = (device) =>
  stateOf(device).plans.map(({ teams }) => teams.map(({ name }) => name).join());
const rivalsOn = (device) => stateOf(device).states.get("cup").rivals;
const newsOn = (device) =>
  device.backup.view.getState().report.adopted.plans.map(({ verdict }) => verdict);

async function change(device, made) {
  device.plans.change(CUP, (plan) => replan(plan, [], made).plan);
  await wait();
}
const addTeam = (device, name) => change(device, { type: "addTeams", teams: [{ name }] });

/** As Home does. Resolves to the series. */
async function settle(device) {
  const listed = async () => {
    const { digests } = await finished(device.digests.load());
    return seriesAmong(stateOf(device).plans, digests, stateOf(device).deleted).list;
  };
  device.seriesMatches.settle(await listed());
  await wait(500);
  return listed();
}

async function twoDevices() {
  const [one, other] = [await newDevice(), await newDevice()];
  await addTeam(one, "Ants");
  const first = await one.save();
  await other.open(first);
  return { one, other, first };
}

test("a plan travels before its first match, and an older file never rolls it back", async () => {
  const { one, other, first } = await twoDevices();
  expect([teamsOn(other), newsOn(other)]).toEqual([["Ants"], ["new"]]);
  await addTeam(other, "Bats");
  await other.open(first);
  expect([teamsOn(other), rivalsOn(other), newsOn(other)]).toEqual([["Ants,Bats"], [], []]);
  await one.open(await other.save());
  expect(newsOn(one)).toEqual(["newer"]);
  expect(teamsOn(await one.restarted())).toEqual(["Ants,Bats"]);
});

test("a plan changed in two places is kept twice until one is chosen, for good", async () => {
  const { one, other } = await twoDevices();
  await addTeam(one, "Bats");
  await addTeam(other, "Cats");
  await addTeam(other, "Dogs");
  const [own, theirs] = [await one.save(), await other.save()];
  await one.open(theirs);
  await one.open(theirs);
  expect([teamsOn(one), rivalsOn(one).length, newsOn(one)]).toEqual([["Ants,Bats"], 1, ["rival"]]);

  const spare = await newDevice();
  await spare.open(await one.save());
  expect([teamsOn(spare), rivalsOn(spare).length]).toEqual([["Ants,Bats"], 1]);

  await finished(one.plans.choose("cup", rivalsOn(one)[0]));
  await one.open(own);
  await one.open(theirs);
  expect([teamsOn(one), rivalsOn(one)]).toEqual([["Ants,Cats,Dogs"], []]);
  await spare.open(await one.save());
  expect([teamsOn(spare), rivalsOn(spare)]).toEqual([["Ants,Cats,Dogs"], []]);
});

test("a deleted series comes back only when asked, and deletes nothing elsewhere", async () => {
  const { one, other, first } = await twoDevices();
  await finished(one.plans.choose("cup", null));
  await other.open(await one.save());
  expect(teamsOn(other)).toEqual(["Ants"]);
  await one.open(first);
  expect([teamsOn(one), newsOn(one)]).toEqual([[], ["deleted"]]);
  await finished(one.plans.choose("cup", rivalsOn(one)[0]));
  expect(teamsOn(await one.restarted())).toEqual(["Ants"]);
});

test("a match that found its series by name stays in it through a rename", async () => {
  const { one } = await twoDevices();
  const helper = await newDevice();
  const id = await helper.begin({
    type: "series",
    filing: filingIn({ id: "theirs", name: "CUP" }),
  });
  await settle(helper);
  await one.open(await helper.save());
  await settle(one);
  await change(one, { type: "rename", name: "Shield" });
  const [series, ...others] = await settle(one);
  expect([others, series.digests.length]).toEqual([[], 1]);
  expect((await one.match(id)).filing).toMatchObject({ series: "cup", name: "Shield" });
});

test("two phones that open a series of release 2.0.0 arrive at one plan", async () => {
  const old = readFileSync("core/record/fixtures/backup-1.json", "utf8");
  const [one, other] = [await newDevice(), await newDevice()];
  for (const device of [one, other]) {
    await device.open(old);
    await settle(device);
  }
  const [plan] = stateOf(one).plans;
  expect(plan).toMatchObject({ name: "Diwali Cup", tieBreak: "wins" });
  expect(stateOf(other).plans).toEqual([plan]);
  other.plans.change(
    plan,
    (latest) => replan(latest, [], { type: "rename", name: "Holi Cup" }).plan
  );
  await one.open(await other.save());
  expect((await settle(one)).map((series) => series.plan.name)).toEqual(["Holi Cup"]);
});

test("a change that cannot be saved is shown, kept and saved later", async () => {
  const { one } = await twoDevices();
  one.disk.writes = 0;
  await addTeam(one, "Bats");
  expect([teamsOn(one), stateOf(one).states.get("cup").unsaved]).toEqual([["Ants,Bats"], true]);
  one.disk.writes = Infinity;
  await wait(5000);
  expect(teamsOn(await one.restarted())).toEqual(["Ants,Bats"]);
});

test.each([
  ["damaged", "{", ["Ants"]],
  ["newer", '{"format":2}', []],
])(
  "a %s plan is left as it is, and only a damaged one gives way to a backup",
  async (problem, text, after) => {
    const { one, first } = await twoDevices();
    await one.begin({ type: "series", filing: filingIn(CUP) });
    const device = await one.restarted(new Map([...one.disk.texts, ["plan:cup", text]]));
    await settle(device);
    expect([stateOf(device).states.get("cup").problem, device.disk.texts.get("plan:cup")]).toEqual([
      problem,
      text,
    ]);
    await device.open(first);
    expect(teamsOn(device)).toEqual(after);
  }
);
