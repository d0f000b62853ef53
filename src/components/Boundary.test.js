import { screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { begin, openApp, score, tap } from "../../testing/app/screens.js";

test("a screen that throws leads Home, and its match opens again with every ball", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  await openApp();
  await begin();
  await tap("4", "1", "Back");
  useKeepAwake.mockImplementation(() => {
    throw new Error("Broken");
  });
  await tap(screen.getByTestId("match-row"));
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  await tap("Go Home");
  await tap(screen.getByTestId("match-row"));
  useKeepAwake.mockReset();
  await tap("Retry");
  expect(score()).toBe("5/0 0.2");
});
