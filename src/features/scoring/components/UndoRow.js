import { describe, refusalOf, undoTarget } from "../../../../core/cricket/index.js";
import { Row } from "../../../components/index.js";

/** Undo, away from the pad. Props: match, flow. */
export default function UndoRow({ match, flow, className }) {
  const target = undoTarget(match);
  return (
    <Row
      label="Undo"
      icon="arrow-undo"
      instant
      className={className}
      detail={target && describe(target)}
      refusal={refusalOf(match, { type: "undo" })}
      onPress={() => flow.choose({ type: "undo" })}
    />
  );
}
