import { readMatch, writeMatch } from "../../../core/record/matchText.js";
import { isShared, UNSHARED } from "../../../core/record/sharingFields.js";
import { newMatchId, newSecret } from "../identity.js";

const TAKING = "taking:";
const PROBLEMS = { 404: "unknown", 410: "used", 429: "limited" };
// A series belongs to the device that keeps it.
const IN_NO_SERIES = { filing: null };

/** The match as another phone gets it: the whole log, and none of this phone's secrets. */
export const offeredText = (match) =>
  writeMatch({ ...match, ...UNSHARED, ...IN_NO_SERIES, nextCode: match.nextCode });

/** The fields of a match whose scoring moved when the server held `movedAtSeq`. */
export const movedFields = ({ code, unsentBallSeqs, lastActionSeq }, movedAtSeq) => ({
  ...UNSHARED,
  code,
  moved: {
    unsentBalls: (unsentBallSeqs ?? []).filter((seq) => seq > movedAtSeq).length,
    unsentChanges: lastActionSeq > movedAtSeq,
  },
});

/**
 * Both ends of a hand-over. A link is `{ code, key }`, and `look` and `takeOver` resolve to one of:
 * - `{ id }`: this device now scores the match
 * - `{ match }`: it can be taken over. Beside it is the `moved` of this device's old copy, if any
 * - `{ problem }`: "unknown", "used", "own", "limited", "unreachable", "storage", "newer", "damaged"
 */
export function createHandOver({ api, storage, matches }) {
  function offerIn(reply) {
    if (reply.status === 200) return readMatch(reply.body.match);
    return { problem: PROBLEMS[reply.status] ?? "unreachable" };
  }

  /** The copy that this device was left with when it handed the match over, if there is one. */
  async function oldCopyOf({ id, publisherId }, code) {
    const { match } = await matches.read(id);
    if (match?.publisherId !== publisherId) return null;
    if (!isShared(match) || match.code !== code) return match.moved && match;
    // The publisher has not heard of the move yet.
    const { movedAtSeq } = (await api.check(code, match.publishToken)).body;
    return movedAtSeq === undefined ? null : { ...match, ...movedFields(match, movedAtSeq) };
  }

  /** Only an old copy is ever replaced, and one with unsent changes lives on as a match apart. */
  async function placeFor(match, code) {
    const copy = await oldCopyOf(match, code);
    const spareId = newMatchId(match.createdAt);
    if (!copy) return (await matches.read(match.id)).problem === "missing" ? {} : { id: spareId };
    if (copy.moved.unsentChanges) matches.put({ ...copy, ...IN_NO_SERIES, id: spareId });
    return { filing: copy.filing };
  }

  async function takeOver({ code, key }) {
    // Saved first, so that the same token can ask again if the reply is lost.
    let publishToken;
    try {
      await storage.update(TAKING + key, (token) => (publishToken = token ?? newSecret()));
    } catch {
      return { problem: "storage" };
    }
    const reply = await api.takeOver(code, { publishToken }, key);
    if ([404, 410].includes(reply.status)) await storage.remove(TAKING + key);
    const { match, problem } = offerIn(reply);
    if (problem) return { problem };
    const id = matches.put({
      ...match,
      ...(await placeFor(match, code)),
      code,
      shownCode: code,
      publishToken,
      publishedSeq: match.seq,
      updatedAt: Date.now() - (reply.ageMs ?? 0),
    });
    await matches.open(id).flush();
    if (!matches.open(id).hasUnsavedChanges()) storage.remove(TAKING + key).catch(() => {});
    return { id };
  }

  /** People open a link again to get back to the match that they took with it. */
  async function lookAtUsed(link) {
    const { body } = await api.read(link.code);
    const { match } = await matches.read(body.matchId);
    const isScorer = isShared(match) && match.code === link.code && match.handOverKey !== link.key;
    if (isScorer) return { id: match.id };
    return (await storage.read(TAKING + link.key)) ? takeOver(link) : { problem: "used" };
  }

  async function look(link) {
    const { match, problem } = offerIn(await api.readOffer(link.code, link.key));
    if (problem) return problem === "used" ? lookAtUsed(link) : { problem };
    if ((await matches.read(match.id)).match?.handOverKey === link.key) return { problem: "own" };
    return { match, moved: (await oldCopyOf(match, link.code))?.moved };
  }

  const orUnreachable = (call) => (link) => call(link).catch(() => ({ problem: "unreachable" }));

  return {
    look: orUnreachable(look),
    takeOver: orUnreachable(takeOver),

    /** Gives a shared match a scorer's link. The publisher then sends its log with each change. */
    offer(id) {
      const handOverKey = newSecret();
      matches.open(id).update((match) => {
        const canOffer = isShared(match) && !match.handOverKey;
        return canOffer && { handOverKey, unsentBallSeqs: match.unsentBallSeqs ?? [] };
      });
    },

    withdraw: (id) =>
      matches.open(id).update((match) => match.handOverKey && { handOverKey: null }),
  };
}
