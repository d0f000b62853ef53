import { act, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { joining } from "../../../core/people/edits.js";
import { filingIn } from "../../../core/series/filing.js";
import { finished, newDevice } from "../../../testing/app/devices.js";
import { openApp, pause, score, tap, type } from "../../../testing/app/screens.js";
import {
  A_WINS,
  CUP,
  accessOn,
  planCup,
  pointsIn,
  rowOn,
  scorersLinkOf,
  sharedCup,
  standingsFrom,
  startFixture,
} from "../../../testing/app/sharedCup.js";
import { createStandIn } from "../../../testing/standIn.js";

const CHECK_MS = 15_000;
const END = ["Menu", "End Innings", "End Innings"];

const sees = (text) => expect(screen.getAllByText(text).length).toBeGreaterThan(0);
const lacks = (label) => expect(screen.queryByLabelText(label)).toBeNull();
const tab = (name) => screen.getByRole("tab", { name });
const confirm = (name) => tap(screen.getAllByLabelText(name).at(-1));

/** Lets another device work while the app is on screen. */
async function meanwhile(work) {
  let result;
  await act(async () => void (result = await finished(work())));
  await pause();
  return result;
}

async function openLink(server, link) {
  const app = await openApp(server.api);
  await tap("Join by Code");
  type(/ode$/, server.api.scorerLinkTo(link));
  await tap("Join");
  return app;
}

/** The app on screen has joined the cup in this role. */
async function joined(role, options) {
  const cup = await sharedCup({ scorers: 1, ...options });
  const { code, key } = accessOn(cup.organiser);
  const isScorer = role === "scorer";
  const app = await openLink(cup.server, isScorer ? scorersLinkOf(cup.organiser) : { code, key });
  sees(/400 days/);
  await tap(isScorer ? "Join as a scorer" : "Join as the organiser");
  if (!isScorer) cup.organiser.quit();
  return { ...cup, app, other: cup.scorers[0] };
}

/** A finished Detailed match of the cup, in which this person makes 4. */
async function playedBy(device, name) {
  const lineups = { A: [{ name, person: name }, {}], B: [{}, {}] };
  const teams = { A: "Lions", B: "Tigers" };
  const filing = filingIn({ id: CUP, name: "Cup" });
  const id = device.matches.create({ mode: "detailed", overs: 1, teams, lineups, filing });
  return device.play(id, "start A1 A2 B1", "4", "end", "start B1 B2 A1", "end");
}
const RAVI_IS_RAVINDER = joining(["Ravi", "Ravinder"].map((name) => ({ name, ids: [name] })));
const playerRows = () => screen.getAllByTestId("player-row");

test("a series is shared only after its warning, and stopped only once it is collected", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const server = createStandIn();
  const app = await openApp(server.api);
  await meanwhile(() => planCup(app));
  await tap(screen.getByTestId("series-row"), "Share", "Live link");
  sees(/^All its matches and names go online/);
  expect(server.calls).toEqual([]);
  await tap("Share the series");
  sees("The series is live");
  sees(/^Keep it now/);
  await tap("Share code", "Scorers' link", "Send link", "Close");
  await tap("Organiser's link", "Send to myself", "Close");
  expect(screen.queryByText(/^Keep it now/)).toBeNull();
  const { code, key, scorersKey } = accessOn(app);
  expect(share.mock.calls.map(([{ message }]) => message.split("example.com")[1])).toEqual([
    `/watch/${code}`,
    `/score/${code}#${scorersKey}`,
    `/score/${code}#${key}`,
  ]);

  await meanwhile(async () => {
    const scorer = await newDevice({ server });
    await finished(scorer.sharedSeries.join(scorersLinkOf(app)));
    await startFixture(scorer, 0, "6");
  });
  await tap("Stop sharing");
  await confirm("Stop sharing");
  await pause();
  sees(/The server has deleted the series/);
  expect(server.allText()).not.toMatch(/Lions/);
  await tap("Done");
  sees(/^6\/0/);
});

