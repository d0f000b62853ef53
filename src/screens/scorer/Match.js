import { stateOf } from "../../../core/cricket/index.js";
import { isHandedOver } from "../../../core/live/sharing.js";
import HandedOver from "./HandedOver.js";
import Players from "./Players.js";
import Scoring from "./Scoring.js";
import Toss from "./Toss.js";

/** The match decides its own screen, so it always opens where it was left and Back goes Home. */
export default function Match(props) {
  const { match } = props;
  if (isHandedOver(match)) return <HandedOver {...props} />;
  if (stateOf(match) !== "setup") return <Scoring {...props} />;
  return match.setup.mode === "detailed" && !match.lineupSet ? (
    <Players {...props} />
  ) : (
    <Toss {...props} />
  );
}
