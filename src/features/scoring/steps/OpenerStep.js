import { SheetPage } from "../../../components/index.js";
import PlayerChoices from "../components/PlayerChoices.js";

/** Picks an opening batter or bowler. Nothing is recorded until the innings starts. */
export default function OpenerStep({ page, match, flow, title, ids, onChoose }) {
  function choose(id) {
    onChoose(id);
    flow.close();
  }
  return (
    <SheetPage {...page} title={title}>
      <PlayerChoices match={match} flow={flow} ids={ids} onChoose={choose} />
    </SheetPage>
  );
}
