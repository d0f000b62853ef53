import { splitGraphemes } from "unicode-segmenter/grapheme";

const SHORT_NUMBER = /^\d{1,2}$/;

const firstLetter = (word) => splitGraphemes(word).next().value.toUpperCase();

/** "SA" for "Shivaji Park Wing A", and "T12" for "Team 12". */
export function initialsOf(name) {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [name];
  const [first, last] = [words[0], words.at(-1)];
  if (words.length === 1) return SHORT_NUMBER.test(first) ? first : firstLetter(first);
  return firstLetter(first) + (SHORT_NUMBER.test(last) ? last : firstLetter(last));
}
