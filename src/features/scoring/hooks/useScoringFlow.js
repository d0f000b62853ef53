import { useIsFocused } from "@react-navigation/native";
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { useMemo, useState } from "react";
import {
  awaited,
  consequencesText,
  describe,
  dueToRetire,
  isClosed,
  positionOf,
  questionFor,
  stateOf,
  undoTarget,
} from "../../../../core/cricket/index.js";
import { raiseTapShield } from "../../../components/index.js";
import ScoringSheet from "../components/ScoringSheet.js";
import { confirmationFor } from "../confirmation.js";

const CLOSED = { steps: [], error: null, entries: null };
const PROMPTS = Object.fromEntries(
  ["batter", "bowler", "retireOffer"].map((name) => [name, [{ name }]])
);

function wordsFor(action, before, after) {
  if (action.type === "undo") return `Undid ${describe(undoTarget(before))}`;
  // The extra that it came with may have left nobody to retire.
  if (action.type === "retire") return describe(undoTarget(after));
  return describe(action.type === "ball" ? positionOf(after).deliveries.at(-1) : action) ?? "";
}

/** What else a correction moved, or null for anything that the scorer does not think of as one. */
function noticeFor(action, before, done) {
  const isPlay = action.type === "oneMore" || (action.type === "double" && !action.number);
  if (!done.replayed || isPlay || isClosed(stateOf(before))) return null;
  return `${action.type === "rules" ? "Rules changed" : "Corrected"}. ${consequencesText(before, done)}`;
}

/** A double tap on it counts once. */
const once =
  (handler) =>
  (...args) => {
    raiseTapShield();
    handler(...args);
  };

function createFlow({ saved, setOpened, setLastDone, setPutOff }) {
  // Taps can come faster than renders, so each reads the match afresh.
  const latest = () => saved.view.getState().match;

  function show(stepsFor, error = null, openedOn = latest().entries) {
    const { entries } = latest();
    setOpened((was) => ({
      steps: stepsFor(was.entries === openedOn ? was.steps : []),
      error,
      entries,
    }));
  }
  const open = (step) => show(() => [step]);
  const push = (step) => show((steps) => [...steps, step]);

  /** Returns the new match, or nothing when the sheet must say why not. */
  function perform(action) {
    const before = latest();
    const done = saved.dispatch(action);
    const { match: after, refusal } = done;
    if (!after) return show((steps) => steps, refusal?.message);
    impactAsync(ImpactFeedbackStyle.Light);
    setLastDone({
      words: wordsFor(action, before, after),
      notice: noticeFor(action, before, done),
      undoable: undoTarget(after),
    });
    if (awaited(after) !== "ball" || dueToRetire(positionOf(after))) raiseTapShield();
    return after;
  }

  function performAndClose(action) {
    if (perform(action)) setOpened(CLOSED);
  }

  function tap(action) {
    const question = questionFor(latest(), action);
    if (question) return push({ name: question.about, action, ...question });
    const confirmation = confirmationFor(latest(), action);
    if (confirmation) push({ name: "confirm", action, ...confirmation });
    else performAndClose(action);
  }

  return {
    /** From the pad, where every tap counts. */
    tap,
    /** From a sheet, which it closes. */
    choose: once(tap),
    confirm: once(performAndClose),
    /** From a sheet that stays open. `then(match)` runs once the action is done. */
    apply: once((action, then) => {
      const openedOn = latest().entries;
      const after = perform(action);
      if (!after) return;
      show((steps) => steps, null, openedOn);
      then?.(after);
    }),
    /** The correction may have completed the match, which then takes no Undo until reopened. */
    undoCorrection: once(() => {
      if (isClosed(stateOf(latest()))) perform({ type: "reopen" });
      performAndClose({ type: "undo" });
    }),
    open,
    openMark: ({ type, number }) => open({ name: type === "ball" ? "ball" : "event", number }),
    openBowlerOf: ({ number }) => open({ name: "wrongBowler", number }),
    openPlayer: (id, innings) => open({ name: "player", id, innings }),
    push,
    prompt: () => setPutOff(({ retireOffer }) => ({ retireOffer })),
    back: () => show((steps) => steps.slice(0, -1)),
    close: () => show(() => []),
  };
}

/** The entry of the ball that has just taken a batter to the score for retiring, or null. */
function retiringBall(match) {
  const position = positionOf(match);
  return dueToRetire(position) && match.entries[position.deliveries.at(-1).index];
}

/** The prompt that is due and has not been put off, with what putting it off lasts for. */
function promptFor(match, putOff) {
  const lastBall = retiringBall(match);
  const name = awaited(match);
  if (name && lastBall && putOff.retireOffer !== lastBall)
    return { name: "retireOffer", lastsFor: lastBall };
  return PROMPTS[name] && putOff[name] !== match.entries ? { name, lastsFor: match.entries } : null;
}

/**
 * Turns taps into actions on a saved match, through the sheet's steps where more must be asked.
 * With `prompts`, it asks for a batter or bowler whenever one is awaited.
 *
 * Returns the `sheet` to show, whether it `isPrompting`, what was `lastDone` in words, the `notice`
 * of a correction for as long as Undo would take it back, and `flow`, which never changes, so that
 * the pad is not drawn again for every ball.
 */
export function useScoringFlow(saved, match, { prompts = false } = {}) {
  const focused = useIsFocused();
  const [opened, setOpened] = useState(CLOSED);
  const [putOff, setPutOff] = useState({});
  const [lastDone, setLastDone] = useState({ words: "" });
  const flow = useMemo(() => createFlow({ saved, setOpened, setLastDone, setPutOff }), [saved]);

  // Steps opened on one log mean nothing on another, as when a second tab has scored.
  const { steps, error } = opened.entries === match.entries ? opened : CLOSED;
  const prompt = prompts && promptFor(match, putOff);
  const shown = prompt ? [...PROMPTS[prompt.name], ...steps] : steps;
  const notice =
    lastDone.notice && lastDone.undoable === undoTarget(match) ? lastDone.notice : null;

  function dismiss() {
    if (steps.length === 0) setPutOff({ ...putOff, [prompt.name]: prompt.lastsFor });
    flow.close();
  }

  const sheet = focused && shown.length > 0 && (
    <ScoringSheet
      match={match}
      flow={flow}
      steps={shown}
      error={error}
      notice={notice}
      onDismiss={dismiss}
    />
  );
  return { flow, sheet, isPrompting: Boolean(prompt), notice, lastDone: lastDone.words };
}
