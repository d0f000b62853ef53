/**
 * Like `useMemo`, but shared by all screens. It keeps the latest answer for each first argument, an
 * object, for as long as that object lives.
 */
export function keepingLatest(work) {
  const latest = new WeakMap();
  return (key, ...rest) => {
    if (!latest.get(key)?.rest.every((value, at) => value === rest[at]))
      latest.set(key, { rest, answer: work(key, ...rest) });
    return latest.get(key).answer;
  };
}
