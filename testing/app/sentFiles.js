// Stands in for expo-file-system's cache and for expo-sharing.
const cache = new Map();

/** What reached the share sheet: `{ uri, mimeType, content, encoding }`. */
export const sentFiles = [];

export const Paths = { cache: "file:///cache" };

export class File {
  constructor(...parts) {
    this.uri = parts.join("/");
  }

  create({ overwrite }) {
    if (cache.has(this.uri) && !overwrite) throw new Error("The file exists");
    cache.set(this.uri, { content: "" });
  }

  write(content, { encoding } = {}) {
    cache.set(this.uri, { content, encoding });
  }

  async text() {
    return cache.get(this.uri).content;
  }
}

export async function shareAsync(uri, { mimeType }) {
  sentFiles.push({ uri, mimeType, ...cache.get(uri) });
}
