import { channelIn } from "../../../core/record/sharingFields.js";
import { MATCH } from "./keys.js";

const DELETED = "deleted:";
const DONE = "outbox-format";
// Matched in the text, which is quick and works on a damaged match.
const SHARED_CODE = /"sharedCode"\s*:\s*(null)?/;

/**
 * Release 1 kept a channel only in its match, or in a note once that was deleted, and published
 * every match. This lists those channels in the outbox, and queues the withdrawal of each match
 * whose Share screen was never opened. If it is cut short, the next launch starts it again.
 */
export async function outboxFromRelease1({ storage, saver, outbox }) {
  for (const id of await storage.namesUnder(DELETED)) {
    const channel = channelIn(await storage.read(DELETED + id));
    if (channel) await outbox.noteChannel(id, channel);
    if (!saver.hasUnsavedChanges()) await storage.remove(DELETED + id);
  }
  if (await storage.read(DONE)) return;
  for (const id of await storage.namesUnder(MATCH)) {
    const text = await storage.read(MATCH + id);
    const [isFormat1, neverShown] = SHARED_CODE.exec(text) ?? [];
    const channel = isFormat1 && channelIn(text);
    if (channel) await outbox.noteChannel(id, channel);
    if (channel && neverShown) await outbox.markUnsent(id);
  }
  if (!saver.hasUnsavedChanges()) await storage.write(DONE, "2");
}
