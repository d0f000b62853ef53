import { act, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { snapshotOf } from "../../../core/live/snapshotOf.js";
import { setAppState } from "../../../testing/app/appState.js";
import { openApp, pause, score, tap, type } from "../../../testing/app/screens.js";
import { generatedMatch } from "../../../testing/generatedMatch.js";
import { createStandIn } from "../../../testing/standIn.js";
import { asStored } from "../../../tools/asStored.js";
import { playScript } from "../../../tools/script.js";

const TOKEN = "t".repeat(32);
const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

const snapshotAfter = (script, fields) => ({
  ...snapshotOf(
    asStored(
      playScript({ overs: 1, players: 5, teams: { A: "Tigers", B: "Lions" } }, script.split(", "))
        .match
    )
  ),
  ...fields,
});

async function watching(script) {
  const server = createStandIn();
  let seq = 0;
  const publish = (text, fields) =>
    act(() => server.api.create(snapshotAfter(text, { seq: (seq += 1), ...fields }), TOKEN));
  await publish(script);
  await openApp(server.api);
  await tap("Join by Code");
  await join("ABC234");
  return { server, publish };
}

async function join(code) {
  type("Match code", code);
  await tap("Join");
}

test("Join names each thing that can go wrong", async () => {
  const server = createStandIn();
  await openApp(server.api);
  await tap("Join by Code");
  await join("ABC");
  sees("A code is 6 letters or numbers, like KQ7M2X.");
  await join("ABCDEF");
  sees("No live match with this code.");
  server.faults.offline = true;
  await join("ABCDEF");
  sees(/Check your internet/);
});

test("an old answer does not land on a corrected code, and a code can be waited for", async () => {
  const server = createStandIn();
  await openApp(server.api);
  await tap("Join by Code");
  server.faults.delayMs = 3000;
  await join("ABC235");
  type("Match code", "ABC234");
  await pause(3000);
  expect(screen.queryByText("No live match with this code.")).toBeNull();

  server.faults.delayMs = 0;
  await tap("Join", "Wait for this match");
  await act(() => server.api.create(snapshotAfter("start A1 A2 B1, 6"), TOKEN));
  await pause();
  expect(score()).toBe("6/0 0.1");
});

test("Live View tells the last wicket, who is chasing and what they chase", async () => {
  const first = "start A1 A2 B1, 4, 0 bowled, batter A3, end";
  const { publish } = await watching(first);
  sees("Last wicket: A1 for 4 (2), b B1, at 4/1 (0.2)");
  sees("Lions need 5 runs from 1 over");
  await publish(`${first}, start B1 B2 A1, 1`);
  sees("1st innings: Tigers 4/1 (0.2)");
});

test("a result says that its target was revised", async () => {
  await watching("start A1 A2 B1, 6, 6, end, target 4, start B1 B2 A1, 4");
  sees("Lions won by 4 wickets");
  sees("Target revised to 4");
});

test("a score that cannot be read is never shown as live", async () => {
  const { publish } = await watching("start A1 A2 B1, 4");
  sees("Live");
  await publish("start A1 A2 B1, 4, 6", { format: 99 });
  sees(/cannot read the latest score. Update the app/);
  expect([score(), screen.queryByText("Live")]).toEqual(["4/0 0.1", null]);
});

test("the next match is offered, and Home keeps both until they are removed or deleted", async () => {
  const { server, publish } = await watching("start A1 A2 B1, 4");
  await publish("start A1 A2 B1, 2", { code: "NEXT22", teams: { A: "Owls", B: "Bats" } });
  await publish("start A1 A2 B1, 4, end, start B1 B2 A1, 6", { nextCode: "NEXT22" });
  await tap("Watch the next match");
  expect(score()).toBe("2/0 0.1");

  screen.unmount();
  await publish("start A1 A2 B1, 2, 6", { code: "NEXT22", teams: { A: "Owls", B: "Bats" } });
  await openApp(server.api);
  sees("Owls 8/0 (0.2)");
  sees("Lions won by 4 wickets");
  await tap("Remove Owls v Bats");

  screen.unmount();
  await server.api.remove("ABC234", TOKEN);
  await openApp(server.api);
  sees("No longer shared");
  expect(screen.queryByText(/Owls|Lions/)).toBeNull();
});

describe("Watch the next match", () => {
  const FINISHED = "start A1 A2 B1, 4, end, start B1 B2 A1, 6";

  test("keeps the result on screen until there is a match to go to", async () => {
    const { server, publish } = await watching("start A1 A2 B1, 4");
    await publish(FINISHED, { nextCode: "NEXT22" });
    await tap("Watch the next match");
    sees(/^The next match is not online/);

    await publish("start A1 A2 B1, 2", { code: "NEXT22" });
    await server.api.remove("NEXT22", TOKEN);
    await tap("Watch the next match");
    sees(/Ask the scorer for a new code/);
    sees("Lions won by 4 wickets");

    await publish("start A1 A2 B1, 3", { code: "AGAYN3" });
    await publish(FINISHED, { nextCode: "AGAYN3" });
    expect(screen.queryByText(/Ask the scorer/)).toBeNull();
    await tap("Watch the next match");
    expect(score()).toBe("3/0 0.1");
  });

  test("leads on to Join from a code that is dead, or dies later", async () => {
    const { server, publish } = await watching("start A1 A2 B1, 4");
    await publish(FINISHED, { nextCode: "NEXT22" });
    await publish("start A1 A2 B1, 2", { code: "QTHER2" });
    await tap("Watch the next match", "Join by Code");
    await join("Match code QTHER2");
    expect(score()).toBe("2/0 0.1");
    await act(() => server.api.remove("QTHER2", TOKEN));
    await tap("Join by Code");
    await join("ABC234");
    sees("Lions won by 4 wickets");
  });
});

describe("Home's Following", () => {
  const DAY_MS = 86_400_000;
  async function awayFor(ms, meanwhile) {
    act(() => setAppState("background"));
    await meanwhile();
    jest.setSystemTime(Date.now() + ms);
    act(() => setAppState("active"));
    await pause();
  }

  test("has the new score when the app comes back, days later too, and while it is open", async () => {
    const { publish } = await watching("start A1 A2 B1, 4");
    await tap("Back");
    await publish("start A1 A2 B1, 4, 1");
    await pause(30_000);
    sees("Tigers 5/0 (0.2)");
    await awayFor(1000, () => publish("start A1 A2 B1, 4, 1, 6"));
    sees("Tigers 11/0 (0.3)");
    await awayFor(3 * DAY_MS, () => publish("start A1 A2 B1, 4, end, start B1 B2 A1, 6"));
    sees("Lions won by 4 wickets");
  });

  test("drops the names of a match that was deleted after the server lost it", async () => {
    const { server } = await watching("start A1 A2 B1, 4");
    await tap("Back");
    server.records.clear();
    await awayFor(1000, () => server.api.remove("ABC234", TOKEN));
    sees("No longer shared");
  });
});

test("Live View follows a match through a drop, its finish and its deletion", async () => {
  const server = createStandIn();
  const finished = snapshotOf(generatedMatch({ overs: 2 }));
  const { match } = playScript({ overs: 2, players: 5 }, ["start A1 A2 B1", "4"]);
  await server.api.create(snapshotOf(asStored(match)), TOKEN, { ageMs: 180_000 });
  await openApp(server.api);
  await tap("Join by Code");
  await join("abc-234");
  expect([score(), screen.getAllByRole("tab").length]).toEqual(["4/0 0.1", 4]);
  expect(screen.queryByRole("button", { name: /^Ball|Undo/ })).toBeNull();
  sees("Updated 3 min ago");

  await act(async () => server.dropSockets());
  sees("Reconnecting…");
  await server.api.update("ABC234", finished, TOKEN);
  await pause(1000);
  expect(screen.queryByText("Reconnecting…")).toBeNull();
  sees("Match finished");
  await act(() => server.api.remove("ABC234", TOKEN));
  sees("Match no longer available.");
});

test("a viewer passes on a live match by its link, and a finished one with its result", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const sent = () => share.mock.lastCall[0].message;
  const ending = "Match code: ABC234\nhttps://example.com/watch/ABC234";
  const { publish } = await watching("start A1 A2 B1, 4");
  await tap("Share", "Share link");
  expect(sent()).toBe(`Follow Tigers v Lions live.\n${ending}`);
  expect(screen.queryByLabelText("Share result")).toBeNull();

  await publish("start A1 A2 B1, 4, end, start B1 B2 A1, 6");
  await tap("As text");
  const result = sent();
  expect(result).toMatch(/^Lions won by 4 wickets\n.*202[67]\n/);
  expect(result).toContain("Tigers 4/0 (0.1)\nLions 6/0 (0.1)\n\nPlayer of the match: B1, 6* (1)");
  await tap("Share link");
  expect(sent()).toBe(`${result}\n\nSee the full scorecard.\n${ending}`);
});
