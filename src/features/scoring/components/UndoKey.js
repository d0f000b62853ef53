import { describeBriefly, undoTarget } from "../../../../core/cricket/index.js";
import CaptionedKey from "./CaptionedKey.js";

/** What Undo would take back, in a word or two, or null. */
export function undoTextOf(match) {
  const target = undoTarget(match);
  return target && describeBriefly(target);
}

/** Props: text (from `undoTextOf`), onUndo(action). */
export default function UndoKey({ text, onUndo }) {
  return (
    <CaptionedKey
      label="Undo"
      kind="tool"
      caption={text}
      hint={text ? `Takes back: ${text}` : undefined}
      disabled={!text}
      onPress={() => onUndo({ type: "undo" })}
    />
  );
}
