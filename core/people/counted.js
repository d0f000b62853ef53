// Which matches players' figures come from, so that the device's list agrees with each series' own.
import { standingsOf } from "../series/standings.js";

/**
 * From the device's `digests` and its series, as `seriesAmong` gives them. Gives `all` the digests,
 * oldest first, with those that other phones scored in a shared series, and `bySeries`, each series'
 * `{ plan, digests }` under any of its ids. They bear their series' and teams' present names, and a
 * fixture scored twice is there once.
 */
export function countedAmong(digests, { list, byId, byMatch }) {
  const counted = new Map(
    list.map(({ plan, digests: own }) => {
      const filed = standingsOf(plan, own).digests.map((digest) => ({
        ...digest,
        filing: { ...digest.filing, series: plan.id, name: plan.name },
      }));
      return [plan, { plan, digests: filed }];
    })
  );
  const inSeries = new Map(
    [...counted.values()].flatMap((series) => series.digests.map((digest) => [digest.id, digest]))
  );
  const unfiled = (digest) => (digest.filing ? { ...digest, filing: null } : digest);
  const here = digests.flatMap((digest) =>
    byMatch.has(digest.id) ? (inSeries.get(digest.id) ?? []) : unfiled(digest)
  );
  const held = new Set(digests.map(({ id }) => id));
  const elsewhere = [...inSeries.values()].filter(({ id }) => !held.has(id));
  return {
    all: [...here, ...elsewhere].sort((one, other) => one.createdAt - other.createdAt),
    bySeries: new Map([...byId].map(([id, { plan }]) => [id, counted.get(plan)])),
  };
}