test("a scorer starts a fixture, cannot change the plan or unfile the match, and leaves", async () => {
  const { published } = await joined("scorer");
  sees("Ready offline");
  lacks("Edit series");
  await tap("Start match", "Start", ...END, "Start 2nd innings", "4");
  expect(pointsIn(await published())).toMatch(/^\w+ 2/);
  await tap("Share");
  ["Stop sharing", "Hand over scoring"].forEach(lacks);
  await tap("Back", "Menu");
  await tap(...(screen.queryByLabelText("Series") ? [] : ["More"]), "Series");
  sees("Only the organiser can take a match out of this series.");
  await tap("Close", "Next match");
  lacks("Share this match too");
  await tap("Back", "Share", "Live link", "Leave the series", "Leave");
  expect(screen.getAllByTestId("match-row")).toHaveLength(1);
  expect((await published()).matches).toHaveLength(1);
});

test("a scorer sees another phone's match live, and takes it over", async () => {
  const { other } = await joined("scorer");
  const id = await meanwhile(() => startFixture(other, 0, "6"));
  await meanwhile(() => other.play(id, "1"));
  sees("Another phone is scoring this.");
  await tap("More for Match 1");
  lacks("Take out of the series");
  await tap("Take over", "Take over scoring");
  expect(score()).toBe("7/0 0.2");
});

test("a scorer picks sides from the people of matches that other phones scored", async () => {
  const { other } = await joined("scorer", {
    before({ plans }) {
      const format = { mode: "detailed", overs: 1, players: 2, rules: {} };
      const { plan } = plans.sharingOf(CUP);
      plans.change(plan, (latest) => ({ ...latest, seq: latest.seq + 1, format }));
    },
  });
  await meanwhile(() => playedBy(other, "Ravi"));
  await meanwhile(() => playedBy(other, "Amit"));
  await tap("Start match", "Pick sides");
  expect(screen.getAllByLabelText(/^(Amit|Ravi)$/)).toHaveLength(2);
});

test("a fixture that is set up here and played elsewhere is on Home once", async () => {
  const { other } = await joined("organiser");
  await tap("Start match", "Menu", "Team names");
  type("Team A", "LIONS");
  await tap("Save");
  const id = await meanwhile(() => startFixture(other, 0, ...A_WINS));
  sees("Another phone has already scored this fixture.");
  await tap("Back", "Back");
  await tap(screen.getByTestId("match-row"), "Share");
  sees((await other.match(id)).device.channel.code);
});

test("replacing the scorers' link lists its matches, to put back or take out", async () => {
  const { other, newScorer, published } = await joined("organiser");
  const id = await meanwhile(() => startFixture(other, 0, "4", "6"));
  await meanwhile(async () => {
    const stranger = await newScorer();
    await finished(stranger.sharedSeries.takeOver(CUP, rowOn(stranger, id)));
    await stranger.play(id, "undo", "undo");
    await startFixture(stranger, 1, ...A_WINS);
  });
  await tap("Share", "Live link", "Scorers' link", "Replace this link", "Replace");
  await tap("Bears v Wolves", "Take out of the series", "Take out");
  await tap("Lions v Tigers", "Put this back");
  sees(/^It is put back/);
  expect((await published()).matches.map(({ digest }) => digest.innings[0].runs)).toEqual([10]);
});

test("the organiser awards a final that was abandoned on another phone", async () => {
  const { other, published } = await joined("organiser");
  for (let index = 0; index < 6; index++) {
    await meanwhile(() => startFixture(other, index, ...A_WINS));
  }
  await meanwhile(() => startFixture(other, 6, "1", "abandon"));
  const [team] = (await published()).final.teams;
  await tap(tab("Finals"));
  await tap(
    screen.getAllByLabelText("More for Final").at(-1),
    "Its fixture",
    "Award the match",
    team.name
  );
  await pause(CHECK_MS);
  expect((await published()).champions).toEqual([team]);
});

