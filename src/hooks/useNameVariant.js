import { useTextScale } from "../components/index.js";
import { LARGE_TEXT, hasLongWord } from "../theme/text.js";

/** Returns `(name, usual) => variant` for a Label: a small one where large text would break a word. */
export function useNameVariant() {
  const isLarge = useTextScale() >= LARGE_TEXT;
  return (name, usual = "heading") => (isLarge && hasLongWord(name) ? "small" : usual);
}
