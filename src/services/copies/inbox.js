import { cameHome } from "../../../core/live/sharing.js";
import { inPlaceOf, meet } from "../../../core/record/copies.js";
import { NEW_DEVICE_STATE } from "../../../core/record/deviceState.js";
import { areTwins, isFromRelease2, twinKeyOf } from "../../../core/record/format2.js";
import { newMatchId } from "../randomIds.js";
import { MATCH } from "../storage/keys.js";

/** What a held match becomes on meeting a copy. One that `leads` stands if the two are rivals. */
export function receiving(own, copy, { leads = false } = {}) {
  const { verdict, match } = meet(own, copy);
  const kept = leads && verdict === "rival" ? meet(inPlaceOf(own, copy), own).match : match;
  return { verdict, match: cameHome(kept, own, copy) };
}

/** Takes in copies of matches from elsewhere, by the rule in core/record/copies.js. */
export function createInbox({ storage, matches, outbox }) {
  /** The id under which the device holds the copy's match, or would. `ids` are those it holds. */
  async function idFor(copy, ids) {
    if (!isFromRelease2(copy) || ids.includes(copy.id)) return copy.id;
    for (const id of ids.filter((each) => twinKeyOf(each) === twinKeyOf(copy.id))) {
      const { match } = await matches.read(id);
      if (match && areTwins(match, copy)) return id;
    }
    return copy.id;
  }

  /** A damaged text may still hold balls, so it moves to a row of its own, with its codes. */
  async function setAside(id, createdAt) {
    const aside = newMatchId(createdAt);
    const text = await storage.read(MATCH + id);
    await matches.rewrite([aside], () => text);
    for (const channel of await outbox.channelsOf(id)) {
      await outbox.noteChannel(aside, channel);
      await outbox.forgetChannel(id, channel);
    }
    await matches.open(id).erase();
  }

  /**
   * Resolves to the `verdict` on the copy, which is "new" if nothing is held under `id`, and
   * "unreadable" if a later release wrote what is. `finish(match)` makes a last change in the same
   * write. Rejects if storage fails, though a change that is only unsaved is still retried.
   */
  async function receive(id, given, { finish = (match) => match, ...options } = {}) {
    const copy = { ...given, id, device: NEW_DEVICE_STATE };
    const saved = matches.open(id);
    await saved.sync();
    const { status } = saved.view.getState();
    if (status === "failed") throw new Error("The match could not be read.");
    if (status === "newer") return "unreadable";
    if (status === "damaged") await setAside(id, copy.createdAt);
    let met;
    matches.put(id, (own) => {
      met = own ? receiving(own, copy, options) : { verdict: "new", match: copy };
      return finish(met.match);
    });
    await saved.flush();
    if (saved.hasUnsavedChanges()) throw new Error("The match could not be saved.");
    return met.verdict;
  }

  return { idFor, receive };
}
