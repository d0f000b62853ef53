import AsyncStorage from "@react-native-async-storage/async-storage";
import pLimit from "p-limit";

// One call at a time, so that a slow write can never land after a later one.
const inTurn = pLimit(1);

export const deviceStorage = {
  read: (key) => inTurn(() => AsyncStorage.getItem(key)),
  write: (key, text) => inTurn(() => AsyncStorage.setItem(key, text)),
  remove: (key) => inTurn(() => AsyncStorage.removeItem(key)),

  /** What follows `prefix` in each key that starts with it. */
  async namesUnder(prefix) {
    const keys = await inTurn(() => AsyncStorage.getAllKeys());
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  },
};
