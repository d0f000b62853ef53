import { comingInnings, otherTeam, positionOf, refusalOf } from "../../../../core/cricket/index.js";
import { SheetPage } from "../../../components/index.js";
import PlayerChoices from "../components/PlayerChoices.js";

/** Picks an opening batter or bowler for the innings that is yet to start. */
export default function OpenerStep({ page, match, flow, part, title }) {
  const position = positionOf(match);
  const { team } = comingInnings(position);
  return (
    <SheetPage {...page} title={title}>
      <PlayerChoices
        match={match}
        flow={flow}
        ids={position.sides[part === "bowler" ? otherTeam(team) : team]}
        refusalOf={(player) => refusalOf(match, { type: "opener", part, player })}
        onChoose={(player) => flow.choose({ type: "opener", part, player })}
      />
    </SheetPage>
  );
}
