// What a user has said by hand about who is who. An edit changes no match, and can be taken back.
import * as v from "valibot";

const ids = v.pipe(v.array(v.string()), v.minLength(1));
const edit = (kind, fields) =>
  v.object({
    id: v.string(),
    kind: v.literal(kind),
    names: v.array(v.string()),
    takenBack: v.boolean(),
    ...fields,
  });

/**
 * Oldest first. `names` are those that the people had at the time, to say what was done.
 * - join: the `ids` are one person
 * - apart: each of the `groups` of ids is one person, and no two are the same
 * - split: the `places`, each `[match id, place id, person id]`, go to the person `to`, who is not
 *   the one with the ids `kept`
 * - rename: the person with these `ids` is shown as the second name in place of the first
 */
export const editsSchema = v.array(
  v.variant("kind", [
    edit("join", { ids }),
    edit("apart", { groups: v.array(ids) }),
    edit("split", {
      kept: ids,
      to: v.string(),
      places: v.array(v.strictTuple([v.string(), v.string(), v.string()])),
    }),
    edit("rename", { ids }),
  ])
);

const namesOf = (people) => people.map(({ name }) => name);

// These take people of a roster (roster.js). Whoever stores the edit gives it an `id`.

export const joining = (people) => ({
  kind: "join",
  names: namesOf(people),
  ids: people.flatMap((person) => person.ids),
});

export const tellingApart = (people) => ({
  kind: "apart",
  names: namesOf(people),
  groups: people.map((person) => person.ids),
});

/** `other` is `{ id, name }` of someone known, or of someone new. */
export const splitting = (person, appearances, other) => ({
  kind: "split",
  names: namesOf([person, other]),
  kept: person.ids,
  to: other.id,
  places: appearances.map(({ digest, place }) => [digest.id, place.id, place.person]),
});

export const renaming = (person, name) => ({
  kind: "rename",
  names: [person.name, name],
  ids: person.ids,
});

export const standing = (edits) => edits.filter(({ takenBack }) => !takenBack);

/** Every id that the edit speaks of. */
export const idsIn = ({ ids: listed = [], groups = [], kept = [], to = [] }) =>
  [listed, groups.flat(), kept, to].flat();

/** The edits that bear on these people's ids, also by way of other edits. */
export function editsTouching(edits, ids) {
  const known = new Set(ids);
  const found = new Set();
  const isNew = (one) => !found.has(one) && idsIn(one).some((id) => known.has(id));
  for (let next = edits.find(isNew); next; next = edits.find(isNew)) {
    found.add(next);
    if (next.kind !== "apart") idsIn(next).forEach((id) => known.add(id));
  }
  return edits.filter((one) => found.has(one));
}

/** This id, and all that were joined with it by hand. */
export function joinedWith(edits, id) {
  const joins = standing(edits).filter(({ kind }) => kind === "join");
  return [id, ...editsTouching(joins, [id]).flatMap(idsIn)];
}

/** An edit that is taken back stays as a mark, so that an older backup cannot bring it again. */
export const withTakenBack = (edits, id) =>
  edits.map((one) => (one.id === id ? { ...one, takenBack: true } : one));

export function mergeEdits(own, others) {
  const merged = new Map(own.map((one) => [one.id, one]));
  for (const one of others) if (!merged.has(one.id) || one.takenBack) merged.set(one.id, one);
  return [...merged.values()];
}
