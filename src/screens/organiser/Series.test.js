import { fireEvent, screen, within } from "@testing-library/react-native";
import { Share } from "react-native";
import {
  begin,
  button,
  buttonNames,
  openApp,
  pause,
  score,
  tap,
  type,
} from "../../../testing/app/screens.js";

const tab = (name) => screen.getByRole("tab", { name });
const choice = (group, name) => within(button(group)).getByRole("radio", { name });
const sees = (text) => expect(screen.getAllByText(text).length).toBeGreaterThan(0);

const END = ["Menu", "End Innings", "End Innings"];

/** From the first ball: the side that bats second wins. */
const playOut = () => tap(...END, "Start 2nd innings", "4");

async function planCup() {
  const services = await openApp();
  await tap("Series and players", "New series", "Create series");
  sees("Give the series a name.");
  type("Name", "Holi Cup");
  type("Add a team (optional)", "Group A\n1. Ants\n2. Cats\nGroup B\n1. Bats\n2. Dogs");
  await pause();
  await tap("Use 4 teams");
  sees("2 groups, then a final: 3 fixtures");
  type("Overs", "1");
  await tap("Create series");
  return services;
}

test("a cup is planned, played fixture by fixture, and posted", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await planCup();
  sees("Winner of Group A");
  await tap("Start match", "Start");
  expect(score()).toBe("0/0 0.0");
  await playOut();
  sees("Match 2: Bats v Dogs");
  await tap("Next match", "Start");
  await playOut();
  sees("Final: Cats v Dogs");
  await tap("Next match", "Start");
  await playOut();
  await tap("Awards");
  sees("Dogs are the champions");

  await tap(tab("Table"));
  expect(screen.getAllByLabelText("Goes through")).toHaveLength(2);
  await tap("Share", "Share as text");
  expect(share.mock.calls[0][0].message).toMatch(
    /^Holi Cup: table\nDogs are the champions\n\nGroup A\n1\. Cats: 2 pts/
  );
  await tap("Close");
  await tap(tab("Finals"));
  sees("Dogs won by 10 wickets");
  await tap(tab("Players"));
  sees("No players yet");
}, 120_000);

/** From a Result: sets up the final, corrects that result to a tie, and opens the final from Home. */
async function correctBehindTheFinal() {
  await tap("Next match", "Menu", "Team names");
  type("Team A", button("Team A").props.value.toUpperCase());
  await tap("Save", "Back", "Back");
  await tap(screen.getAllByText(/ won by /)[0], "Menu", "Reopen", "Undo", ...END, "Back");
  await tap(screen.getByText("Setup"));
}

test("a knockout that was set up before a correction says who is due in it now", async () => {
  await planCup();
  await tap("Start match", "Start");
  await playOut();
  await tap("Next match", "Start");
  await playOut();
  await correctBehindTheFinal();
  sees("Final is now Cats v Bats. Go back to the series.");
}, 120_000);

test("a knockout whose teams still stand records the corrected seeds", async () => {
  const { matches } = await openApp();
  const create = jest.spyOn(matches, "create");
  await tap("Series and players", "New series");
  type("Name", "Derby");
  type("Add a team (optional)", "1. Ants\n2. Bats\n3. Cats");
  await pause();
  await tap("Use 3 teams");
  await tap(choice("Teams in the knockouts", "2"), "Create series", "Start match", "Start");
  await playOut();
  for (let match = 2; match <= 3; match += 1) {
    await tap("Next match", "Start");
    await playOut();
  }
  await correctBehindTheFinal();
  expect(create.mock.lastCall[0].filing.seeds).toEqual(["cats", "bats"]);
  const { match } = matches.open(create.mock.results.at(-1).value).view.getState();
  expect(match.filing.seeds).toEqual(["bats", "cats"]);
  expect(screen.queryByText(/is now/)).toBeNull();
}, 120_000);

test("where sides change, Next match opens the picking of sides", async () => {
  await openApp();
  await tap("Series and players", "New series");
  type("Name", "Sundays");
  type("Players per side", "2");
  await tap("Sides change every match", "Create series", "Next match");
  screen.getAllByLabelText(/^Player \d$/).forEach((field, at) => {
    fireEvent.changeText(field, ["Ravi", "Amit", "Dev", "Sam"][at]);
    fireEvent(field, "blur");
  });
  await tap("Continue", "Start");
  await playOut();
  await tap("Next match");
  expect(
    buttonNames(within(button("Names")))
      .slice(0, 4)
      .sort()
  ).toEqual(["Amit", "Dev", "Ravi", "Sam"]);
  await tap("Amit", "Sam", "Sam");
  await tap("Continue");
  expect(button("Non-striker: Sam")).toBeTruthy();
}, 120_000);

test("the organiser changes fixtures, teams and points, and deletes the series", async () => {
  const { matches, plans } = await planCup();
  await tap("More for Match 2 · Group B", "Move it, or add a note");
  type("Note, like pitch and time", "Pitch 2, 10:30");
  type("Play it as match number", "1");
  await tap("Save");
  sees("Match 1 · Group B");
  sees("Pitch 2, 10:30");
  await tap("Start match", "Start");
  await playOut();
  await tap("Back", "Edit series", "Dogs", "Rename");
  type("Name", "ants");
  await tap("Save");
  sees("There is already a team called ants.");
  type("Name", "Wolves");
  await tap("Save", "Add or take away points");
  type("Why? The table will show it", "Came late");
  await tap("Save", "Points");
  type("Win", "4");
  await tap("Save", "Add a fixture", "First team: Not known yet", "Ants");
  await tap("Second team: Not known yet", "Loser of Final");
  type("Label (optional)", "Plate");
  await tap("Add fixture", "Groups and knockouts");
  await tap(choice("Teams in the knockouts", "4"), "Save");
  sees("2 groups, then semi-finals and a final");

  await tap("Back");
  await tap(tab("Table"));
  sees("-1 point: Came late");
  const cells = screen.getAllByRole("cell").map(({ props }) => props.children);
  expect(cells.slice(cells.indexOf("Wolves")).slice(0, 5)).toEqual(["Wolves", 1, 1, 0, 3]);
  await tap("Edit series", "Delete the series", "Delete its matches too", "Delete");
  sees("No matches yet — tap New Match.");
  expect([matches.view.getState().ids, plans.view.getState().plans]).toEqual([[], []]);
}, 120_000);

test("on New Match a chosen series and fixture fill in the rest", async () => {
  await planCup();
  await tap("Back", "Back", "New Match", "Holi Cup");
  expect(button("Overs").props.value).toBe("1");
  sees("With no fixture, this match earns no points.");
  await tap("Match 2");
  expect(["Team A", "Team B"].map((label) => button(label).props.value)).toEqual(["Bats", "Dogs"]);
  await tap("Create", "Start");
  await playOut();
  sees("Match 1: Ants v Cats");
}, 120_000);

test("a match joins a new series from its menu, and Play again stays in it", async () => {
  await openApp();
  await begin({ overs: 3 });
  await playOut();
  await tap("Menu", "More", "Series");
  type("Series (optional)", "Sundays");
  await tap("Save", "Play again", "Start", "Back");
  await tap(screen.getByTestId("series-row"));
  sees("In play");
  sees("Match 2");
  await tap("Edit series");
  sees(/^Quick · 3 overs · 4 a side/);
}, 120_000);
