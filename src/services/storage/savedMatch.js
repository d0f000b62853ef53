import { createStore } from "zustand/vanilla";
import { act, isAddition } from "../../../core/cricket/index.js";
import { readMatch, writeMatch } from "../../../core/record/matchText.js";

const MOVED = { code: "scoring-moved", message: "Scoring has moved to another phone." };

/**
 * One match as a saved value. `revised(before, after)` gives a changed match its next seq.
 *
 * `view` holds:
 * - status: "loading", "ready", "failed" (the read did), "missing", "damaged" or "newer"
 * - match, when ready
 * - unsaved: the last write failed, and is being retried
 * - clash: null, or `{ lost }`, the actions that did not fit after another tab's
 */
export function createSavedMatch({ saver, revised, ...options }) {
  const view = createStore(() => ({ status: "loading", match: null, unsaved: false, clash: null }));
  const { change, ...saved } = saver.keep({
    ...options,
    read(text) {
      const { match, problem } = text === null ? { problem: "missing" } : readMatch(text);
      return { value: match, problem };
    },
    write: writeMatch,
    onRedone({ kept, lost }) {
      if (kept.length + lost.length > 0) view.setState({ clash: { lost } });
    },
  });
  saved.view.subscribe(({ value, ...state }) => view.setState({ ...state, match: value }));

  return {
    ...saved,
    view,

    /** Stores a whole match, in place of any that is there. */
    put: (match) => change(() => revised(match, match)),

    /** Does a scorer's action. Returns `{ match }` or `{ refusal }`. */
    dispatch(action) {
      const now = Date.now();
      const seen = view.getState().match?.entries.length;
      let done = {};
      change((match) => {
        // An Undo or an edit must not land on a ball that its scorer has not seen.
        if (!match || (!isAddition(action) && match.entries.length !== seen)) return null;
        const at = Math.max(Math.round((now - match.createdAt) / 1000), 0);
        done = match.moved ? { refusal: MOVED } : act(match, { ...action, at });
        if (!done.match) return null;
        const acted = { ...done.match, updatedAt: now, lastActionSeq: match.seq + 1 };
        done = { ...done, match: revised(match, acted) };
        return done.match;
      }, action);
      return done;
    },

    /** Changes fields outside the log. `fieldsFor(match)` gives them, or null to do nothing. */
    update: (fieldsFor) =>
      change((match) => {
        const fields = match && fieldsFor(match);
        return fields && revised(match, { ...match, ...fields });
      }),

    dismissClash: () => view.setState({ clash: null }),
  };
}
