// Entries as short rows of numbers: the index of the entry's type, then its fields in order,
// without trailing zeros.

/** A kind of cell turns a field's value into a number and back. */
export const oneOf = (...values) => ({
  pack: (value) => values.indexOf(value),
  unpack(cell) {
    if (!(cell in values)) throw new RangeError(`${cell} is not a known choice`);
    return values[cell];
  },
});
export const FLAG = oneOf(false, true);
export const NUMBER = { pack: (value) => value, unpack: (cell) => cell };
export const NUMBER_OR_NULL = { pack: (value) => value ?? 0, unpack: (cell) => cell || null };

/** `layouts` gives each type's fields and their kinds. `unpack` throws on a row that is none. */
export function rowFormat(layouts) {
  const types = Object.keys(layouts);
  const fields = Object.values(layouts).map(Object.entries);
  return {
    pack(entry) {
      const layout = types.indexOf(entry.type);
      const cells = fields[layout].map(([name, kind]) => kind.pack(entry[name]));
      while (cells.at(-1) === 0) cells.pop();
      return [layout, ...cells];
    },
    unpack([layout, ...cells]) {
      const entry = { type: types[layout] };
      fields[layout].forEach(
        ([name, kind], index) => (entry[name] = kind.unpack(cells[index] ?? 0))
      );
      return entry;
    },
  };
}
