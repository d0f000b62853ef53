// Fields that are saved as they are typed pass through text that nobody meant: "60" passes "6", and
// rubbing out "Ravi" passes "R". Refused text must bring back the last value that was meant.

/** Whether `longer` is `shorter` with letters put in. */
function holds(longer, shorter) {
  let found = 0;
  for (let at = 0; at < longer.length; at += 1) if (longer[at] === shorter[found]) found += 1;
  return found >= shorter.length;
}

/**
 * Follows a field as its text goes from `shown` to `text`. `typing` is what this gave last time, or
 * nothing for a field that was just entered, and `saved` is what is saved now. The answer's
 * `fallback` is what to save if the text is refused.
 */
export function afterEdit(typing, { shown, text, saved }) {
  const shrinks = holds(shown, text);
  const carriesOn = typing && (holds(text, shown) || (shrinks && typing.shrinks));
  return { shrinks, fallback: carriesOn ? typing.fallback : saved };
}
