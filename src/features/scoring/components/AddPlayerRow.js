import { refusalOf } from "../../../../core/cricket/index.js";
import { Row } from "../../../components/index.js";

/** Props: match, flow, team, `as` ("batter" or "bowler", to answer that prompt too), those of Row. */
export default function AddPlayerRow({ match, flow, team, as, ...props }) {
  const unnamed = { type: "addPlayer", team };
  return (
    <Row
      label="Add a player"
      icon="person-add-outline"
      refusal={refusalOf(match, unnamed)}
      onPress={() =>
        match.setup.mode === "quick"
          ? flow.apply(unnamed)
          : flow.push({ name: "addPlayer", team, as })
      }
      {...props}
    />
  );
}
