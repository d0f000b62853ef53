import { dequal } from "dequal";
import { createStore } from "zustand/vanilla";
import { stateOf } from "../../../core/cricket/index.js";
import { channelOf, following, isHandedOver, isShared } from "../../../core/live/sharing.js";
import { isErased } from "../../../core/live/snapshot.js";
import { isSameScore } from "../../../core/record/copies.js";
import {
  claiming,
  linkNumberHeard,
  scorersLinkOld,
  seriesLeft,
} from "../../../core/series/links.js";
import { readRow } from "../../../core/series/sharedView.js";
import { busy } from "../live/recordSync.js";
import { planRecords } from "./planRecords.js";
import { idOfJob, isSeriesJob, jobOf } from "./planStore.js";
import { placeOf } from "./seriesCopies.js";
import { createSeriesEdits } from "./seriesEdits.js";

const withTakenOut = (id, isOut) => (plan) =>
  plan.takenOut.includes(id) !== isOut && {
    ...plan,
    seq: plan.seq + 1,
    takenOut: isOut ? [...plan.takenOut, id] : plan.takenOut.filter((each) => each !== id),
  };

/**
 * Keeps this device and the server in step for each shared series, as one of the publisher's jobs.
 * Beside recordSync.js's states, a job can be "lost": the server does not have the series just now.
 * An active one names the scorers' `link` that the server goes by.
 */
