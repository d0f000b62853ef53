import AsyncStorage from "@react-native-async-storage/async-storage";
import { blankMatch } from "../../../core/cricket/index.js";
import { rememberedFrom } from "../../../core/people/index.js";
import release1 from "../../../core/record/fixtures/format-1.json";
import { kill, launch, wait } from "../../../testing/app/phone.js";
import { asStored } from "../../../tools/asStored.js";

const imported = asStored(
  blankMatch({ teams: { A: "Reds", B: "Blues" }, overs: 5, playersPerSide: 3 }),
  { id: "imported" }
);

async function teamsOn({ people }) {
  people.load();
  await wait();
  const { teamSheets, forgotten } = people.view.getState();
  return rememberedFrom(Object.values(teamSheets), forgotten).teams;
}
const namesOn = async (phone) => (await teamsOn(phone)).map(({ name }) => name);

test("teams come and go with stored, imported and deleted matches", async () => {
  await AsyncStorage.setItem(`match:${release1.id}`, JSON.stringify(release1));
  await AsyncStorage.setItem("match:damaged", "{");
  const phone = await launch();
  expect(await namesOn(phone)).toEqual(Object.values(release1.setup.teams));
  phone.matches.add(imported);
  phone.matches.remove(release1.id);
  expect(await namesOn(phone)).toEqual(["Reds", "Blues"]);
});

test("a forgotten team outlasts a restart and a second import", async () => {
  const phone = await launch();
  phone.matches.add(imported);
  phone.people.forget((await teamsOn(phone))[0]);
  await wait();
  kill();
  const relaunched = await launch();
  relaunched.matches.add(imported);
  expect(await namesOn(relaunched)).toEqual(["Blues"]);
});
