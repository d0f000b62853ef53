import { act, screen, within } from "@testing-library/react-native";
import { Share } from "react-native";
import { scoreLine } from "../../../core/cricket/index.js";
import { digestOf } from "../../../core/digest/digest.js";
import { figuresOf } from "../../../core/people/figures.js";
import { rosterOf } from "../../../core/people/roster.js";
import { openApp, pause, score, tap, type } from "../../../testing/app/screens.js";
import { generatedCup } from "../../../testing/generatedSeries.js";
import { SERIES_CODE, publishCup } from "../../../testing/publishedCup.js";
import { createStandIn } from "../../../testing/standIn.js";

const CUP = generatedCup({
  ...{ teams: ["Ants", "Bats", "Cats", "Dogs"], overs: 2, played: 2, inPlay: 1 },
  draw: { groups: 1, qualifiers: 2 },
});
const IN_PLAY = 2;

const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
const lacks = (text) => expect(screen.queryByText(text)).toBeNull();
const toTab = (name) => tap(screen.getByRole("tab", { name }));
const chaseOf = (match) => scoreLine(digestOf(match).innings[1]);

async function watching() {
  const server = createStandIn();
  const figures = jest.fn(server.api.figures);
  const published = await publishCup(server.api, { plan: CUP.planned, matches: CUP.matches });
  const services = await openApp({ ...server.api, figures });
  await tap("Join by Code");
  type("Match code", SERIES_CODE);
  await tap("Join");
  async function sent(work) {
    await act(async () => void (await work()));
    await pause();
  }
  const publish = (...args) => sent(() => published.publish(...args));
  return { ...published, server, services, figures, publish, sent };
}

test("a series' code shows its matches live, with nothing to change, and stays on Home", async () => {
  const { publish } = await watching();
  sees("Diwali Cup");
  sees(chaseOf(CUP.matches[IN_PLAY]));
  expect(screen.queryByLabelText(/Start match|Edit series|More for/)).toBeNull();
  await publish(IN_PLAY, CUP.playedTo(IN_PLAY));
  lacks("In play");

  jest.spyOn(Share, "share").mockResolvedValue({});
  await tap("Share", "Share link");
  expect(screen.getByLabelText("QR code of the viewers' link")).toBeOnTheScreen();
  expect(Share.share.mock.lastCall[0].message).toContain(`/watch/${SERIES_CODE}`);
  await tap("Close", "Back");
  sees("Series · 3 results");
  await tap(screen.getByTestId("followed-row"));
  sees("Next");
});

test("figures are fetched when they are looked at, and then only for a new result", async () => {
  const { figures, publish } = await watching();
  await toTab("Table");
  expect(figures).not.toHaveBeenCalled();
  await toTab("Players");
  await pause();
  expect(screen.getAllByTestId("player-row").length).toBeGreaterThan(0);
  await publish(IN_PLAY, CUP.matches[IN_PLAY]);
  await tap(screen.getAllByTestId("player-row")[0]);
  expect(screen.getAllByTestId("player-match")).toHaveLength(1);
  expect(figures).toHaveBeenCalledTimes(1);
  await publish(IN_PLAY, CUP.playedTo(IN_PLAY));
  await pause();
  expect(figures).toHaveBeenCalledTimes(2);
});

test("figures that cannot be had are not shown as no players, and come by themselves", async () => {
  const { figures } = await watching();
  figures.mockRejectedValueOnce(new Error("Offline"));
  await toTab("Players");
  await pause();
  sees("Could not get the players");
  await pause(6000);
  await pause();
  expect(screen.getAllByTestId("player-row").length).toBeGreaterThan(0);
});

test("a match opens in Live View, and a name in it leads to that player's figures", async () => {
  await watching();
  await tap(screen.getAllByTestId("result-row")[0]);
  const digest = digestOf(CUP.matches[IN_PLAY]);
  expect(score()).toBe(chaseOf(CUP.matches[IN_PLAY]).replace(/[()]/g, ""));
  await tap(screen.getByTestId("line-1-A1"));
  await pause();
  const ended = CUP.matches.slice(0, IN_PLAY).map(digestOf);
  const person = rosterOf(ended).byId.get(digest.places.find(({ id }) => id === "A1").person);
  sees(person.name);
  const [only] = screen.getAllByTestId("player-match");
  expect(
    within(only).getByText(RegExp(`^${figuresOf(person.appearances).runs}\\*? \\(`))
  ).toBeTruthy();
  await tap("Back", "Open the series");
  sees("In play");
  await tap("Back");
  expect(screen.getAllByTestId("followed-row")).toHaveLength(1);
});

test("a row that cannot be read is left out, and a plan that cannot be read keeps the last", async () => {
  const { publish, replan, sent } = await watching();
  const change = ({ scorer, ...write }) => ({
    ...write,
    scorer: { ...scorer, member: { ...scorer.member, digest: { innings: 7 } } },
  });
  await publish(IN_PLAY, CUP.matches[IN_PLAY], { change });
  sees("This leaves out 1 match that cannot be read.");
  lacks("In play");
  await sent(() => replan({ ...CUP.planned, teams: "a later shape" }));
  sees(/cannot read the latest score/);
  sees("Next");
});

test("it says when the server is out of reach, and forgets a series that is stopped", async () => {
  const { server, stop, sent } = await watching();
  await sent(() => {
    server.faults.offline = true;
    server.dropSockets();
  });
  sees("Reconnecting…");
  sees("In play");
  server.faults.offline = false;
  await pause(6000);
  lacks("Reconnecting…");
  await sent(stop);
  sees("Series no longer available.");
  await tap("Back");
  sees("No longer shared");
  lacks("Diwali Cup");
});
