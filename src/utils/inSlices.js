const SLICE_MS = 25;

/**
 * Awaits `visit` for each item, and resolves to what it gave. Every so often it reports
 * `onProgress({ done, total })` and lets taps and drawing through.
 */
export async function inSlices(items, visit, onProgress) {
  const results = [];
  let sliceBegan = -Infinity;
  for (const item of items) {
    if (performance.now() - sliceBegan > SLICE_MS) {
      onProgress({ done: results.length, total: items.length });
      await new Promise((resolve) => setTimeout(resolve));
      sliceBegan = performance.now();
    }
    results.push(await visit(item));
  }
  return results;
}

export const batchesOf = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size)
  );
