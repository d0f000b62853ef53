import { useEffect, useState } from "react";

const TURN_MS = 12_000;

/** One of these pages, each in its turn. */
export function useTurns(pages) {
  const [turn, setTurn] = useState(0);
  const hasTurns = pages.length > 1;
  useEffect(() => {
    if (!hasTurns) return;
    const tick = setInterval(() => setTurn((last) => last + 1), TURN_MS);
    return () => clearInterval(tick);
  }, [hasTurns]);
  return pages[turn % pages.length];
}

/** The items in pages of at most `most`, all about as full. */
export function inPages(items, most) {
  const count = Math.ceil(items.length / most);
  const size = Math.ceil(items.length / count);
  return Array.from({ length: count }, (_, page) => items.slice(page * size, (page + 1) * size));
}
