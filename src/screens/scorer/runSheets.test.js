import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { writeMatch } from "../../../core/record/matchText.js";
import { buttonNames, openApp, score, tap } from "../../../testing/app/screens.js";
import { neverShared, playedMatch } from "../../../testing/cardMatches.js";

async function scoring(rules = {}) {
  const match = neverShared(playedMatch("start, 0", { mode: "quick", ...rules }));
  await AsyncStorage.setItem(`match:${match.id}`, writeMatch(match));
  Linking.getInitialURL.mockResolvedValueOnce(`livecricket://match/${match.id}`);
  await openApp();
}

const answers = () => buttonNames().filter((name) => !["Close", "Back"].includes(name));

test.each([
  ["the defaults", {}],
  ["declared runs", { declaredRuns: true }],
])("with %s, no sheet of runs shows more than 11 keys at first", async (_name, rules) => {
  await scoring(rules);
  const ways = [
    ["Wide"],
    ["No-ball"],
    ["No-ball", "Bye"],
    ["Bye"],
    ["More"],
    ["Wicket", "Run out"],
  ];
  for (const way of ways) {
    await tap(...way);
    expect([way, answers().slice(11)]).toEqual([way, []]);
    await tap("Close");
  }
});

test.each([
  [{}, "More, Bye, Leg-bye, Wicket, +3, +4, +6, +1, +2, +0"],
  [{ declaredRuns: true, byes: false }, "More, Wicket, +3, +4, +6, +1, +2, 1D, 2D, +0"],
])("under %j, a no-ball offers %s", async (rules, keys) => {
  await scoring(rules);
  await tap("No-ball");
  expect(screen.getByText("Any runs from the bat?")).toBeOnTheScreen();
  expect(answers().join(", ")).toBe(keys);
});

test.each([
  [["No-ball", "More", "+5"], "6/0 0.1", "Nb +5"],
  [["No-ball", "More", "2D"], "3/0 0.1", "Nb +2D"],
  [["Wide", "More", "+6"], "7/0 0.1", "Wd +6"],
  [["More", "Other", "9"], "9/0 0.2", "9"],
  [["Wicket", "Run out", "More", "5"], "5/1 0.2", "W 5"],
])("the rare %j is still there", async (way, total, mark) => {
  await scoring();
  await tap(...way);
  expect(score()).toBe(total);
  expect(screen.getByLabelText(`Ball 2: ${mark}`)).toBeOnTheScreen();
});
