import { useStore } from "zustand";
import { countText, describe, outcomeOf } from "../../../../core/cricket/index.js";
import { Notice } from "../../../components/index.js";

const UNSAVED =
  "Not saved: this device's storage is full or failing. Keep the app open and free some space. Trying again…";

function clashText({ lost }) {
  const names = lost.map(
    (action) => describe({ ...action, ...outcomeOf(action) }) ?? "Your last tap"
  );
  const missing = names.length > 0 ? ` Not recorded: ${names.join("; ")}.` : "";
  return `This match was also changed in another tab.${missing} Check the last few balls.`;
}

function movedText({ unsentBalls, unsentChanges }) {
  const unsent = unsentBalls > 0 ? countText(unsentBalls, "ball") : unsentChanges && "A change";
  const sent = unsent
    ? `${unsent} entered here never reached it.`
    : "It got every ball entered here.";
  return `Scoring has moved to another phone. ${sent} This copy stays as it was.`;
}

/** Says when the match on screen is not the one in storage, or in play. Props: saved, className. */
export default function SaveNotices({ saved, className = "mx-4 mb-2" }) {
  const unsaved = useStore(saved.view, (view) => view.unsaved);
  const clash = useStore(saved.view, (view) => view.clash);
  const moved = useStore(saved.view, (view) => view.match?.moved);
  return (
    <>
      {moved && <Notice tint="caution" text={movedText(moved)} className={className} />}
      {unsaved && <Notice text={UNSAVED} className={className} />}
      {clash && (
        <Notice
          tint="caution"
          text={clashText(clash)}
          className={className}
          onDismiss={saved.dismissClash}
        />
      )}
    </>
  );
}
