import { screen } from "@testing-library/react-native";
import { begin, openApp, tap } from "../../../testing/app/screens.js";
import { File } from "../../../testing/app/sentFiles.js";

async function openSettings() {
  await openApp();
  await begin();
  await tap("4", "Back", "Settings");
}

test("a phone's share sheet tells nothing, so a backup is not called saved", async () => {
  await openSettings();
  await tap("Save a backup");
  expect(
    screen.getByText("The backup holds 1 match.\nIt is safe only if you saved or sent the file.")
  ).toBeOnTheScreen();
});

test("a backup that never reached the share sheet reports no matches", async () => {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("No space left on device");
  });
  await openSettings();
  await tap("Save a backup");
  expect(screen.getByText("The backup could not be saved.")).toBeOnTheScreen();
  expect(screen.queryByText(/The backup holds/)).toBeNull();
});

test("a phone keeps its matches, and is never told otherwise", async () => {
  await openSettings();
  expect(screen.queryByText(/may delete/, { includeHiddenElements: true })).toBeNull();
});
