import * as v from "valibot";
import { isHandedOver, isShared } from "../../../core/live/sharing.js";
import { areTwins, twinKeyOf, withOldVersions } from "../../../core/record/format2.js";
import { readMatch, writeMatch } from "../../../core/record/matchText.js";
import { integer } from "../../../core/schemas.js";
import { batchesOf } from "../../utils/inSlices.js";
import { versionedJson } from "../storage/versionedJson.js";

const DONE = "copies-format";
const LINEAGES = "lineages";
const BATCH = 10;

const storedLineages = versionedJson({
  format: 1,
  schema: v.record(v.string(), v.object({ origin: v.string(), versions: v.array(integer()) })),
  initial: {},
});

/** Puts each match's noted versions into its history. Format 1 is written anew, as it reads slowly. */
async function rewriteOldTexts({ matches }, ids, lineages) {
  for (const batch of batchesOf(ids, BATCH)) {
    await matches.rewrite(batch, (text, index) => {
      const versions = lineages[batch[index]]?.versions ?? [];
      const isDue = versions.length > 0 || text?.startsWith('{"format":1,');
      const match = isDue && readMatch(text).match;
      return match ? writeMatch(withOldVersions(match, versions)) : text;
    });
  }
}

/** The one that is being scored stands, then one that is not handed over, then the device's own. */
const claimsBy = (lineages) => (match) =>
  4 * isShared(match) +
  2 * !isHandedOver(match) +
  ((lineages[match.id]?.origin ?? match.id) === match.id);

/** Makes one match of the twins among these, with two versions if they differ. */
async function joinTwins({ matches, inbox }, ids, claimOf) {
  const read = await Promise.all(ids.map(matches.read));
  const all = read.flatMap(({ match }) => match ?? []).sort((a, b) => claimOf(b) - claimOf(a));
  for (const twin of all) {
    const standing = all.find((match) => areTwins(match, twin)) ?? twin;
    if (standing === twin) continue;
    await inbox.receive(standing.id, twin);
    await matches.discard(twin.id);
  }
}

/** Brings what release 2.0.0 knew of copies into the matches. If cut short, it can start again. */
export async function copiesFromRelease2(services) {
  const { storage, matches } = services;
  if (await storage.read(DONE)) return;
  const ids = await matches.allIds();
  const { value: lineages } = storedLineages.read(await storage.read(LINEAGES));
  await rewriteOldTexts(services, ids, lineages);
  const groups = new Map();
  for (const id of ids) groups.set(twinKeyOf(id), [...(groups.get(twinKeyOf(id)) ?? []), id]);
  for (const group of groups.values())
    if (group.length > 1) await joinTwins(services, group, claimsBy(lineages));
  await storage.remove(LINEAGES);
  await storage.write(DONE, "3");
}
