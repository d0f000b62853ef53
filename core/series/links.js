// A device's part in a shared series, kept beside its plan (planCopies.js). The organiser publishes
// the plan as a scorer does a match, so its `device` changes by core/live/sharing.js. Each
// transition here takes what is kept, and gives it changed or null.
import * as v from "valibot";
import { hashOf } from "../live/publisherId.js";
import { channelOf, recoded, shared, stopped, takenOver } from "../live/sharing.js";
import { integer } from "../schemas.js";

const FORMER_TOKENS = 5;

/**
 * A scorer holds the series' `code` and `key`, which `isOld` once it is replaced. The organiser's
 * code and token are the device's channel, and beside them are:
 * - number: counts the scorers' links
 * - formerTokens: the organiser's earlier links, in case the server still goes by one
 * - claimed: matches that were filed anew here, and must be taken over to tell the server
 * - isKept: the organiser has sent their own link somewhere, or came by it
 * - isStopping: every match is being collected, and then the series is erased
 */
export const linkSchema = v.variant("role", [
  v.object({ role: v.literal("scorer"), code: v.string(), key: v.string(), isOld: v.boolean() }),
  v.object({
    role: v.literal("organiser"),
    number: integer({ min: 1 }),
    formerTokens: v.array(v.string()),
    claimed: v.array(v.string()),
    isKept: v.boolean(),
    isStopping: v.boolean(),
  }),
]);

const organisersLink = (number) => ({
  role: "organiser",
  number,
  formerTokens: [],
  claimed: [],
  isKept: false,
  isStopping: false,
});

/** It follows from the token, so that any phone of the organiser's can show it and no server holds it. */
const scorersKeyOf = (token, number) => hashOf(`scorers ${number} ${token}`);

/** Null, or the link with the `code` and `key` that it uses, and for the organiser the `scorersKey`. */
export function accessOf(kept) {
  const { link } = kept ?? {};
  if (link?.role !== "organiser") return link ?? null;
  const { code, publishToken: key, refused } = channelOf(kept);
  return { ...link, code, key, isOld: refused, scorersKey: scorersKeyOf(key, link.number) };
}

const asOrganiser =
  (fieldsFor) =>
  (kept, ...more) =>
    kept.link?.role === "organiser"
      ? { ...kept, link: { ...kept.link, ...fieldsFor(kept.link, ...more) } }
      : null;

export const seriesShared = (kept, fresh) =>
  kept.link ? null : { ...shared(kept, fresh), link: organisersLink(1) };

/** `wasStopped` says that it was the organiser's doing, on a scorer's device. */
export const seriesLeft = (kept, wasStopped = false) =>
  kept.link && { ...(stopped(kept) ?? kept), link: null, wasStopped };

export const stopNoticed = (kept) => kept.wasStopped && { ...kept, wasStopped: false };

/** The organiser's own phone has no use for the scorers' link. */
export const joinedAsScorer = (kept, { code, key }) =>
  kept.link?.role === "organiser" && !channelOf(kept).refused
    ? null
    : { ...(stopped(kept) ?? kept), link: { role: "scorer", code, key, isOld: false } };

export const joinedAsOrganiser = (kept, { code, key }, { number, ...passedOn }) => ({
  ...takenOver(kept, { code, publishToken: key }, passedOn),
  link: { ...organisersLink(number), isKept: true },
});

export const scorersLinkOld = (kept, key) =>
  kept.link?.key === key && !kept.link.isOld
    ? { ...kept, link: { ...kept.link, isOld: true } }
    : null;

export const scorersLinkReplaced = asOrganiser(({ number }) => ({ number: number + 1 }));

/** Another of the organiser's phones has replaced the scorers' link. */
export const linkNumberHeard = (kept, number) =>
  number > kept.link?.number ? asOrganiser(() => ({ number }))(kept) : null;

/** Whoever had the organiser's link had the scorers' too, so both are new. */
export function organisersLinkReplaced(kept, publishToken) {
  const channel = channelOf(kept);
  const changed = asOrganiser(({ number, formerTokens }) => ({
    number: number + 1,
    isKept: false,
    formerTokens: [channel.publishToken, ...formerTokens].slice(0, FORMER_TOKENS),
  }))(kept);
  return (
    changed && { ...changed, device: { ...kept.device, channel: { ...channel, publishToken } } }
  );
}

export const organisersLinkKept = asOrganiser(() => ({ isKept: true }));

/** Under a `fresh` code, both links are new. */
export const seriesRecoded = (kept, fresh) =>
  channelOf(kept)?.refused ? asOrganiser(() => ({ isKept: false }))(recoded(kept, fresh)) : null;

export const stopping = asOrganiser(() => ({ isStopping: true }));

export const claiming = (kept, id, isClaimed) =>
  kept.link?.claimed?.includes(id) === !isClaimed
    ? asOrganiser(({ claimed }) => ({
        claimed: isClaimed ? [...claimed, id] : claimed.filter((each) => each !== id),
      }))(kept)
    : null;
