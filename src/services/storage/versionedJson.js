import * as v from "valibot";

/**
 * The `initial`, `read` and `write` of a saved value that is stored as `{ format, value }`. Damaged
 * text counts as none, so it is not for matches.
 */
export function versionedJson({ format, schema, initial }) {
  function read(text) {
    try {
      const stored = JSON.parse(text);
      return stored.format > format
        ? { problem: "newer" }
        : { value: v.parse(schema, stored.value) };
    } catch {
      return { value: initial };
    }
  }
  function write(value) {
    const isBlank = JSON.stringify(value) === JSON.stringify(initial);
    return isBlank ? null : JSON.stringify({ format, value });
  }
  return { initial, read, write };
}
