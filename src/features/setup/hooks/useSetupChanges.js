import { dequal } from "dequal";
import { useState } from "react";
import { isSettled } from "../../../../core/people/index.js";
import { baseOf, readDraft, withChanges } from "../matchForm.js";
import { afterEdit } from "../typing.js";
import { useMatchDraft } from "./useMatchDraft.js";

const textsIn = ({ teams, overs, players, rules, filing }) => ({
  ...rules.fields,
  A: teams.A.text,
  B: teams.B.text,
  overs: overs.text,
  players: players.text,
  series: filing?.name ?? "",
  label: filing?.label ?? "",
});

/** The one text field that differs between two readings of the form, or nothing. */
function editBetween(before, after) {
  const [shown, texts] = [before, after].map(textsIn);
  const [field, ...others] = Object.keys(texts).filter((name) => texts[name] !== shown[name]);
  if (others.length > 0 || typeof texts[field] !== "string") return null;
  return { field, shown: shown[field], text: texts[field] };
}

/**
 * MatchForm's `base`, `draft` and calls, for a match that has not started. Each change is saved as
 * it is made. Beside the draft as typed it keeps the last one that was `accepted`.
 */
export function useSetupChanges(saved, match) {
  const { leftOutOf, keepLeftOut } = useMatchDraft();
  const [base] = useState(() => baseOf(match, leftOutOf(match.id)));
  const [{ draft, accepted, typing }, setState] = useState(() => {
    // A remembered team must not bring its own mode and overs over those already chosen.
    const start = { mode: base.mode, overs: String(base.overs) };
    return { draft: start, accepted: start, typing: null };
  });
  const read = (some) => readDraft(some, base);

  function onChange(changes) {
    const typed = withChanges(draft, changes);
    const edit = editBetween(read(draft), read(typed));
    const step =
      edit && afterEdit(typing?.field === edit.field && typing, { ...edit, saved: accepted });
    // While one field is refused, a change to another still counts.
    const taken =
      [typed, withChanges(accepted, changes)].find((some) => !read(some).problem) ??
      step?.fallback ??
      accepted;
    setState({ draft: typed, accepted: taken, typing: step && { ...step, field: edit.field } });

    const { choices, leftOut } = read(taken);
    const { filing, ...setup } = choices;
    keepLeftOut(match.id, leftOut);
    saved.dispatch({ type: "setup", ...setup });
    // Names that were typed and never settled still have to pass Continue on Players.
    saved.update((now) => (now.lineupSet && !isSettled(now) ? { lineupSet: false } : null));
    if (!dequal(filing, read(accepted).choices.filing)) saved.dispatch({ type: "series", filing });
  }

  const onLeaveField = () => setState((state) => ({ ...state, typing: null }));
  return { base, draft, onChange, onLeaveField };
}