export function createSeriesSync({ api, matches, plans, people, views, copies, publisher }) {
  const carryEdits = createSeriesEdits({ plans, people, views, copies });
  const collecting = createStore(() => ({}));
  const records = planRecords({ api, plans });
  const syncPlan = publisher.syncOf(records);
  /** The round in which each series was last brought into step, unless something has changed since. */
  const reconciled = new Map();
  let turn = 0;

  function nudge(id) {
    reconciled.delete(id);
    publisher.check(jobOf(id));
  }

  function takeOut(seriesId, matchId, isOut = true) {
    const { plan } = plans.sharingOf(seriesId);
    if (plan) plans.change(plan, withTakenOut(matchId, isOut));
  }

  /** The matches stay on the device, and are no longer published. */
  async function unpublishMatches(id) {
    for (const { id: matchId } of (await copies.ownIn(id)).filter(({ copy }) => copy.code)) {
      await matches.open(matchId).sync();
      publisher.stopSharing(matchId);
    }
  }

  async function leave(id, { wasStopped } = {}) {
    await unpublishMatches(id);
    plans.saved(id).apply(seriesLeft, wasStopped);
    collecting.setState({ [id]: null });
    views.forget(id);
  }

  /** Resolves to an outcome if the matches could not be collected just now. */
  async function collectAll(id) {
    const list = () => api.members(plans.sharingOf(id).access.code, plans.sharingOf(id).access.key);
    let reply = await list();
    if (reply.status === 404 && (await records.recover(plans.saved(id).current())))
      reply = await list();
    if (reply.status === 404) return undefined;
    if (reply.status !== 200) return busy(reply);
    const takenOut = plans.sharingOf(id).plan?.takenOut ?? [];
    const deleted = await matches.deletedIds();
    for (const [done, given] of reply.body.entries()) {
      collecting.setState({ [id]: { done, total: reply.body.length } });
      const isWanted =
        readRow(given) && !takenOut.includes(given.id) && !deleted.includes(given.id);
      if (isWanted) await copies.collect(id, given);
    }
  }

  /** Reads the series again. Resolves to an outcome if there is no going on from there. */
  async function refresh(id) {
    const { access } = plans.sharingOf(id);
    const reply = await api.read(access.code);
    const isStopped =
      reply.status === 200 ? !reply.body.kind && isErased(reply.body) : reply.body.deleted;
    if (isStopped && access.role === "scorer")
      return leave(id, { wasStopped: true }).then(() => ({}));
    if (![200, 404].includes(reply.status)) return busy(reply);
    if (reply.status === 404 || !views.receive(id, reply.body)) return { state: "lost" };
    if (access.role === "scorer") plans.meet(views.of(id));
    await views.fetchFigures(api, id);
  }

  async function askAsScorer(id, { code, key }) {
    const reply = await api.check(code, key);
    if (reply.status === 200) return { state: "active", heard: reply.body };
    if (![403, 404].includes(reply.status)) return busy(reply);
    const ending = await refresh(id);
    if (!ending && reply.status === 403) plans.saved(id).apply(scorersLinkOld, key);
    return ending ?? {};
  }

  async function attempt(job, options) {
    const id = idOfJob(job);
    await Promise.all([plans.saved(id).sync(), views.load(id)]);
    const { plan, access } = plans.sharingOf(id);
    if (access && (access.isStopping || !plan)) {
      const failure = access.role === "organiser" && (await collectAll(id));
      if (failure) return failure;
      await leave(id);
    }
    const isScorer = plans.sharingOf(id).access?.role === "scorer";
    const { heard, ...outcome } = await syncPlan(job, options).then((published) =>
      isScorer && !published.state ? askAsScorer(id, access) : published
    );
    if (outcome.state !== "active" || !plans.sharingOf(id).access) return outcome;

    if (heard) plans.saved(id).apply(linkNumberHeard, heard.link);
    outcome.link = heard?.link ?? access.number;
    const roundOf = (settled) => `${access.key} ${settled}`;
    if (heard && reconciled.get(id) === roundOf(heard.settled)) return outcome;
    const ending = await refresh(id);
    if (ending) return ending;
    const round = roundOf(views.rawOf(id).settled);
    reconciled.set(id, round);
    try {
      await carryEdits(id);
      await copies.reconcile(id, views.of(id), round);
    } catch (error) {
      reconciled.delete(id);
      throw error;
    }
    return outcome;
  }

  /** So that the overlay, and anyone who watches this scorer, is led on to the new match. */
  async function followLastOwn(match) {
    const own = await copies.ownIn(match.filing.series).catch(() => []);
    const last = own.findLast(({ createdAt, copy }) => copy.code && createdAt < match.createdAt);
    if (last) matches.open(match.id).apply(following, last.id, null);
  }

  function noticeInSeries(match, replaced) {
    const { id, filing } = match;
    const { plan, access } = plans.sharingOf(filing.series);
    const isRefiled = !dequal(placeOf(filing), placeOf(replaced?.filing));
    // A copy from elsewhere brings its own time, or leaves the time alone.
    const isRefiledHere =
      isRefiled && replaced?.history === match.history && replaced.updatedAt !== match.updatedAt;
    if (isRefiledHere && access.role === "organiser") takeOut(filing.series, id, false);
    if (isShared(match) || isHandedOver(match) || stateOf(match) === "setup") return;

    const row = views.of(filing.series)?.rows.find((each) => each.id === id);
    const isScored = Boolean(replaced) && !isSameScore(match, replaced);
    if (row && isRefiledHere) plans.saved(filing.series).apply(claiming, id, true);
    const isOwn = !row && !plan.takenOut.includes(id) && (isScored || isRefiledHere);
    if (!isOwn || access.isStopping) return nudge(filing.series);
    publisher.share(id);
    followLastOwn(match);
  }

  function noticeSaved({ id, match, replaced, inOtherTab }) {
    if (inOtherTab) return;
    if (match === undefined) return plans.sharedIds().forEach(nudge);
    const [now, was] = [match, replaced].map((each) => each?.filing?.series);
    const wasMember =
      channelOf(replaced)?.isMember || views.of(was)?.rows.some((row) => row.id === id);
    const left = was !== now && plans.sharingOf(was).access;
    if (wasMember && left?.role === "organiser") takeOut(was, id);
    // It was published only as part of that series, which may not have heard of it yet.
    if (left && isShared(match)) return publisher.stopSharing(id);
    const { plan, access } = plans.sharingOf(now);
    if (plan && access) noticeInSeries(match, replaced);
  }

  return {
    takeOut,
    nudge,
    leave,
    unpublishMatches,
    collecting,

    jobs: {
      isJob: isSeriesJob,
      attempt,
      /** All of them as the app wakes, and then one in turn. */
      due({ isWaking }) {
        const jobs = plans.sharedIds().map(jobOf);
        return isWaking || jobs.length === 0 ? jobs : [jobs[turn++ % jobs.length]];
      },
    },

    run() {
      plans.loaded().then(() => plans.sharedIds().forEach(views.load));
      const noticeEdits = ({ edits }, was) =>
        edits !== was.edits && plans.sharedIds().forEach(nudge);
      const stops = [
        matches.onSaved(noticeSaved),
        plans.onSharedChange(nudge),
        people.view.subscribe(noticeEdits),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
