import { createStore } from "zustand/vanilla";
import { act, isAddition } from "../../../core/cricket/index.js";
import { cameHome, isHandedOver, revised } from "../../../core/live/sharing.js";
import { chosen, isSameScore } from "../../../core/record/copies.js";
import { createStepper } from "../../../core/record/history.js";
import { readMatch, writeMatch } from "../../../core/record/matchText.js";
import { withSoundUndo } from "../../../core/record/undoHistory.js";
import { newLine } from "../randomIds.js";

const MOVED = { code: "scoring-moved", message: "Scoring has moved to another phone." };

function actOn(match, action) {
  const done = act(match, action);
  if (done.refusal) return done;
  const { reopened, corrections } = done.match;
  if (isHandedOver(match) && (reopened || !isSameScore(match, done.match)))
    return { refusal: MOVED };
  const usedNote = corrections.length < match.corrections.length;
  return usedNote ? { ...done, match: withSoundUndo(done.match) } : done;
}

/**
 * One match as a saved value. Every change passes through here, and gets its state and its seq.
 *
 * `view` holds:
 * - status: "loading", "ready", "failed" (the read did), "missing", "damaged" or "newer"
 * - match, when ready
 * - unsaved: the last write failed, and is being retried
 * - clash: null, or `{ lost }`, the actions that did not fit after another tab's
 * - caughtUp: the server had a later copy, which has taken this one's place
 * - wasAsked: since the launch, the user has been shown the match's two versions
 */
export function createSavedMatch({ saver, ...options }) {
  const view = createStore(() => ({
    status: "loading",
    match: null,
    unsaved: false,
    clash: null,
    caughtUp: false,
    wasAsked: false,
  }));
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

  const step = createStepper(newLine);
  const inNewState = (match) => ({ ...match, history: step(match.history) });

  /** A copy from elsewhere brings a history of its own. */
  function recorded(before, after) {
    if (!after || after === before) return null;
    if (!before) return after;
    const isScoredHere = after.history === before.history && !isSameScore(before, after);
    return revised(before, isScoredHere ? inNewState(after) : after);
  }

  const put = (matchFor) => change((match) => recorded(match, matchFor(match)));
  const apply = (transition, ...more) => put((match) => match && transition(match, ...more));

  return {
    ...saved,
    view,

    /** Stores `matchFor(match)`, where the match is null if there is none yet. */
    put,

    /** Stores `transition(match, ...more)` unless that is null. See core/live/sharing.js. */
    apply,

    /** Changes fields outside the log. `fieldsFor(match)` gives them, or null to do nothing. */
    update: (fieldsFor) =>
      apply((match) => {
        const fields = fieldsFor(match);
        return fields && { ...match, ...fields };
      }),

    /** Does a scorer's action. Returns `{ match }` or `{ refusal }`. */
    dispatch(action) {
      const now = Date.now();
      const seen = view.getState().match?.entries.length;
      let done = {};
      change((match) => {
        // An Undo or an edit must not land on a ball that its scorer has not seen.
        if (!match || (!isAddition(action) && match.entries.length !== seen)) return null;
        const at = Math.max(Math.round((now - match.createdAt) / 1000), 0);
        done = actOn(match, { ...action, at });
        if (!done.match) return null;
        done = { ...done, match: recorded(match, { ...done.match, updatedAt: now }) };
        return done.match;
      }, action);
      return done;
    },

    /** Keeps one of the versions of the match as the user has `seen` it, 0 being its own. */
    choose: (seen, index) =>
      apply((match) => {
        const isAsSeen =
          isSameScore(match, seen) && `${match.device.rivals}` === `${seen.device.rivals}`;
        const kept = isAsSeen && inNewState(chosen(match, index));
        return kept && cameHome(kept, match, kept);
      }),

    noteCaughtUp: (caughtUp) => view.setState({ caughtUp }),
    noteAsked: (wasAsked) => view.setState({ wasAsked }),
    dismissClash: () => view.setState({ clash: null }),
  };
}