test("deleting a shared series keeps the matches of other phones, and erases the rest", async () => {
  const { other, server } = await joined("organiser");
  await meanwhile(() => startFixture(other, 0, ...A_WINS));
  await meanwhile(() => startFixture(other, 1, "6"));
  await tap("Edit series", "Delete the series", "Keep its matches");
  sees(/sharing will stop for everyone/);
  await tap("Delete");
  await pause(CHECK_MS);
  expect(screen.getAllByTestId("match-row")).toHaveLength(2);
  expect(server.allText()).not.toMatch(/Lions/);
});

test("only the organiser's joins count for a scorer, who can open any player", async () => {
  const { app, other, organiser, server, code } = await joined("scorer");
  for (const name of ["Ravi", "Ravinder"]) await meanwhile(() => playedBy(other, name));
  await meanwhile(() => app.people.edit(RAVI_IS_RAVINDER));
  await tap(tab("Players"));
  expect(playerRows()).toHaveLength(2);

  const outsiders = joining(["Zoya", "Zoë"].map((name) => ({ name, ids: [name] })));
  await meanwhile(() => [outsiders, RAVI_IS_RAVINDER].forEach(organiser.people.edit));
  expect(standingsFrom((await server.api.read(code)).body).plan.edits).toMatchObject([
    RAVI_IS_RAVINDER,
  ]);
  expect(playerRows()).toHaveLength(1);
  await tap(playerRows()[0]);
  lacks("Rename, join or split");
  await tap(screen.getAllByTestId("player-match")[0]);
  sees("Live View");
});

test("an organiser who is shut out is told, and carries on under a new code", async () => {
  const { app, server, code, newScorer } = await joined("organiser");
  await tap("Start match", "Start", "6", "Back");
  await meanwhile(async () =>
    (await newScorer(accessOn(app))).sharedSeries.replaceOrganisersLink(CUP)
  );
  await pause(CHECK_MS);
  await tap(screen.getByText("See why"), "Get a new code");
  await pause(CHECK_MS);
  sees("The series is live");
  expect(accessOn(app).code).not.toBe(code);
  expect((await server.api.read(accessOn(app).code)).body.rows).toHaveLength(1);
});

test("two versions of the plan stop sharing until one is chosen", async () => {
  const { app, newScorer, published } = await joined("organiser");
  const rename = (device, name) =>
    device.plans.change({ id: CUP }, (plan) => ({ ...plan, seq: plan.seq + 1, name }));
  const second = await meanwhile(() => newScorer(accessOn(app)));
  await meanwhile(() => [rename(second, "Holi Cup"), rename(app, "Eid Cup")]);
  await tap("Share", "Live link", "Choose a plan", "Keep this device's plan");
  sees("The series is live");
  expect((await published()).plan.name).toBe("Eid Cup");
});

test("a row that cannot be read is listed for the organiser to take out", async () => {
  const { other, server, code } = await joined("organiser");
  const id = await meanwhile(() => startFixture(other, 0, "6"));
  other.quit();
  const { history, device } = await other.match(id);
  const { code: own, publishToken } = device.channel;
  const member = {
    ...accessOn(other),
    series: code,
    digest: { teams: 7 },
    ended: false,
    hasBall: true,
    isSpare: false,
  };
  const body = { ...server.snapshotAt(own), seq: device.seq + 1, scorer: { history, member } };
  await meanwhile(() => server.api.update(own, body, publishToken));
  await tap("Share", "Live link");
  sees("1 match cannot be read.");
  await tap(
    "Check the matches",
    "A match that cannot be read",
    "Take out of the series",
    "Take out"
  );
  sees("There are no matches to check.");
  expect((await server.api.read(code)).body.rows).toEqual([]);
});
