import AsyncStorage from "@react-native-async-storage/async-storage";
import { scoreboardOf } from "../../core/cricket/index.js";
import { createServices } from "../../src/services/createServices.js";
import { newId } from "../../src/services/randomIds.js";
import { openDeviceStorage } from "../../src/services/storage/deviceStorage.js";
import { readAction } from "../../tools/script.js";
import { resetAppState } from "./appState.js";
import { disk } from "./asyncStorage.js";

const HEALTHY = Object.fromEntries(
  ["getItem", "setItem", "removeItem", "getAllKeys"].map((call) => [
    call,
    AsyncStorage[call].getMockImplementation(),
  ])
);

export const wait = (ms = 50) => jest.advanceTimersByTimeAsync(ms);

export function healStorage() {
  Object.entries(HEALTHY).forEach(([call, works]) => AsyncStorage[call].mockImplementation(works));
}

/** Puts `fault(works, ...args)` in place of one of AsyncStorage's calls. */
export const breakStorage = (
  call,
  fault = () => Promise.reject(new Error("database or disk is full"))
) => AsyncStorage[call].mockImplementation((...args) => fault(HEALTHY[call], ...args));

beforeEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
  healStorage();
  resetAppState();
  disk.wipe();
});

/** Ends every launch at once, as the system does. Only what reached the disk is left. */
export function kill() {
  jest.clearAllTimers();
  resetAppState();
  disk.dropMemory();
}

/** Launches the app's services, with no screens, on whatever AsyncStorage holds. */
export async function launch(api = null, storage = undefined) {
  const services = createServices({ api, storage });
  const quit = services.run();
  await wait();
  const viewOf = (id) => services.matches.open(id).view.getState();
  return {
    ...services,
    quit,
    viewOf,
    boardOf: (id) => scoreboardOf(viewOf(id).match),
    create: (setup) => services.matches.create({ overs: 5, playersPerSide: 5, ...setup }),
    enter: (id, script) =>
      script.split(", ").map((text) => services.matches.open(id).dispatch(readAction(text))),
    async open(id) {
      viewOf(id);
      await wait();
      return viewOf(id);
    },
  };
}

/** Launches the services on a phone with empty storage of its own. */
export function anotherPhone(api) {
  const storage = openDeviceStorage();
  const prefix = `${newId()}/`;
  const calls = ["read", "write", "update", "remove", "namesUnder"].map((name) => [
    name,
    (key, ...rest) => storage[name](prefix + key, ...rest),
  ]);
  const batchCalls = ["readMany", "updateMany"].map((name) => [
    name,
    (keys, ...rest) =>
      storage[name](
        keys.map((key) => prefix + key),
        ...rest
      ),
  ]);
  return launch(api, { ...storage, ...Object.fromEntries([...calls, ...batchCalls]) });
}
