import { act, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { snapshotOf } from "../../../core/live/snapshot.js";
import { begin, button, openApp, pause, score, tap, type } from "../../../testing/app/screens.js";
import { generatedMatch } from "../../../testing/generatedMatch.js";
import { createStandIn } from "../../../testing/standIn.js";
import { asStored } from "../../../tools/asStored.js";
import { playScript } from "../../../tools/script.js";

const TOKEN = "t".repeat(32);
const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function join(code) {
  type("Match code", code);
  await tap("Join");
}

test("Join names each thing that can go wrong", async () => {
  const server = createStandIn();
  await openApp(server.api);
  await tap("Join by Code");
  await join("ABC");
  sees("A code is six characters from A–Z and 2–9.");
  await join("ABCDEF");
  sees("No live match with this code.");
  server.faults.offline = true;
  await join("ABCDEF");
  sees(/Check your connection and try again/);
});

test("Live View follows a match through a drop, its finish and its deletion", async () => {
  const server = createStandIn();
  const finished = snapshotOf(generatedMatch({ overs: 2 }));
  const { match } = playScript({ overs: 2, players: 5 }, ["start A1 A2 B1", "4"]);
  await server.api.create(snapshotOf(asStored(match, { updatedAt: Date.now() - 180_000 })), TOKEN);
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

test("Share gives the code and its link, and says when the code changes", async () => {
  const server = createStandIn();
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await openApp(server.api);
  await begin();
  await tap("Share", "Share code");
  const [code] = server.records.keys();
  sees("Live publishing is active");
  expect(share.mock.calls[0][0].message).toContain(
    `Match code: ${code}\nhttps://example.com/watch/${code}`
  );

  server.faults.refuseWith = 403;
  await pause(15_000);
  sees("Live publishing is pending");
  server.faults.refuseWith = null;
  await tap("Get a new code");
  sees("Live publishing is active");
  sees(new RegExp(`The code has changed, and ${code}`));
});

test("a build with no server address still scores, and Share says why it is pending", async () => {
  await openApp();
  await begin();
  await tap("6");
  expect(score()).toBe("6/0 0.1");
  await tap("Share");
  sees("Live publishing is pending");
  sees(/has no server address/);
  expect(button("Share code")).toBeDisabled();
});
