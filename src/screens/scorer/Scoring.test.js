import { act, fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { AccessibilityInfo, BackHandler } from "react-native";
import { breakStorage, healStorage } from "../../../testing/app/phone.js";
import { begin, button, openApp, pause, score, tap, type } from "../../../testing/app/screens.js";

const player = (part) => screen.getByTestId(part);

beforeEach(() => openApp());

test("a Quick match from toss to result, and two taps to take back its last ball", async () => {
  await begin({ overs: 1 });
  await tap("1", "4", "Wide", "+0", "0", "6", "2", "1");
  expect(score()).toBe("15/0 1.0");
  expect(screen.getByText("Target 16")).toBeOnTheScreen();
  await tap("Start 2nd innings", "6", "Wicket", "Bowled");
  expect(screen.getByText("Need 10 off 4")).toBeOnTheScreen();
  await tap("6", "4");
  expect(screen.getByText("Team B won by 2 wickets")).toBeOnTheScreen();
  await tap("Reopen", "Undo");
  expect(score()).toBe("12/1 0.3");
});

test("Quick mode names the side in the field from the first ball", async () => {
  await begin();
  expect(screen.getByTestId("score-panel")).toHaveTextContent(/^Team Av Team B/);
});

test("a run out off a no-ball, then a free hit", async () => {
  await begin({ detailed: true });
  await tap("No-ball", "Wicket", "Run out", "1", "Player 1", "Keeper's end", "Player 3");
  expect(score()).toBe("2/1 0.0");
  expect(player("Bowler")).toHaveTextContent(/0\.0-0-2-0/);
  expect(screen.getByText("FREE HIT")).toBeOnTheScreen();
  await tap("Wicket");
  ["Bowled", "Caught", "LBW", "Stumped", "Hit wicket"].forEach((name) =>
    expect(button(name)).toBeDisabled()
  );
  ["Run out", "Retired"].forEach((name) => expect(button(name)).toBeEnabled());
});

test("the prompts can rename, be put off, and undo", async () => {
  await begin({ detailed: true });
  await tap("0", "0", "0", "0", "0", "Wicket", "Caught", "Close");
  expect(button("4")).toBeDisabled();
  await tap("Choose the new batter");
  await tap(screen.getByTestId("rename-A3"));
  type("Name", "  आशा ");
  await tap("Save", "आशा");
  expect(button("Player 1")).toBeDisabled();
  await tap("Undo");
  expect(score()).toBe("0/0 0.5");
});

test("a batter who is out can be renamed, and the last over stays in reach", async () => {
  await begin({ detailed: true });
  await tap("Wicket", "Bowled", "Player 3", "0", "0", "0", "0", "0", "Player 2", "1");
  await tap("Menu", "Players");
  await tap(screen.getAllByLabelText("Player 1")[0]);
  type("Name", "Asha");
  await tap("Save", "Close", "Ball 1: W");
  expect(screen.getByText("Player 1 to Asha")).toBeOnTheScreen();
});

test("a wrong pick is replaced, and the bowler changed during the over", async () => {
  await begin({ detailed: true });
  await tap("4", player("Striker"), "Wrong player", "Player 4");
  expect(player("Striker")).toHaveTextContent(/Player 4.*4 \(1\)/);
  await tap(player("Bowler"), "Change bowler", "Player 2", "1");
  expect(player("Bowler")).toHaveTextContent(/Player 2.*0\.1-0-1-0/);
});

test("a ball is edited from the Balls tab, with Undo at hand", async () => {
  await begin({ detailed: true });
  await tap("0", "4", "2", "Scorecard");
  await tap(screen.getByRole("tab", { name: "Balls" }), "Ball 1: 0", "Edit", "1");
  expect(screen.getByText(/2 later balls moved to Player 2/)).toBeOnTheScreen();
  await tap("Undo");
  expect(screen.queryByTestId("correction")).toBeNull();
  await tap("Back");
  expect(score()).toBe("6/0 0.3");
});

test("a fielder rides on the prompt, and a late arrival bats from it", async () => {
  await begin({ detailed: true });
  await tap("Wicket", "Caught", "Fielder: Player 3", "Add a player");
  type("Name", "Zoya");
  await tap("Add");
  expect(player("Striker")).toHaveTextContent(/Zoya/);
  await tap("Scorecard");
  expect(screen.getByText("c Player 3 b Player 1")).toBeOnTheScreen();
});

test("a tie goes to a Super Over, and Home then shows its winner", async () => {
  const endInnings = ["Menu", "End Innings", "End Innings"];
  await begin();
  await tap("4", ...endInnings, "Start 2nd innings", "4", ...endInnings);
  await tap("Super Over", "Start Super Over", "1", ...endInnings, "Start the reply", "2", "Back");
  expect(screen.getByTestId("match-row")).toHaveTextContent(/Team A won the Super Over/);
});

test("a revision that decides the match shows the result first", async () => {
  await begin();
  await tap(
    "6",
    "Menu",
    "End Innings",
    "End Innings",
    "Start 2nd innings",
    "4",
    "Menu",
    "Revise overs and target"
  );
  type("Target", "4");
  await tap("Apply");
  expect(screen.getByText("Result: Team B won by 3 wickets")).toBeOnTheScreen();
  await tap("Cancel");
  expect(screen.getByText("Need 3 off 11")).toBeOnTheScreen();
});

test("taps that outrun the screen all count on the pad, and once in a sheet", async () => {
  await begin();
  const [one, two] = [button("1"), button("2")];
  await act(async () => [one, two, one].forEach((key) => fireEvent.press(key)));
  await tap("Wide");
  const choice = button("+4");
  await act(async () => [choice, choice].forEach((key) => fireEvent.press(key)));
  expect(score()).toBe("9/0 0.3");
});

test("each ball is felt and announced, and the screen stays awake", async () => {
  await begin();
  impactAsync.mockClear();
  await tap("4");
  expect(impactAsync.mock.calls).toEqual([["light"]]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Four. 4 for 0 after 0.1 overs"
  );
  expect(useKeepAwake).toHaveBeenCalled();
});

test("Back closes a sheet before it leaves the screen", async () => {
  await begin();
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await tap("Wicket");
  const [, newestListener] = listen.mock.calls.at(-1);
  await act(async () => expect(newestListener()).toBe(true));
  expect(screen.queryByRole("button", { name: "Bowled" })).toBeNull();
  await tap("Back");
  expect(button("New Match")).toBeOnTheScreen();
});

test("a failed save is shown until it is mended", async () => {
  await begin();
  breakStorage("setItem");
  await tap("4");
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  healStorage();
  await pause(5000);
  expect([screen.queryByText(/^Not saved/), score()]).toEqual([null, "4/0 0.1"]);
});
