import { isFromRelease2, twinKeyOf } from "../../../core/record/format2.js";
import { readMatch } from "../../../core/record/matchText.js";
import { batchesOf, inSlices } from "../../utils/inSlices.js";
import { receiving } from "../copies/inbox.js";

const BATCH = 50;
// When a file has several versions of one match, the user hears of the one that matters most.
const BY_WEIGHT = ["same", "older", "newer", "new", "rival", "unreadable", "deleted"];

/** What is kept of a copy from a file once it is checked, as hundreds would not fit in memory whole. */
export function factsOf({ match, copyText, problem }) {
  if (problem) return { problem };
  const { id, setup, createdAt } = match;
  // Copies with the same key may be of the same match.
  const key = isFromRelease2(match) ? twinKeyOf(id) : id;
  return { id, key, createdAt, teams: setup.teams, text: copyText() };
}

const keysOf = (ids) => new Set(ids.flatMap((id) => [id, twinKeyOf(id)]));

/**
 * Returns `mergeAll(arrivals, merged, options)`, which takes in checked copies. It fills the Map
 * `merged` with `{ id, teams, createdAt, verdict }` for each match, and rejects if storage fails. The verdict
 * is the inbox's, or "deleted" for a match that was deleted here, with its arrivals `left`.
 */
export function createMerger({ matches, inbox }) {
  async function meetHeld(arrival, ids) {
    const { match: copy } = readMatch(arrival.text);
    const id = await inbox.idFor(copy, ids);
    const { match: own } = await matches.read(id);
    const met = own && receiving(own, copy);
    // Most of a backup is old news, and those matches need not be opened.
    return { id, verdict: own && met.match === own ? met.verdict : await inbox.receive(id, copy) };
  }

  return async function mergeAll(arrivals, merged, { evenIfDeleted = false, onProgress }) {
    function note({ teams, createdAt }, { id, verdict, left }) {
      const earlier = merged.get(id);
      if (BY_WEIGHT.indexOf(verdict) < BY_WEIGHT.indexOf(earlier?.verdict)) return;
      merged.set(id, {
        id,
        teams,
        createdAt,
        verdict,
        left: left && [...(earlier?.left ?? []), left],
      });
    }

    const ids = await matches.allIds();
    const held = keysOf(ids);
    const deleted = keysOf(evenIfDeleted ? [] : await matches.deletedIds());
    const [fresh, known] = [[], []];
    for (const arrival of arrivals) {
      if (held.has(arrival.key)) known.push(arrival);
      else if (deleted.has(arrival.key))
        note(arrival, { id: arrival.id, verdict: "deleted", left: arrival });
      else {
        fresh.push(arrival);
        held.add(arrival.key);
      }
    }

    async function addNew(batch) {
      const added = batch.map(({ id }) => id);
      await matches.rewrite(added, (text, index) => text ?? batch[index].text);
      ids.push(...added);
      batch.forEach((arrival) => note(arrival, { id: arrival.id, verdict: "new" }));
    }
    const progress = (before, size) => (count) =>
      onProgress({ done: before + count.done * size, total: fresh.length + known.length });
    await inSlices(batchesOf(fresh, BATCH), addNew, progress(0, BATCH));
    const addKnown = async (arrival) => note(arrival, await meetHeld(arrival, ids));
    await inSlices(known, addKnown, progress(fresh.length, 1));
  };
}
