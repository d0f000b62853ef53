import AsyncStorage from "@react-native-async-storage/async-storage";
import pLimit from "p-limit";

/** Texts under keys, on a phone. Every call can reject, and a write that rejects changed nothing. */
export function openDeviceStorage() {
  // One call at a time, so that a slow write can never land after a later one.
  const inTurn = pLimit(1);
  // iOS serves a failed write from memory, so what the disk still holds is remembered here.
  const beforeFailure = new Map();

  const read = (key) =>
    beforeFailure.has(key) ? beforeFailure.get(key) : AsyncStorage.getItem(key);

  async function replace(key, old, text) {
    try {
      await (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
      // What failed may have been iOS's index of keys, which only a short text makes it write again.
      if (text !== null && beforeFailure.has(key)) await AsyncStorage.setItem("recovered", "1");
      beforeFailure.delete(key);
    } catch (error) {
      beforeFailure.set(key, old);
      throw error;
    }
  }

  /** Stores `textFor(storedText)` with no other write in between. Null stands for no text. */
  const update = (key, textFor) =>
    inTurn(async () => {
      const old = await read(key);
      await replace(key, old, textFor(old));
    });

  async function readMany(keys) {
    const found = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => (beforeFailure.has(key) ? beforeFailure : found).get(key));
  }

  return {
    read: (key) => inTurn(() => read(key)),
    readMany: (keys) => inTurn(readMany, keys),
    update,

    /** Stores `textFor(storedText, index)` for each key. A failure can leave the first few stored. */
    updateMany: (keys, textFor) =>
      inTurn(async () => {
        for (const [index, old] of (await readMany(keys)).entries()) {
          const text = textFor(old, index);
          if (text !== old) await replace(keys[index], old, text);
        }
      }),
    write: (key, text) => update(key, () => text),

    /** Works on a text that cannot be read, too. */
    remove: (key) =>
      inTurn(async () => {
        await AsyncStorage.removeItem(key);
        beforeFailure.delete(key);
      }),

    /** What follows `prefix` in each key that starts with it. */
    async namesUnder(prefix) {
      const keys = await inTurn(() => AsyncStorage.getAllKeys());
      return keys
        .filter((key) => key.startsWith(prefix) && beforeFailure.get(key) !== null)
        .map((key) => key.slice(prefix.length));
    },

    /** Resolves to whether the system will keep all this until the user deletes it. Never rejects. */
    askToKeep: async () => true,

    /** Calls back with each key that another browser tab changes. Returns a function that stops it. */
    onOtherTabWrite: (_callback) => () => {},
  };
}
