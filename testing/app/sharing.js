import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStandIn } from "../standIn.js";
import { launch, wait } from "./phone.js";

/** A phone with one shared match, and its server, which starts with these `faults`. */
export async function scoring(faults) {
  const server = createStandIn();
  Object.assign(server.faults, faults);
  const phone = await launch(server.api);
  const id = phone.create();
  phone.publisher.share(id);
  const match = () => phone.viewOf(id).match;
  const channel = () => match().device.channel;
  async function enter(script) {
    phone.enter(id, script);
    await wait();
  }
  await enter("start");
  const published = () => server.snapshotAt(channel().code);
  const status = () => phone.publisher.view.getState()[id]?.state;
  return { server, phone, id, match, channel, enter, published, status };
}

export const outboxKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => /^(unsent|deleted|channels):/.test(key));
