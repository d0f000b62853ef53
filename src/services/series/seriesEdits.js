import { dequal } from "dequal";
import { editsTouching, mergeEdits } from "../../../core/people/edits.js";

/** Keeps the organiser's word on who is who in the plan, where everyone counts players by it. */
export function createSeriesEdits({ plans, people, views, copies }) {
  return async function carryEdits(id) {
    const { plan, access } = plans.sharingOf(id);
    if (!plan || access?.role !== "organiser") return;
    await people.sync();
    // So that a new phone of the organiser's can take them back.
    if (!dequal(mergeEdits(people.edits(), plan.edits), people.edits())) people.adopt(plan.edits);
    if (people.edits().length === 0) return;

    const digests = [...(await copies.ownIn(id)), ...views.of(id).rows.map(({ digest }) => digest)];
    const places = [digests.map((each) => each.places), plan.teams.map(({ squad }) => squad)];
    const ids = places.flat(2).map(({ person }) => person);
    const touching = new Set(editsTouching(people.edits(), ids));
    plans.change(plan, (latest) => {
      const isIn = (edit) => latest.edits.some((each) => each.id === edit.id);
      const due = people
        .edits()
        .filter((one) => isIn(one) || (touching.has(one) && !one.takenBack));
      const edits = mergeEdits(latest.edits, due);
      return !dequal(edits, latest.edits) && { ...latest, seq: latest.seq + 1, edits };
    });
  };
}
