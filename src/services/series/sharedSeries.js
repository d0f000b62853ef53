import * as v from "valibot";
import { deviceStateSchema } from "../../../core/record/deviceState.js";
import {
  joinedAsOrganiser,
  joinedAsScorer,
  organisersLinkKept,
  organisersLinkReplaced,
  scorersLinkReplaced,
  seriesRecoded,
  seriesShared,
  stopNoticed,
  stopping,
} from "../../../core/series/links.js";
import { readRow, readSeriesView } from "../../../core/series/sharedView.js";
import { newChannel, newSecret } from "../randomIds.js";
import { matchIn } from "../live/matchRecords.js";
import { jobOf } from "./planStore.js";
import { createSeriesCopies } from "./seriesCopies.js";
import { createSeriesSync } from "./seriesSync.js";
import { createSeriesViews } from "./seriesViews.js";

const PROBLEMS = { 404: "unknown", 429: "limited" };

const problemIn = ({ status }) => ({ problem: PROBLEMS[status] ?? "unreachable" });
const orUnreachable =
  (call) =>
  (...args) =>
    call(...args).catch(() => ({ problem: "unreachable" }));

const passedOnIn = (text) => v.parse(deviceStateSchema, JSON.parse(text));

/**
 * All that a user can do with a shared series. A device's part in one is the `access` of its plan's
 * state (planStore.js), `view` is what the server last showed (seriesViews.js), and the publisher's
 * view says how its `jobOf(id)` is going. A call that needs the server can resolve to `{ problem }`:
 * "unknown", "limited", "unreachable", "newer" or "storage".
 */
