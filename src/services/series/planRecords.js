import { channelOf, passedOnOf } from "../../../core/live/sharing.js";
import { accessOf } from "../../../core/series/links.js";
import { readSeriesView } from "../../../core/series/sharedView.js";
import { idOfJob } from "./planStore.js";

/** A plan as the subject of a live record, under its job's name. See live/recordSync.js. */
export const planRecords = ({ api, plans }) => ({
  open: (job) => plans.saved(idOfJob(job)),

  writeOf(kept) {
    const { plan, history, device } = kept;
    const { code, scorersKey: key, number: link } = accessOf(kept);
    const identity = { matchId: plan.id, code, seq: device.seq, publisherId: device.publisher.id };
    return {
      snapshot: { ...identity, plan, history },
      log: JSON.stringify(passedOnOf(kept)),
      more: { series: { key, link, takenOut: plan.takenOut } },
    };
  },

  async meet(job) {
    const id = idOfJob(job);
    const { status, body } = await api.read(plans.sharingOf(id).access.code);
    if (status !== 200) throw new Error("The series could not be read.");
    const view = readSeriesView(body);
    if (view?.plan.id !== id) return undefined;
    return plans.meet(view) ? "rival" : "newer";
  },

  /** The organiser's link was replaced here, and the server still goes by an earlier one. */
  async recover(kept) {
    const { code, publishToken } = channelOf(kept);
    for (const former of kept.link.formerTokens) {
      const { status } = await api.takeOver(code, { publishToken }, former);
      if (status !== 404) return true;
    }
    return false;
  },
});
