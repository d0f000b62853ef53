// AsyncStorage as its native source behaves (RNCAsyncStorage.mm and AsyncStorageModule.java).
const INLINE_LIMIT = 1024;

const files = new Map();
let memory = null;

export const disk = {
  /** How many more files can be written. */
  room: Infinity,
  dropMemory: () => (memory = null),
  wipe() {
    files.clear();
    disk.dropMemory();
    disk.room = Infinity;
  },
};

function writeFile(name, content) {
  if (disk.room < 1) throw new Error("database or disk is full");
  disk.room -= 1;
  files.set(name, content);
}

/** SQLite: a write is whole or nothing, and reads come from the disk. */
const android = {
  getItem: (key) => files.get(key) ?? null,
  setItem: writeFile,
  removeItem: (key) => void files.delete(key),
  getAllKeys: () => [...files.keys()],
};

const loaded = () =>
  (memory ??= { manifest: new Map(files.get("manifest.json")), cache: new Map() });
const writeManifest = () => writeFile("manifest.json", [...memory.manifest]);

function removeFile(key) {
  files.delete(key);
  loaded().cache.delete(key);
}

/**
 * A manifest holds short texts, and null for each long one, which has a file. Memory changes even
 * when the disk refuses, and reads come from there.
 */
const ios = {
  getItem(key) {
    const { manifest, cache } = loaded();
    if (!manifest.has(key)) return null;
    return manifest.get(key) ?? cache.get(key) ?? files.get(key) ?? null;
  },
  setItem(key, text) {
    const { manifest, cache } = loaded();
    const isInline = text.length <= INLINE_LIMIT;
    if (isInline) removeFile(key);
    else {
      cache.set(key, text);
      writeFile(key, text);
      if (manifest.get(key) === null) return;
    }
    manifest.set(key, isInline ? text : null);
    writeManifest();
  },
  removeItem(key) {
    removeFile(key);
    if (loaded().manifest.delete(key)) writeManifest();
  },
  getAllKeys: () => [...loaded().manifest.keys()],
};

const calls = Object.fromEntries(
  Object.entries({ ios, android }[process.env.EXPO_OS]).map(([name, call]) => [
    name,
    jest.fn(async (...args) => call(...args)),
  ])
);

export default {
  ...calls,
  // Through getItem, so that a fault which a test puts there shows here too.
  multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await calls.getItem(key)])),
};
