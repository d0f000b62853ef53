import { dequal } from "dequal";
import { hasEnded } from "../../../core/digest/digest.js";
import { hasPassed, joined, latestState } from "../../../core/record/history.js";
import { filingIn } from "../../../core/series/filing.js";
import { claiming } from "../../../core/series/links.js";
import { hasOutgrown } from "../../../core/series/sharedView.js";
import { newLine } from "../randomIds.js";
import { matchIn } from "../live/matchRecords.js";

/** Where in its series a filing puts a match. */
export const placeOf = (filing) => ({ ...filing, name: null });

/** Moves whole matches between a shared series and this device, by the rule for any two copies. */
export function createSeriesCopies({ api, matches, plans, inbox, handOver, publisher, digests }) {
  const tried = new Set();

  /** True only the first time, so that what the server will not have is not offered for ever. */
  function isFirstTry(...what) {
    const key = JSON.stringify(what);
    return !tried.has(key) && Boolean(tried.add(key));
  }

  /** A row's scorer can write any id and any filing, and neither may reach another series' match. */
  async function belonging(plan, { id }, match) {
    const { match: held } = await matches.read(id);
    const isElsewhere = held?.filing && held.filing.series !== plan.id;
    return match && !isElsewhere ? { ...match, id, filing: filingIn(plan, placeIn(match)) } : null;
  }
  const placeIn = ({ filing }) => {
    const { series, name, ...place } = filing ?? {};
    return place;
  };

  /** Stores the server's copy of a row's match. Rejects if the server or the device fails. */
  async function collect(seriesId, row) {
    const { plan, access } = plans.sharingOf(seriesId);
    const reply = await api.readOffer(row.code, access.key);
    if (![200, 404].includes(reply.status)) throw new Error("The match could not be collected.");
    const copy = await belonging(plan ?? { id: seriesId, name: "" }, row, matchIn(reply).match);
    if (!copy) return;
    const filing = row.isDropped || !plan ? null : copy.filing;
    const isClaimed = access.claimed.includes(row.id);
    const finish = (kept) =>
      isClaimed || dequal(kept.filing, filing) ? kept : { ...kept, filing };
    await inbox.receive(row.id, copy, { finish });
  }

  /** Resolves as hand-over's `takeOver` does. `copyFrom(reply)` is the match to go on from. */
  function takeOver(
    seriesId,
    row,
    { leads = true, copyFrom = (reply) => matchIn(reply).match } = {}
  ) {
    const { plan, access } = plans.sharingOf(seriesId);
    const copyOf = async (reply) => belonging(plan, row, await copyFrom(reply));
    return handOver.takeOver({ code: row.code, key: access.key }, { leads, copyOf });
  }

  /** Takes the match over, and goes back to one of the logs that the server has kept of it. */
  function putBack(seriesId, row, log) {
    async function copyFrom(reply) {
      const { match } = matchIn({ body: { match: log } });
      const { match: held } = await matches.read(row.id);
      const { state } = reply.body;
      // What the device holds is passed through only if it is the version that is being replaced.
      const replaced = held && hasPassed(held.history, state) ? held.history : [state];
      return (
        match && { ...match, history: [match.history, replaced].reduce(joined, [[newLine(), 1]]) }
      );
    }
    return takeOver(seriesId, row, { copyFrom });
  }

  /** What the server lacks of one of this device's matches. */
  async function offer(seriesId, own, row, round) {
    const { access } = plans.sharingOf(seriesId);
    const { code, history, isHandedOver } = own.copy;
    if (isHandedOver || own.state === "setup" || (row && row.code === code)) return;
    const isClaimed = Boolean(row && access.claimed?.includes(own.id)) && hasEnded(row.digest);
    const mayTake = row && (hasEnded(row.digest) ? access.role === "organiser" : hasEnded(own));
    const wantsIt = isClaimed || (mayTake && hasOutgrown(own, row));
    if (row && !code && !wantsIt) return;
    if (!isFirstTry(own.id, latestState(history), own.filing, round)) return;

    if (code) return publisher.sendAgain(own.id);
    await matches.open(own.id).sync();
    if (!row) return publisher.shareSpare(own.id);
    const { problem } = await takeOver(seriesId, row, { leads: false });
    if (!["unreachable", "limited", "storage"].includes(problem))
      return plans.saved(seriesId).apply(claiming, own.id, false);
    tried.clear();
    throw new Error("The match could not be taken over.");
  }

  const lacks = (own, row) =>
    !own ||
    (own.copy.code !== row.code &&
      !(
        hasPassed(own.copy.history, row.state) &&
        dequal(placeOf(own.filing), placeOf(row.digest.filing))
      ));

  /** The digests of this device's matches in the series. */
  async function ownIn(seriesId) {
    const { status, digests: all } = await digests.load();
    if (status === "failed") throw new Error("The matches could not be read.");
    return all.filter(({ filing }) => filing?.series === seriesId);
  }

  return {
    takeOver,
    putBack,
    collect,
    ownIn,

    /**
     * Sends what the series lacks, and for the organiser collects each match that has ended. Nothing
     * is offered twice in one `round`. Rejects if it has to be tried again.
     */
    async reconcile(seriesId, view, round) {
      const { plan, access } = plans.sharingOf(seriesId);
      const isIn = ({ id }) => !plan.takenOut.includes(id) && !view.plan.takenOut.includes(id);
      const own = new Map((await ownIn(seriesId)).filter(isIn).map((each) => [each.id, each]));
      const rows = new Map(view.rows.filter(isIn).map((row) => [row.id, row]));
      for (const each of own.values()) await offer(seriesId, each, rows.get(each.id), round);
      if (access.role !== "organiser") return;
      for (const row of rows.values()) {
        const key = JSON.stringify([row.code, row.rev]);
        if (!hasEnded(row.digest) || !lacks(own.get(row.id), row) || tried.has(key)) continue;
        await collect(seriesId, row);
        tried.add(key);
      }
    },
  };
}
