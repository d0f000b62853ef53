import { useState } from "react";
import { raiseTapShield } from "../../components/index.js";
import { Chip } from "../../components/forms/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { MatchForm, blankBase, useMatchDraft } from "../../features/setup/index.js";
import { useSettings } from "../../hooks/useSettings.js";

export default function NewMatch({ route, navigation }) {
  const { matches } = useServices();
  const { draft, change, clear, keepLeftOut } = useMatchDraft();
  const base = blankBase(useSettings());
  const [isLeftOver, setIsLeftOver] = useState(() => Object.keys(draft).length > 0);
  function startAgain() {
    clear();
    setIsLeftOver(false);
  }
  function create({ choices, leftOut }) {
    raiseTapShield();
    const id = matches.create(choices);
    navigation.replace("Match", { id });
    keepLeftOut(id, leftOut);
    clear();
  }
  return (
    <MatchForm
      title="New Match"
      actions={isLeftOver && <Chip label="Start again" className="mr-3" onPress={startAgain} />}
      series={route.params?.series}
      base={base}
      draft={draft}
      onChange={change}
      label="Create"
      onDone={create}
    />
  );
}
