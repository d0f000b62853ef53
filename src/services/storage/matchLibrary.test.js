import { disk } from "../../../testing/app/asyncStorage.js";
import { launch, wait } from "../../../testing/app/phone.js";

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
