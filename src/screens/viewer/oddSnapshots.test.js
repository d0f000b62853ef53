import { act, screen } from "@testing-library/react-native";
import { snapshotOf } from "../../../core/live/snapshotOf.js";
import { openApp, tap, type } from "../../../testing/app/screens.js";
import { generatedMatch } from "../../../testing/generatedMatch.js";
import { createStandIn } from "../../../testing/standIn.js";
import { WicketDot } from "../../features/scorecard/charts/Chart.js";

const TOKEN = "t".repeat(32);
const snapshot = { ...snapshotOf(generatedMatch({ overs: 2 })), state: "live", result: null };

async function watch(innings) {
  const server = createStandIn();
  await act(() => server.api.create({ ...snapshot, innings }, TOKEN));
  await openApp(server.api);
  await tap("Join by Code");
  type("Match code", snapshot.code);
  await tap("Join");
}

test("an over with a score of a million draws no more than fits its chart", async () => {
  const feedDetail = [[1e6, 1e6, 1e6, ""]];
  await watch([{ ...snapshot.innings[0], fall: [], feed: [["4"]], feedDetail }]);
  await tap("Summary");
  expect(screen.UNSAFE_getAllByType(WicketDot)).toHaveLength(11);
});

test.each([0, Number.MAX_SAFE_INTEGER])("every tab shows when every number is %d", async (odd) => {
  const swap = (key, value) => (typeof value === "number" && key !== "ballsPerOver" ? odd : value);
  const text = JSON.stringify(snapshot.innings, swap).replace(/ B\d+ /g, " __proto__ ");
  await watch(JSON.parse(text));
  for (const name of ["Bowling", "Summary", "Balls", "Batting"]) {
    await tap(name);
    expect(screen.getByRole("tab", { name, selected: true })).toBeOnTheScreen();
  }
});
