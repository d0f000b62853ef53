import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { snapshotOf } from "../../../core/live/snapshotOf.js";
import { openApp, pause, score } from "../../../testing/app/screens.js";
import { generatedCup } from "../../../testing/generatedSeries.js";
import { SERIES_CODE, matchCode, publishCup } from "../../../testing/publishedCup.js";
import { createStandIn } from "../../../testing/standIn.js";
import { asStored } from "../../../tools/asStored.js";
import { playScript } from "../../../tools/script.js";

jest.mock("../../config/serverUrl.js", () => ({ SERVER_URL: "https://cricket.example.com" }));

const MINUTE_MS = 60_000;
const TOKEN = "t".repeat(32);
const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function openAt(api, path) {
  Linking.getInitialURL.mockResolvedValueOnce(`https://cricket.example.com/watch/${path}`);
  await openApp(api);
  await pause();
}

function scorerOn({ api }) {
  let seq = 0;
  return async function publish(code, script, nextCode) {
    const { match } = playScript({ overs: 1, players: 3 }, script ? script.split(", ") : []);
    const snapshot = snapshotOf(asStored(match, { code, nextCode, seq: ++seq }));
    await act(() => api.create(snapshot, TOKEN));
    await pause();
    await pause();
  };
}

describe.each(["scoreboard", "overlay"])("the %s", (view) => {
  test("waits for its code, and stays put when two matches lead to each other", async () => {
    const server = createStandIn();
    const publish = scorerOn(server);
    await openAt(server.api, `FRST22/${view}`);
    sees("Not live · Waiting for this code");
    await publish("FRST22", "start A1 A2 B1, 4", "NEXT22");
    expect(score()).toBe("4/0 0.1");
    await publish("NEXT22", "start A1 A2 B1, nb", "FRST22");
    expect(score()).toBe("1/0 0.0");
    sees("Free hit");
    await pause(6 * MINUTE_MS);
    sees(/^Not live · [56] min ago/);
  });

  test("draws every stage of a match", async () => {
    const server = createStandIn();
    const publish = scorerOn(server);
    await publish("FRST22", "");
    await openAt(server.api, `FRST22/${view}`);
    sees("At the toss");
    await publish("FRST22", "start A1 A2 B1, 4, end");
    sees(/need 5 runs from 1 over/);
    await publish("FRST22", "start A1 A2 B1, 4, end, start B1 B2 A1, 4, end");
    sees("Match tied");
    await publish("FRST22", "start A1 A2 B1, 4, abandon");
    sees("Match abandoned");
    await act(() => server.api.remove("FRST22", TOKEN));
    await pause();
    sees("Not live · No longer shared");
  });
});

test("five matches in play take turns, and give way to the table when all fall silent", async () => {
  const server = createStandIn();
  const teams = [..."ABCDEFGHIJKL"].map((letter) => `Wing ${letter}`);
  const cup = generatedCup({
    teams,
    overs: 2,
    played: 0,
    inPlay: 5,
    draw: { groups: 1, qualifiers: 0 },
  });
  await publishCup(server.api, { plan: cup.planned, matches: cup.matches });
  await openAt(server.api, `${SERIES_CODE}/scoreboard`);
  expect(screen.getAllByTestId("score")).toHaveLength(3);
  await pause(12_000);
  await pause();
  expect(screen.getAllByTestId("score")).toHaveLength(2);
  await pause(30 * MINUTE_MS);
  expect(screen.queryByTestId("score")).toBeNull();
  sees("Points table");
});

test("a match that is taken out of its series gives way to the series", async () => {
  const server = createStandIn();
  const { planned: plan, matches } = generatedCup({
    ...{ teams: ["Ants", "Bats", "Cats"], overs: 2, played: 0, inPlay: 1 },
    draw: { groups: 1, qualifiers: 0 },
  });
  const { replan } = await publishCup(server.api, { plan, matches });
  await openAt(server.api, `${matchCode(0)}/scoreboard`);
  sees("Live");
  await act(() => replan({ ...plan, takenOut: [matches[0].id] }));
  await pause();
  await pause();
  sees("Points table");
});
