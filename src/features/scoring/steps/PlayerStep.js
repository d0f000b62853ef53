import { positionOf } from "../../../../core/cricket/index.js";
import { Row, SheetPage } from "../../../components/index.js";

/** What can be done about a batter at the crease or the bowler. */
export default function PlayerStep({ page, match, flow, id }) {
  const isBowler = positionOf(match).current.bowler === id;
  return (
    <SheetPage {...page} title={match.names[id]}>
      <Row
        label="Rename"
        icon="pencil"
        onPress={() => flow.push({ name: "rename", id, closes: true })}
      />
      <Row
        label="Wrong player"
        icon="swap-horizontal"
        detail={`Someone else takes over ${isBowler ? "the balls since this pick" : "this innings"}`}
        onPress={() => flow.push({ name: "replace", id })}
      />
      {isBowler && (
        <Row
          label="Change bowler"
          icon="tennisball-outline"
          detail="Someone else bowls from the next ball"
          onPress={() => flow.push({ name: "bowler" })}
        />
      )}
    </SheetPage>
  );
}
