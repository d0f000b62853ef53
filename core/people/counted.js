// Which matches players' figures come from, so that the device's list agrees with each series' own.
import { seriesAmong } from "../series/membership.js";
import { standingsOf } from "../series/standings.js";

/**
 * `all` the digests, oldest first, and `bySeries`, each series' `{ plan, digests }` under any of its
 * ids. They bear their series' and teams' present names, and a fixture scored twice is there once.
 */
export function countedAmong(plans, digests, deleted) {
  const { list, byId, byMatch } = seriesAmong(plans, digests, deleted);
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
  return {
    all: digests.flatMap((digest) =>
      byMatch.has(digest.id) ? (inSeries.get(digest.id) ?? []) : unfiled(digest)
    ),
    bySeries: new Map([...byId].map(([id, { plan }]) => [id, counted.get(plan)])),
  };
}
