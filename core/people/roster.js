// Who is who over a set of matches. Ids are joined by hand or by rule, and never on a likeness.
import { teamOf } from "../cricket/sides.js";
import { standing } from "./edits.js";
import { personKey, teamKey } from "./keys.js";

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** A season repeats a few names thousands of times. */
function remembering(valueOf) {
  const known = new Map();
  return (text) => known.get(text) ?? known.set(text, valueOf(text)).get(text);
}

/** Gives a function from each id to one that stands for all that the `lists` link it with. */
function linking(lists) {
  const parents = new Map();
  function rootOf(id) {
    let root = id;
    while (parents.has(root)) root = parents.get(root);
    if (root !== id) parents.set(id, root);
    return root;
  }
  for (const [first, ...others] of lists) {
    for (const id of others)
      if (rootOf(id) !== rootOf(first)) parents.set(rootOf(id), rootOf(first));
  }
  return rootOf;
}

const GROUPS = {
  join: ({ ids }) => [ids],
  apart: ({ groups }) => groups,
  split: ({ kept, to }) => [kept, [to]],
  rename: () => [],
};

const ofKind = (edits, kind) => edits.filter((edit) => edit.kind === kind);

/** Gives `(digest, place) => { name, person }`: who has a place after the splits. */
function afterSplits(edits) {
  const moves = groupBy(
    ofKind(edits, "split").flatMap(({ places, to, names }) =>
      places.map(([match, at, from]) => ({ match, at, from, person: to, name: names[1] }))
    ),
    ({ match }) => match
  );
  return (digest, place) =>
    moves.get(digest.id)?.findLast(({ at, from }) => at === place.id && from === place.person) ??
    place;
}

/** Each named place, oldest first, with the `id` and `name` that the edits give it. */
function appearancesIn(digests, edits, whoHas, keyOf) {
  const renames = groupBy(
    ofKind(edits, "rename").flatMap(({ ids, names }) => ids.map((id) => [id, ...names])),
    ([id]) => id
  );
  const renamed = (name, [, was, now]) => (keyOf(was) === keyOf(name) ? now : name);

  const appearances = [];
  for (const digest of digests) {
    for (const place of digest.places) {
      if (!place.person) continue;
      const { person: id, name: typed } = whoHas(digest, place);
      const name = renames.get(id)?.reduce(renamed, typed) ?? typed;
      appearances.push({ digest, place, id, name, typed, team: digest.teams[teamOf(place.id)] });
    }
  }
  return appearances;
}

/** For each name in each team, and in each series whose sides change, the holders who had it. */
function namesakesIn(holders, keyOf, mixedSeriesOf) {
  const clubOf = remembering((team) => teamKey(team) ?? "");
  const tagged = [];
  for (const [holder, appearances] of holders) {
    const tags = new Set();
    let last = {};
    for (const { digest, name, typed, team } of appearances) {
      const series = mixedSeriesOf(digest);
      if (typed === last.typed && team === last.team && series === last.series) continue;
      last = { typed, team, series };
      for (const key of [keyOf(name), keyOf(typed)]) {
        if (clubOf(team)) tags.add(`${key} team ${clubOf(team)}`);
        if (series) tags.add(`${key} series ${series}`);
      }
    }
    tags.forEach((tag) => tagged.push({ tag, holder }));
  }
  return [...groupBy(tagged, ({ tag }) => tag).values()]
    .filter((group) => group.length > 1)
    .map((group) => group.map(({ holder }) => holder));
}

/** Whether two of these lists of appearances are of one match. */
export function anyHaveMet(lists) {
  const seen = new Map();
  const isMeeting = (list, { digest }) =>
    (seen.get(digest) ?? seen.set(digest, list).get(digest)) !== list;
  return lists.some((list) => list.some((appearance) => isMeeting(list, appearance)));
}

/** Those of one name who may be one person, and whom nobody has told apart. */
function doublesAmong(people, { keyOf, areToldApart, shareATeam }) {
  const mayBeOne = (one, other) =>
    one !== other &&
    !areToldApart([one, other]) &&
    (shareATeam(one, other) || !anyHaveMet([one.appearances, other.appearances]));
  return [...groupBy(people, ({ name }) => keyOf(name)).values()]
    .map((group) => group.filter((one) => group.some((other) => mayBeOne(one, other))))
    .filter((group) => group.length > 0);
}

/**
 * The people of some digests, which come oldest first.
 * - edits: what was said by hand (edits.js)
 * - mixedSeriesOf(digest): the id of its series if that one's sides change, else null
 *
 * Returns `people`, `byId`, which finds a person by any of their ids, `personAt(digest, place)`, and
 * `doubles`, lists of those who may be one. A person is `{ id, ids, name, team, appearances }`, as
 * of their latest match, and an appearance `{ digest, place, id, name, typed, team }`, where
 * `typed` is the name before any rename.
 */
export function rosterOf(digests, { edits: allEdits = [], mixedSeriesOf = () => null } = {}) {
  const edits = standing(allEdits);
  const keyOf = remembering(personKey);
  const whoHas = afterSplits(edits);
  const appearances = appearancesIn(digests, edits, whoHas, keyOf);

  // A holder is one id, or several that were joined by hand.
  const handGroups = edits.map((edit) => GROUPS[edit.kind](edit));
  const holderOf = linking(handGroups.flat());
  const holders = groupBy(appearances, ({ id }) => holderOf(id));
  const toldApart = handGroups
    .filter((groups) => groups.length > 1)
    .map((groups) => new Set(groups.map(([id]) => holderOf(id))));

  const canBeOne = (group) =>
    !toldApart.some((apart) => group.filter((holder) => apart.has(holder)).length > 1) &&
    !anyHaveMet(group.map((holder) => holders.get(holder)));
  const namesakes = namesakesIn(holders, keyOf, mixedSeriesOf);
  const linked = groupBy(holders.keys(), linking(namesakes));
  const rootOf = linking([...linked.values()].filter((all) => all.length > 1 && canBeOne(all)));

  const people = [...groupBy(appearances, ({ id }) => rootOf(holderOf(id))).values()].map((own) => {
    const { id, name, team } = own.at(-1);
    return { id, ids: [...new Set(own.map((one) => one.id))], name, team, appearances: own };
  });

  const isIn = (group, { ids }) => ids.some((id) => group.has(holderOf(id)));
  const holdsAll = (groups, some) => groups.some((group) => some.every((one) => isIn(group, one)));
  const sameTeam = namesakes.map((group) => new Set(group));
  const byId = new Map(people.flatMap((person) => person.ids.map((id) => [id, person])));
  return {
    people,
    byId,
    personAt: (digest, place) => byId.get(whoHas(digest, place).person),
    doubles: doublesAmong(people, {
      keyOf,
      areToldApart: (pair) => holdsAll(toldApart, pair),
      shareATeam: (...pair) => holdsAll(sameTeam, pair),
    }),
  };
}
