import { useStore } from "zustand";
import { raiseTapShield } from "../../components/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { MatchForm, blankBase } from "../../features/setup/index.js";
import { useSettings } from "../../hooks/useSettings.js";

export default function NewMatch({ navigation }) {
  const { matches, matchDraft } = useServices();
  const draft = useStore(matchDraft.view, ({ value }) => value);
  const base = blankBase(useSettings());
  function create(choices) {
    raiseTapShield();
    navigation.replace("Match", { id: matches.create(choices) });
    matchDraft.change(() => ({}));
  }
  return (
    <MatchForm
      title="New Match"
      base={base}
      draft={draft}
      onChange={(fields) => matchDraft.change((old) => ({ ...old, ...fields }))}
      label="Create"
      onDone={create}
    />
  );
}
