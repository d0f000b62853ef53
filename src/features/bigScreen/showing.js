// What a screen that nobody touches shows, and for how long.
import { isClosed } from "../../../core/cricket/index.js";
import { isErased } from "../../../core/live/snapshot.js";
import { agoText } from "../following/index.js";

const MINUTE_MS = 60_000;
const RESULT_MS = MINUTE_MS;
const DOUBT_MS = 5 * MINUTE_MS;
const SILENT_MS = 30 * MINUTE_MS;

export const isGone = ({ snapshot, deleted }) => deleted || Boolean(snapshot && isErased(snapshot));

export const isSilent = (ageMs) => ageMs >= SILENT_MS;

/** Whether a match in this state, unchanged for so long, makes room for anything else. */
export const givesWay = (state, ageMs) => (isClosed(state) ? ageMs >= RESULT_MS : isSilent(ageMs));

export const isInPlay = ({ digest }) => ["live", "break"].includes(digest.state);

/**
 * A series' rows that are in play or have only just ended, oldest first. Rows and the series' `seq`
 * go by the server's clock, and `changedAt` is that `seq` by this device's.
 */
export const rowsOnShow = ({ rows, seq }, changedAt, now) =>
  rows.filter(
    ({ digest: { state }, changedAt: at }) =>
      state !== "setup" && !givesWay(state, seq - at + now - changedAt)
  );

/** Why what a follower has may be out of date, or null. */
export function doubtAbout({ unreadable, reconnecting }) {
  if (unreadable) return "Not live · Reload or update";
  return reconnecting ? "Not live · Reconnecting…" : null;
}

const STATES = {
  setup: "At the toss",
  live: "Live",
  break: "Innings break",
  completed: "Result",
  abandoned: "No result",
};

/** `{ label, kind }` for a followed match. The kind is "live", "doubt" or "still". */
export function statusOf(following, now) {
  const { state } = following.snapshot;
  const ageMs = now - following.changedAt;
  const isQuiet = state === "live" ? ageMs >= DOUBT_MS : !isClosed(state) && isSilent(ageMs);
  const doubt = doubtAbout(following) ?? (isQuiet && `Not live · ${agoText(ageMs)}`);
  if (doubt) return { label: doubt, kind: "doubt" };
  return { label: STATES[state], kind: state === "live" ? "live" : "still" };
}

const WAITING = {
  connecting: "Connecting…",
  down: "Not live · Reconnecting…",
  unknown: "Not live · Waiting for this code",
  limited: "Not live · Trying again soon",
};

/** For a code with nothing to draw. */
export function blankText(following) {
  if (isGone(following)) return "Not live · No longer shared";
  return following.unreadable ? doubtAbout(following) : (WAITING[following.connection] ?? "");
}
