import { openDB } from "idb";

const NAME = "live-cricket-scoring";
const TEXTS = "texts";

// public/index.html needs the theme before the first paint, and only localStorage answers by then.
const COPIED_KEY = "settings";
const RELEASE_1_KEY = /^(settings$|match:|unsent:|deleted:)/;

function keepCopy(text) {
  try {
    localStorage.setItem(COPIED_KEY, text);
  } catch {
    // The first paint then follows the system's theme.
  }
}

/** Resolves once all that `work(store)` wrote is on disk. */
async function transact(db, work) {
  const { store, done } = db.transaction(TEXTS, "readwrite", { durability: "strict" });
  await Promise.all([work(store), done]);
}

const updatedAt = (text) => Number(/"updatedAt":(\d+)/.exec(text)?.[1]);

/** Release 1 kept everything in localStorage. A move that was cut short can be made again. */
async function moveFromLocalStorage(db) {
  const texts = Object.entries(localStorage).filter(([key]) => RELEASE_1_KEY.test(key));
  if (texts.length === 0) return;
  await transact(db, async (store) => {
    for (const [key, text] of texts) {
      const moved = await store.get(key);
      if (moved === undefined || updatedAt(text) > updatedAt(moved)) await store.put(text, key);
    }
  });
  for (const [key, text] of texts) {
    if (key !== COPIED_KEY && localStorage.getItem(key) === text) localStorage.removeItem(key);
  }
}

/** IndexedDB, because localStorage reaches the disk late and a killed browser loses its writes. */
export function openDeviceStorage() {
  const otherTabs = new BroadcastChannel(NAME);
  let connection = null;
  let persistence;

  async function connect() {
    const db = await openDB(NAME, 1, {
      upgrade: (empty) => empty.createObjectStore(TEXTS),
      blocking: () => db.close(),
    });
    await moveFromLocalStorage(db);
    return db;
  }

  async function withDatabase(work) {
    const used = (connection ??= connect());
    try {
      return await work(await used);
    } catch (error) {
      // Browsers drop connections, as when a tab has slept, so the next call makes a new one.
      if (connection === used) connection = null;
      used.then((db) => db.close()).catch(() => {});
      throw error;
    }
  }

  const textsAt = (store, keys) =>
    Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));

  async function updateMany(keys, textFor) {
    const changed = new Map();
    await withDatabase((db) =>
      transact(db, async (store) => {
        (await textsAt(store, keys)).forEach((old, index) => {
          const text = textFor(old, index);
          if (text !== old) changed.set(keys[index], text);
        });
        await Promise.all(
          [...changed].map(([key, text]) =>
            text === null ? store.delete(key) : store.put(text, key)
          )
        );
      })
    );
    for (const [key, text] of changed) {
      otherTabs.postMessage(key);
      if (key === COPIED_KEY) keepCopy(text);
    }
  }

  const update = (key, textFor) => updateMany([key], textFor);

  return {
    read: async (key) => (await withDatabase((db) => db.get(TEXTS, key))) ?? null,
    readMany: (keys) => withDatabase((db) => textsAt(db.transaction(TEXTS).store, keys)),
    update,
    updateMany,
    write: (key, text) => update(key, () => text),
    remove: (key) => update(key, () => null),

    async namesUnder(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const keys = await withDatabase((db) => db.getAllKeys(TEXTS, range));
      return keys.map((key) => key.slice(prefix.length));
    },

    // Plain http and older browsers have no way to ask.
    askToKeep: async () =>
      (persistence ??= navigator.storage?.persist?.().catch(() => false)) ?? false,

    onOtherTabWrite(callback) {
      const listener = ({ data }) => callback(data);
      otherTabs.addEventListener("message", listener);
      return () => otherTabs.removeEventListener("message", listener);
    },
  };
}