export function createSharedSeries(services) {
  const { api, plans, publisher, seriesMatches, follow, followed } = services;
  const views = createSeriesViews(services);
  const copies = createSeriesCopies(services);
  const sync = createSeriesSync({ ...services, views, copies });
  publisher.serve(sync.jobs);
  const apply = (id, ...transition) => plans.saved(id).apply(...transition);

  /** What a link leads to: its `role`, the series' `view`, and how many `own` matches would join it. */
  async function look({ code, key }) {
    const [offer, read] = await Promise.all([api.readOffer(code, key), api.read(code)]);
    const failed = [offer, read].find(({ status }) => status !== 200);
    if (failed || !offer.body.role) return failed ? problemIn(failed) : { problem: "unknown" };
    const view = readSeriesView(read.body);
    if (!view) return { problem: "newer" };
    await plans.loaded();
    const listed = new Set(view.rows.map(({ id }) => id));
    const isToGo = ({ id, state, copy }) =>
      !listed.has(id) &&
      !view.plan.takenOut.includes(id) &&
      state !== "setup" &&
      !copy.isHandedOver;
    const own = (await copies.ownIn(view.plan.id)).filter(isToGo);
    const { access } = plans.sharingOf(view.plan.id);
    const isOrganiserHere = access?.role === "organiser" && !access.isOld;
    const isJoined =
      (isOrganiserHere && offer.body.role === "scorer") ||
      (access?.code === code && access.key === key);
    return { ...offer.body, view, raw: read.body, own: own.length, isJoined };
  }

  /** Resolves to whether all that a fixture needs is on the disk, for use offline. */
  async function isSaved(id) {
    await plans.saved(id).flush();
    return (await views.flush(id)) && !plans.saved(id).hasUnsavedChanges();
  }

  /** Home shows such a series' matches already, and Following would show them a second time. */
  function unfollowOwn() {
    const held = Object.values(views.view.getState()).filter(Boolean);
    const codes = new Set(held.flatMap((view) => [view, ...view.rows]).map(({ code }) => code));
    const listed = followed.view.getState().value ?? [];
    listed.forEach(({ code }) => codes.has(code) && followed.remove(code));
  }

  /** Resolves to the series' `id`, and whether it `isSaved`. */
  async function join(link) {
    const { problem, role, view, raw, isJoined, ...told } = await look(link);
    if (problem) return { problem };
    const { id } = view.plan;
    const saved = plans.saved(id);
    await Promise.all([saved.sync(), views.load(id)]);
    if (!isJoined) {
      if (!(await plans.welcome(view))) return { problem: "storage" };
      // A match's record stays in the series that took it, so under a new code it needs a new one.
      const { access } = plans.sharingOf(id);
      if (access && access.code !== link.code) await sync.unpublishMatches(id);
      views.receive(id, raw);
      if (role === "scorer") apply(id, joinedAsScorer, link);
      else apply(id, joinedAsOrganiser, link, { ...passedOnIn(told.match), number: told.link });
      await views.fetchFigures(api, id).catch(() => {});
    }
    return { id, isSaved: await isSaved(id) };
  }

  /**
   * For the organiser: each match as a row, with the scorers' `link` that started or took it (null
   * for the organiser's), whether it `wasTaken` over, and whether its scorer deleted it: `isDropped`.
   * A row that cannot be read has no `digest`.
   */
  async function review(id) {
    const { code, key } = plans.sharingOf(id).access;
    const reply = await api.members(code, key);
    if (reply.status !== 200) return problemIn(reply);
    return { rows: reply.body.map((row) => ({ ...row, digest: readRow(row)?.digest })) };
  }

  /** For the organiser: `{ versions }` of a row's match to put back, oldest first, each `{ match, log }`. */
  async function keptOf(id, row) {
    const reply = await api.readOffer(row.code, plans.sharingOf(id).access.key);
    if (reply.status !== 200) return problemIn(reply);
    const { kept, match: latest } = reply.body;
    const logs = [...kept.map(({ log }) => log), ...(row.isDropped ? [latest] : [])];
    const read = logs.map((log) => ({ log, match: matchIn({ body: { match: log } }).match }));
    return { versions: read.filter(({ match }) => match?.device.publisher) };
  }

  return {
    view: views.view,
    jobOf,
    isSaved,

    /** By a series' id, how many of the `total` matches are `done` on the way to its stop. */
    collecting: sync.collecting,

    run() {
      const later = () => Promise.resolve().then(unfollowOwn);
      const stops = [sync.run(), views.view.subscribe(later), followed.view.subscribe(later)];
      return () => stops.forEach((stop) => stop());
    },

    look: orUnreachable(look),
    join: orUnreachable(join),
    review: orUnreachable(review),
    keptOf: orUnreachable(keptOf),

    /** These two resolve as hand-over's `takeOver` does. */
    takeOver: (id, row) => copies.takeOver(id, row),
    putBack: (id, row, { log }) => copies.putBack(id, row, log),

    /** Starts publishing the series and all its matches. */
    share(plan) {
      plans.keepBlank(plan);
      apply(plan.id, seriesShared, newChannel());
    },

    /** Collects every match, and then erases them and the plan from the server. */
    stop: (id) => apply(id, stopping),

    /** Its matches stay on the device. A scorer who has none has no use for the plan either. */
    async leave(id) {
      const isScorer = plans.sharingOf(id).access?.role === "scorer";
      await sync.leave(id);
      if (isScorer && (await copies.ownIn(id)).length === 0) await plans.choose(id, null);
    },
    dismissStop: (id) => apply(id, stopNoticed),

    /** For an organiser whose code the server refuses. */
    async changeCode(id) {
      if (!plans.sharingOf(id).access?.isOld) return;
      await sync.unpublishMatches(id);
      apply(id, seriesRecoded, newChannel());
    },
    noteLinkKept: (id) => apply(id, organisersLinkKept),
    replaceScorersLink: (id) => apply(id, scorersLinkReplaced),
    replaceOrganisersLink: (id) => apply(id, organisersLinkReplaced, newSecret()),

    /** Erases the match from the server for good. A copy on this device stays, in no series. */
    async takeOut(id, matchId) {
      sync.takeOut(id, matchId);
      await seriesMatches.refile(matchId, (filing) => (filing.series === id ? null : filing));
    },

    /** Keeps `view` live, ball by ball, until the function that it returns is called. */
    follow(id, code) {
      const follower = follow(code);
      const stopListening = follower.view.subscribe(({ series: raw, snapshot }) => {
        const { settled } = views.rawOf(id) ?? {};
        if (!plans.sharingOf(id).access) return;
        if (raw) views.receive(id, raw);
        if (raw ? raw.settled !== settled : snapshot) sync.nudge(id);
      });
      const stop = follower.run();
      return () => [stopListening, stop].forEach((each) => each());
    },
  };
}
