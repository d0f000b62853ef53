import { useIsFocused } from "@react-navigation/native";
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { startTransition, useMemo, useState } from "react";
import { describe, nextStep, positionOf, undoTarget } from "../../../../core/cricket/index.js";
import { useTapShield } from "../../../context/TapShieldContext.js";
import ScoringSheet from "../components/ScoringSheet.js";
import { confirmationFor } from "../confirmation.js";

const CLOSED = { steps: [], error: null, entries: null };
const PROMPTS = ["batter", "bowler"];

const isBall = (entry) => entry.type === "ball";

/**
 * Turns taps into actions on a saved match, through the sheet's steps where more must be asked.
 * With `prompts`, it asks for a batter or bowler whenever one is awaited.
 *
 * Returns the `sheet` to show, what was `lastDone` in words, and `flow`, which never changes, so
 * that the pad is not drawn again for every ball.
 */
export function useScoringFlow(saved, match, { prompts = false } = {}) {
  const shield = useTapShield();
  const focused = useIsFocused();
  const [opened, setOpened] = useState(CLOSED);
  const [putOffAt, setPutOffAt] = useState(null);
  const [lastDone, setLastDone] = useState("");

  const flow = useMemo(() => {
    // Taps can come faster than renders, so each reads the match afresh.
    const latest = () => saved.view.getState().match;

    function show(stepsFor, error = null) {
      const { entries } = latest();
      shield.raise();
      setOpened((was) => ({
        steps: stepsFor(was.entries === entries ? was.steps : []),
        error,
        entries,
      }));
    }
    const push = (step) => show((steps) => [...steps, step]);

    function record(action) {
      const before = latest();
      const undone = action.type === "undo" && undoTarget(before);
      const { match: after, refusal } = saved.dispatch(action);
      if (!after) return show((steps) => steps, refusal?.message);
      // New entries close the steps as they are drawn, so the sheet goes straight to its prompt.
      if (after.entries === before.entries) setOpened(CLOSED);
      impactAsync(ImpactFeedbackStyle.Light);
      const entry = action.type === "ball" ? after.entries.findLast(isBall) : action;
      const words = undone ? `Undid ${describe(undone)}` : (describe(entry) ?? "");
      startTransition(() => setLastDone(words));
      if (nextStep(after) !== "ball") shield.raise();
    }

    function tap(action) {
      const question = confirmationFor(latest(), action);
      if (question) push({ name: "confirm", action, ...question });
      else record(action);
    }

    return {
      /** From the pad, where every tap counts. */
      tap,
      /** From a sheet, where a double tap counts once. */
      choose: (action) => shield.once(() => tap(action)),
      confirm: (action) => shield.once(() => record(action)),
      rename: (player, name) => saved.dispatch({ type: "rename", player, name }),
      open: (step) => show(() => [step]),
      openBall(number) {
        // For a frame, the screen still shows a ball that Undo has just taken back.
        if (number <= positionOf(latest()).deliveries.length)
          show(() => [{ name: "ball", number }]);
      },
      push,
      prompt: () => {
        shield.raise();
        setPutOffAt(null);
      },
      back: () => show((steps) => steps.slice(0, -1)),
      close: () => show(() => []),
    };
  }, [saved, shield]);

  // Steps opened on one log mean nothing on another, as when a second tab has scored.
  const { steps, error } = opened.entries === match.entries ? opened : CLOSED;
  const next = nextStep(match);
  const prompting = prompts && PROMPTS.includes(next) && putOffAt !== match.entries;
  const shown = steps.length === 0 && prompting ? [{ name: next }] : steps;

  function dismiss() {
    if (steps.length === 0) setPutOffAt(match.entries);
    flow.close();
  }

  const sheet = focused && shown.length > 0 && (
    <ScoringSheet match={match} flow={flow} steps={shown} error={error} onDismiss={dismiss} />
  );
  return { flow, sheet, lastDone };
}
