import { useStore } from "zustand";
import { describe, outcomeOf } from "../../../../core/cricket/index.js";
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

/** Says when the match on screen is not the match in storage. Props: saved. */
export default function SaveNotices({ saved }) {
  const unsaved = useStore(saved.view, (view) => view.unsaved);
  const clash = useStore(saved.view, (view) => view.clash);
  return (
    <>
      {unsaved && <Notice text={UNSAVED} className="mx-4 mb-2" />}
      {clash && (
        <Notice
          tint="caution"
          text={clashText(clash)}
          className="mx-4 mb-2"
          onDismiss={saved.dismissClash}
        />
      )}
    </>
  );
}
