import AsyncStorage from "@react-native-async-storage/async-storage";
import { disk } from "../../../testing/app/asyncStorage.js";
import { kill, launch, wait } from "../../../testing/app/phone.js";
import { generatedMatch } from "../../../testing/generatedMatch.js";

const FROM_A_FILE = generatedMatch({ overs: 2 });

test("an added match is saved unshared, and never in place of another", async () => {
  const { matches } = await launch();
  const ids = [await matches.add(FROM_A_FILE), await matches.add(FROM_A_FILE)];
  expect(ids.map((id) => id === FROM_A_FILE.id)).toEqual([true, false]);
  kill();
  const phone = await launch();
  for (const id of ids) {
    const { match } = await phone.open(id);
    expect(match).toMatchObject({
      id,
      entries: FROM_A_FILE.entries,
      code: null,
      publishToken: null,
    });
    expect(match.publisherId).not.toBe(FROM_A_FILE.publisherId);
  }
});

test("a match that cannot be added leaves no trace", async () => {
  const { matches } = await launch();
  disk.room = 0;
  await expect(matches.add(FROM_A_FILE)).rejects.toThrow("full");
  await matches.refresh();
  expect(matches.view.getState().ids).toEqual([]);
  expect(await matches.read(FROM_A_FILE.id)).toEqual({ problem: "missing" });
});

test("every match can be read in turn, unsaved and damaged ones too", async () => {
  await AsyncStorage.setItem("match:0", "{");
  const phone = await launch();
  await phone.matches.add(FROM_A_FILE);
  disk.room = 0;
  const unsaved = phone.create();
  const seen = [];
  await phone.matches.readEach(({ match, problem }, index, count) =>
    seen.push([match?.id ?? problem, index, count])
  );
  expect(seen).toEqual([
    [unsaved, 0, 3],
    [FROM_A_FILE.id, 1, 3],
    ["damaged", 2, 3],
  ]);
});

test("a listener hears of a match once it is saved, and when it is deleted", async () => {
  const phone = await launch();
  const heard = [];
  phone.matches.onSaved(({ id, match }) => heard.push([id, match && match.entries.length]));
  disk.room = 0;
  const id = phone.create();
  phone.enter(id, "start, 4");
  await wait();
  expect(heard).toEqual([]);
  disk.room = Infinity;
  await wait(5000);
  await phone.matches.remove(id);
  expect(heard).toEqual([
    [id, 2],
    [id, null],
  ]);
});
