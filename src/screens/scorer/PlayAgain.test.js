import { screen } from "@testing-library/react-native";
import { begin, button, openApp, score, tap } from "../../../testing/app/screens.js";

let matches;
const ids = () => matches.view.getState().ids;
const matchAt = (index) => matches.open(ids()[index]).view.getState().match;

beforeEach(async () => {
  ({ matches } = await openApp());
  await begin({ overs: 3, detailed: true });
  await tap("4", "Menu", "Abandon", "Abandon");
});

test("Play again reaches the first ball of the same match in two taps", async () => {
  await tap("Play again", "Start");
  expect(score()).toBe("0/0 0.0");
  expect(matchAt(0).setup).toEqual(matchAt(1).setup);
  await tap("Back");
  expect(button("New Match")).toBeOnTheScreen();
  expect(ids()).toHaveLength(2);
});

test("Play again and Back leaves no empty match", async () => {
  await tap("Play again", "Players", "Continue");
  await tap(screen.getByRole("radio", { name: "Bowl" }), "Match setup", "Done");
  expect(ids()).toHaveLength(2);
  await tap("Back");
  expect(button("New Match")).toBeOnTheScreen();
  expect(ids()).toHaveLength(1);
});

test.each([
  ["whose openers were picked", ["Striker: Player 1", "Player 3"]],
  ["whose code is out", ["Share", "Back"]],
])("Back keeps a match %s", async (_name, taps) => {
  await tap("Play again", ...taps, "Back");
  expect(button("New Match")).toBeOnTheScreen();
  expect(ids()).toHaveLength(2);
});
