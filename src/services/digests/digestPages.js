import CRC32 from "crc-32";
import { DIGEST_VERSION, packDigests, unpackDigests } from "../../../core/digest/packing.js";

const PAGE = "digests:";
const PAGE_SIZE = 100;
// Release 2.0.0 kept its own list of which series each match was in.
const OLD_INDEX = "series-index";

export const stampOf = (text) => `${text.length}/${CRC32.str(text)}`;

const headOf = (body) => `${DIGEST_VERSION} ${stampOf(body)}`;

function pageText(entries) {
  const stamps = entries.map(({ stamp }) => stamp);
  const body = JSON.stringify({ stamps, ...packDigests(entries.map(({ digest }) => digest)) });
  return `${headOf(body)}\n${body}`;
}

/** A page that is damaged, or of another version, holds nothing. */
function entriesIn(text) {
  const [head, body = ""] = (text ?? "").split("\n");
  if (head !== headOf(body)) return [];
  const page = JSON.parse(body);
  return unpackDigests(page).map((digest, at) => ({ stamp: page.stamps[at], digest }));
}

const areSame = (one, other) =>
  one.length === other.length && one.every((entry, at) => entry === other[at]);

/**
 * Where digests wait between launches, each as `{ stamp, digest }`. Any page can be lost, or be
 * written by another tab, with no harm, so neither call ever rejects.
 */
export function createDigestPages(storage) {
  const stored = new Map();

  async function read() {
    try {
      const keys = (await storage.namesUnder(PAGE)).map((number) => PAGE + number);
      const [oldIndex, ...texts] = await storage.readMany([OLD_INDEX, ...keys]);
      keys.forEach((key, at) => stored.set(key, entriesIn(texts[at])));
      if (oldIndex !== null) await storage.remove(OLD_INDEX);
    } catch {
      // The digests are made again from the matches.
    }
    return [...stored.values()].flat();
  }

  /** Takes an entry or a gap for every match, oldest first, so a new match changes only the last page. */
  async function write(entries) {
    const pages = new Map([...stored.keys()].map((key) => [key, []]));
    for (let at = 0; at < entries.length; at += PAGE_SIZE) {
      const page = entries.slice(at, at + PAGE_SIZE).filter((entry) => entry?.digest);
      if (page.length > 0) pages.set(PAGE + at / PAGE_SIZE, page);
    }
    for (const [key, page] of pages) {
      if (page.length > 0 && areSame(page, stored.get(key) ?? [])) continue;
      try {
        if (page.length > 0) await storage.write(key, pageText(page));
        else await storage.remove(key);
        if (page.length > 0) stored.set(key, page);
        else stored.delete(key);
      } catch {
        return;
      }
    }
  }

  return { read, write };
}
