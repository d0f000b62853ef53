import AsyncStorage from "@react-native-async-storage/async-storage";
import { blankMatch } from "../../../core/cricket/index.js";
import { rememberedFrom } from "../../../core/people/index.js";
import { rosterOf } from "../../../core/people/roster.js";
import release1 from "../../../core/record/fixtures/format-1.json";
import { kill, launch, wait } from "../../../testing/app/phone.js";
import { asStored } from "../../../tools/asStored.js";

const imported = asStored(
  blankMatch({ teams: { A: "Reds", B: "Blues" }, overs: 5, playersPerSide: 3 }),
  { id: "imported", code: null }
);

async function teamsOn(phone) {
  await wait();
  const [{ digests }] = await Promise.all([phone.digests.load(), wait()]);
  return rememberedFrom(digests, rosterOf(digests), phone.people.forgotten()).teams;
}
const namesOn = async (phone) => (await teamsOn(phone)).map(({ name }) => name);

test("teams come and go with stored, imported and deleted matches", async () => {
  await AsyncStorage.setItem(`match:${release1.id}`, JSON.stringify(release1));
  await AsyncStorage.setItem("match:damaged", "{");
  const phone = await launch();
  expect(await namesOn(phone)).toEqual(Object.values(release1.setup.teams));
  phone.matches.put(imported.id, () => imported);
  phone.matches.remove(release1.id);
  expect(await namesOn(phone)).toEqual(["Reds", "Blues"]);
});

test("a forgotten team outlasts a restart and a second import", async () => {
  const phone = await launch();
  phone.matches.put(imported.id, () => imported);
  phone.people.forget((await teamsOn(phone))[0]);
  await wait();
  kill();
  const relaunched = await launch();
  relaunched.matches.put(imported.id, () => imported);
  expect(await namesOn(relaunched)).toEqual(["Blues"]);
});

test("an edit outlasts a restart, and so does taking it back", async () => {
  const phone = await launch();
  phone.people.edit({ kind: "join", names: ["Chotu", "Suresh"], ids: ["p", "q"] });
  phone.people.edit({ kind: "rename", names: ["Rvai", "Ravi"], ids: ["r"] });
  phone.people.takeBack(phone.people.edits()[0]);
  await wait();
  kill();
  expect((await launch()).people.edits()).toMatchObject([
    { kind: "join", takenBack: true },
    { kind: "rename", takenBack: false },
  ]);
});
