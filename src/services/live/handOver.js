import { channelOf, offered, takenOver, withdrawn } from "../../../core/live/sharing.js";
import { compareCopies } from "../../../core/record/copies.js";
import { newSecret } from "../randomIds.js";
import { matchIn } from "./matchRecords.js";

const TAKING = "taking:";
const PROBLEMS = {
  403: "ended",
  404: "unknown",
  409: "takenTooOften",
  410: "used",
  429: "limited",
};

/**
 * Both ends of a hand-over. A link is `{ code, key }`, and `look` and `takeOver` resolve to one of:
 * - `{ id }`: this device now scores the match
 * - `{ match }`: it can be taken over. `isRival` says that this device holds another version
 * - `{ problem }`: "unknown", "used", "own", "limited", "unreachable", "storage", "newer", "damaged",
 *   or with a series' key "ended" or "takenTooOften"
 * - `{ isSeries }`: the link is to a shared series
 */
export function createHandOver({ api, storage, matches, inbox, outbox }) {
  /** `copyOf(reply)` gives the match to take, in place of the one in the reply. */
  async function offerIn(reply, copyOf) {
    if (reply.status !== 200) return { problem: PROBLEMS[reply.status] ?? "unreachable" };
    const { match, problem } = copyOf ? { match: await copyOf(reply) } : matchIn(reply);
    return match?.device.publisher ? { match } : { problem: problem ?? "damaged" };
  }

  /** The id that the match has on this device, and the copy `held` under it, if any. */
  async function placeOf(match) {
    const id = await inbox.idFor(match, await matches.allIds());
    const { match: held, problem } = await matches.read(id);
    return { id, held, problem };
  }

  /** With a series' key comes `copyOf`. Unless the copy `leads`, the device's own version stands. */
  async function takeOver({ code, key }, { leads = true, copyOf } = {}) {
    const taking = TAKING + (copyOf ? code : key);
    // Saved first, so that the same token can ask again if the reply is lost.
    let publishToken;
    try {
      await storage.update(taking, (token) => (publishToken = token ?? newSecret()));
    } catch {
      return { problem: "storage" };
    }
    const reply = await api.takeOver(code, { publishToken }, key);
    if ([404, 410].includes(reply.status)) await storage.remove(taking);
    const { match, problem } = await offerIn(reply, copyOf);
    if (problem) return { problem };
    const { id, held } = await placeOf(match);
    // A code that the held copy has of its own is erased once the match lets go of it.
    if (channelOf(held)) await outbox.noteChannel(id, channelOf(held));
    const finish = (kept) => takenOver(kept, { code, publishToken }, match.device);
    const verdict = await inbox.receive(id, match, { leads, finish }).catch(() => null);
    if (verdict === "unreadable") return { problem: "newer" };
    if (verdict) storage.remove(taking).catch(() => {});
    // A match that is shown but not saved yet says so itself, and can be scored meanwhile.
    const isShown =
      channelOf(matches.open(id).view.getState().match)?.publishToken === publishToken;
    return isShown ? { id } : { problem: "storage" };
  }

  /** People open a link again to get back to the match that they took with it. */
  async function lookAtUsed(link) {
    const { body } = await api.read(link.code);
    const { match } = await matches.read(body.matchId);
    const channel = channelOf(match);
    const isScorer = channel?.code === link.code && channel.handOverKey !== link.key;
    if (isScorer) return { id: match.id };
    return (await storage.read(TAKING + link.key)) ? takeOver(link) : { problem: "used" };
  }

  async function look(link) {
    const reply = await api.readOffer(link.code, link.key);
    if (reply.body?.role) return { isSeries: true };
    const { match, problem } = await offerIn(reply);
    if (problem) return problem === "used" ? lookAtUsed(link) : { problem };
    const { held, problem: unread } = await placeOf(match);
    if (unread === "newer") return { problem: unread };
    if (channelOf(held)?.handOverKey === link.key) return { problem: "own" };
    return { match, isRival: Boolean(held) && compareCopies(held, match) === "rival" };
  }

  const orUnreachable =
    (call) =>
    (...args) =>
      call(...args).catch(() => ({ problem: "unreachable" }));

  return {
    look: orUnreachable(look),
    takeOver: orUnreachable(takeOver),

    /** Gives a shared match a scorer's link, which the publisher then sends with each change. */
    offer: (id) => matches.open(id).apply(offered, newSecret()),
    withdraw: (id) => matches.open(id).apply(withdrawn),
  };
}
