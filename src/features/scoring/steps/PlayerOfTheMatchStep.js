import {
  PLAYER_OF_THE_MATCH,
  contributionText,
  contributionsOf,
  scoreboardOf,
  suggestedPlayer,
  teamOf,
} from "../../../../core/cricket/index.js";
import { SheetPage } from "../../../components/index.js";
import { TickRow } from "../../lists/index.js";

export default function PlayerOfTheMatchStep({ page, match, names, flow }) {
  const board = scoreboardOf(match);
  const places = contributionsOf(board);
  const suggested = suggestedPlayer(places, board.winner);
  const isFirst = ({ id }) => Number(id === suggested);
  const ordered = places.sort((a, b) => isFirst(b) - isFirst(a) || b.points - a.points);
  const detailOf = (place) =>
    [
      place.id === suggested && "The app's pick",
      board.teams[teamOf(place.id)],
      contributionText(place, board),
    ]
      .filter(Boolean)
      .join(" · ");
  // Going back to the suggestion lets it follow corrections again.
  const choose = (id) =>
    flow.choose({ type: "playerOfTheMatch", player: id === suggested ? null : id });
  return (
    <SheetPage {...page} title={PLAYER_OF_THE_MATCH}>
      {ordered.map((place) => (
        <TickRow
          key={place.id}
          role="radio"
          name={names[place.id]}
          detail={detailOf(place)}
          isTicked={place.id === board.playerOfTheMatch?.id}
          onPress={() => choose(place.id)}
        />
      ))}
    </SheetPage>
  );
}
