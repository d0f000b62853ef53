import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, within } from "@testing-library/react-native";
import { Linking } from "react-native";
import { writeMatch } from "../../../core/record/matchText.js";
import { filingIn } from "../../../core/series/filing.js";
import { openApp, pause, tap, type } from "../../../testing/app/screens.js";
import { sentFiles } from "../../../testing/app/sentFiles.js";
import { matchWithPeople } from "../../../testing/digests.js";
import { asStored } from "../../../tools/asStored.js";

const CUP = filingIn({ id: "cup", name: "Diwali Cup" });

/** A1 makes `runs` and is caught by B2 off B1, and Team A wins. */
const won = (runs, A, people, filing = null) => ({
  ...matchWithPeople(`start A1 A2 B1, ${runs}, 0 caught B2, end, start B1 B2 A2, 0, end`, {
    A,
    people,
  }),
  filing,
});

const MATCHES = [
  won(4, "Lions", { A1: "Ravi#1", B1: "Amit", B2: "Dev" }, CUP),
  won(6, "Lions", { A1: "Ravi#2", B1: "Amit" }),
  won(2, "Bears", { A1: "Ravi#3" }),
];

async function openAt(path, matches = MATCHES) {
  for (const match of matches)
    await AsyncStorage.setItem(`match:${match.id}`, writeMatch(asStored(match, { code: null })));
  Linking.getInitialURL.mockResolvedValueOnce(`livecricket://${path}`);
  await openApp();
  await pause();
}

const textsIn = (element) =>
  within(element)
    .getAllByText(/./)
    .map(({ props }) => props.children);
const rows = () => screen.getAllByTestId("player-row");
/** Each row's name and count. */
const list = () =>
  rows()
    .map(textsIn)
    .map(
      ([, ...texts]) =>
        `${texts.find((text) => /^[A-Z]/.test(text))} ${texts.find(Number.isInteger)}`
    );
const figure = (field) => textsIn(screen.getByTestId(`figure-${field}`))[0];
const radio = (name) => screen.getByRole("radio", { name });

test("the list has everyone once, and can be sorted, searched and saved", async () => {
  await openAt("players");
  expect(list()).toEqual(["Ravi 10", "Ravi 2", "Dev 0", "Amit 0"]);
  await tap(radio("Bowling"));
  expect(list()[0]).toBe("Amit 2");
  await tap(radio("Fielding"));
  expect(list()[0]).toBe("Dev 1");
  await tap(radio("Wins"));
  type("Find a player", " ra");
  expect(list()).toEqual(["Ravi 2", "Ravi 1"]);
  await tap("Save as a spreadsheet");
  expect(sentFiles.at(-1)).toMatchObject({ mimeType: "text/csv" });
  expect(sentFiles.at(-1).content).toContain("\r\nRavi,Lions,2,2,");
});

test("with nobody named, the list says how to begin", async () => {
  await openAt("players", []);
  expect(screen.getByText("No players yet")).toBeOnTheScreen();
});

test("a page has totals, each series and each match, which leads to its card and back", async () => {
  await openAt("players");
  await tap(rows()[0]);
  expect(["matches", "runs", "best", "average"].map(figure)).toEqual(["2", "10", "6", "5.00"]);
  await tap("Show only Diwali Cup");
  expect(["matches", "runs"].map(figure)).toEqual(["1", "4"]);
  await tap(screen.getByTestId("player-match"));
  expect(screen.getByText("c Dev b Amit")).toBeOnTheScreen();
  await tap(screen.getByTestId("line-2-B2"));
  expect(figure("catches")).toBe("1");
});

test("likely doubles are joined with one answer, which can be taken back", async () => {
  await openAt("players");
  await tap("Same player twice?", "Yes, join", "Back");
  expect(list()[0]).toBe("Ravi 12");
  await tap("Your changes", "Take back", "No", "Back");
  expect(list().slice(0, 2)).toEqual(["Ravi 10", "Ravi 2"]);
  expect(screen.queryByText("Same player twice?")).toBeNull();
});

test("renaming, splitting and joining change no match", async () => {
  await openAt("players");
  const stored = () => AsyncStorage.multiGet(MATCHES.map(({ id }) => `match:${id}`));
  const before = await stored();
  await tap(rows()[0], "Rename, join or split", "Rename");
  type("Name", "Ravi K");
  await tap("Save");
  await tap("Rename, join or split", "Split");
  await tap(screen.getAllByRole("checkbox")[0], "Next");
  type("Name", "Ravi S");
  await tap("Someone new");
  expect(figure("runs")).toBe("4");
  await tap("Rename, join or split", "Join", "Ravi", "Yes, join", "Back");
  expect(list().slice(0, 2)).toEqual(["Ravi S 6", "Ravi 6"]);
  expect(await stored()).toEqual(before);
});

test("the player of the match costs no tap, and is changed with no Reopen", async () => {
  await openAt(`match/${MATCHES[0].id}`);
  const named = () => textsIn(screen.getByTestId("player-of-the-match")).slice(1, 3);
  expect(named()).toEqual(["Ravi", "4 (2)"]);
  await tap(screen.getByTestId("player-of-the-match"));
  await tap(radio("Dev"));
  expect(named()).toEqual(["Dev", "0* (0), 1 catch"]);
  await tap("Scorecard");
  await tap(screen.getByTestId("line-2-B2"));
  expect(figure("awards")).toBe("1");
});
