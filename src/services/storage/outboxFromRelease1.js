import { channelIn } from "../../../core/record/deviceState.js";
import { MATCH } from "./keys.js";

const DELETED = "deleted:";
const DONE = "outbox-format";
// Matched in the text, which is quick and works on a damaged match.
const SHARED_CODE = /"sharedCode"\s*:\s*(null)?/;

/**
 * Release 1 published every match, and kept its channel only in its text. This lists the channel in
 * the outbox, to be erased if Share was never opened. Call it before that text is written over.
 */
export async function noteRelease1Match(outbox, id, text) {
  const [isFormat1, neverShown] = SHARED_CODE.exec(text) ?? [];
  const channel = isFormat1 && channelIn(text);
  if (channel) await outbox.noteChannel(id, channel);
  if (channel && neverShown) await outbox.markUnsent(id);
}

/** Notes all of release 1's matches, deleted ones too. If cut short, the next launch starts again. */
export async function outboxFromRelease1({ storage, saver, outbox }) {
  for (const id of await storage.namesUnder(DELETED)) {
    const channel = channelIn(await storage.read(DELETED + id));
    if (channel) await outbox.noteChannel(id, channel);
    if (!saver.hasUnsavedChanges()) await storage.remove(DELETED + id);
  }
  if (await storage.read(DONE)) return;
  for (const id of await storage.namesUnder(MATCH)) {
    await noteRelease1Match(outbox, id, await storage.read(MATCH + id));
  }
  // Their texts are written over next, and the channels must be on disk by then.
  await saver.flush();
  if (saver.hasUnsavedChanges()) throw new Error("The outbox could not be saved.");
  await storage.write(DONE, "2");
}
