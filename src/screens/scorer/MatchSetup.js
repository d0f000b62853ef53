import { useState } from "react";
import { stateOf } from "../../../core/cricket/index.js";
import { Placeholder, Screen } from "../../components/index.js";
import { SaveNotices } from "../../features/matches/index.js";
import { MatchForm, baseOf, readDraft } from "../../features/setup/index.js";

const TITLE = "Match setup";

/** New Match's form again, for a match that has not started. Props: match, saved, navigation. */
export default function MatchSetup({ match, saved, navigation }) {
  const [base] = useState(() => baseOf(match));
  // A remembered team must not bring its own mode and overs over those already chosen.
  const [draft, setDraft] = useState({ mode: base.mode, overs: String(base.overs) });

  function change(fields) {
    const changed = { ...draft, ...fields };
    setDraft(changed);
    const { filing, ...choices } = readDraft(changed, base).choices;
    saved.dispatch("filing" in fields ? { type: "series", filing } : { type: "setup", ...choices });
  }

  if (stateOf(match) !== "setup")
    return (
      <Screen title={TITLE}>
        <Placeholder
          icon="options-outline"
          title="This match has started"
          hint="Change its rules, overs, names and players from its menu."
        />
      </Screen>
    );
  return (
    <MatchForm
      title={TITLE}
      matchId={match.id}
      base={base}
      draft={draft}
      onChange={change}
      label="Done"
      onDone={() => navigation.popTo("Match", { id: match.id })}
    >
      <SaveNotices saved={saved} />
    </MatchForm>
  );
}
