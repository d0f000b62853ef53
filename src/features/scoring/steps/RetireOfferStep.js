import { RULES, dueToRetire, positionOf } from "../../../../core/cricket/index.js";
import { Button } from "../../../components/index.js";
import PromptPage from "../components/PromptPage.js";

/** The prompt when a batter reaches the match's score for retiring. */
export default function RetireOfferStep({ page, match, names, flow, notice }) {
  const position = positionOf(match);
  const player = dueToRetire(position);
  const { runs, balls } = position.current.batting.get(player);
  return (
    <PromptPage
      {...page}
      match={match}
      flow={flow}
      notice={notice}
      title={`Retire ${names[player]}?`}
      subtitle={`${runs} (${balls}). ${RULES.retireAt.text(match.setup.rules.retireAt)}`}
    >
      <Button label="Bat on" variant="outline" onPress={() => flow.choose({ type: "batOn" })} />
      <Button
        label="Retire not out"
        onPress={() => flow.choose({ type: "retire", player, dismissal: "retired not out" })}
      />
    </PromptPage>
  );
}
