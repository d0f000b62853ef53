/**
 * The `initial`, `read` and `write` of a saved value that is stored as `{ format, value }`. It is
 * for what the user can easily do again, so damaged text counts as none.
 */
export function versionedJson({ format, schema, initial }) {
  function read(text) {
    try {
      const stored = JSON.parse(text);
      return stored.format > format ? { problem: "newer" } : { value: schema.parse(stored.value) };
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
