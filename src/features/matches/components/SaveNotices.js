import { useStore } from "zustand";
import { countText, describe, outcomeOf } from "../../../../core/cricket/index.js";
import { hasRivals } from "../../../../core/record/copies.js";
import { Notice } from "../../../components/index.js";
import VersionsNotice from "./VersionsNotice.js";

const UNSAVED =
  "Not saved: this device is full, or cannot save. Keep the app open and free some space. Trying again…";
const CAUGHT_UP = "The server had a later score for this match. You have it now.";

function clashText({ lost }) {
  const names = lost.map(
    (action) => describe({ ...action, ...outcomeOf(action) }) ?? "Your last tap"
  );
  const missing = names.length > 0 ? ` Not recorded: ${names.join("; ")}.` : "";
  return `This match was also changed in another tab.${missing} Check the last few balls.`;
}

function unsentText(unsent) {
  if (!unsent) return "Check that it has your last balls.";
  const { balls, undone, others } = unsent;
  const parts = [
    balls > 0 && countText(balls, "ball"),
    undone > 0 && countText(undone, "Undo"),
    others && (balls + undone > 0 ? "another change" : "a change"),
  ].filter(Boolean);
  if (parts.length === 0) return "It got every ball entered here.";
  return `It never got ${parts.join(" and ")} from here.`;
}

/** Says when the match on screen is not the one in storage, or in play. Props: saved, className. */
export default function SaveNotices({ saved, className = "mx-4 mb-2" }) {
  const unsaved = useStore(saved.view, (view) => view.unsaved);
  const clash = useStore(saved.view, (view) => view.clash);
  const caughtUp = useStore(saved.view, (view) => view.caughtUp);
  const wasAsked = useStore(saved.view, (view) => view.wasAsked);
  const handedOver = useStore(saved.view, ({ match }) => match?.device.handedOver);
  const contestedId = useStore(saved.view, ({ match }) => match && hasRivals(match) && match.id);
  const caution = (text, onDismiss) => (
    <Notice tint="caution" text={text} className={className} onDismiss={onDismiss} />
  );
  return (
    <>
      {contestedId && <VersionsNotice id={contestedId} wasAsked={wasAsked} className={className} />}
      {handedOver &&
        caution(`Scoring has moved to another phone. ${unsentText(handedOver.unsent)}`)}
      {unsaved && <Notice text={UNSAVED} className={className} />}
      {caughtUp && caution(CAUGHT_UP, () => saved.noteCaughtUp(false))}
      {clash && caution(clashText(clash), saved.dismissClash)}
    </>
  );
}
