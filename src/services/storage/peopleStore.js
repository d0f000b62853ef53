import { createStore } from "zustand/vanilla";
import { editsSchema, mergeEdits, withTakenBack } from "../../../core/people/edits.js";
import {
  forgottenSchema,
  mergeForgotten,
  rememberedFrom,
} from "../../../core/people/remembered.js";
import { rosterOf } from "../../../core/people/roster.js";
import { newId } from "../randomIds.js";
import { versionedJson } from "./versionedJson.js";

/**
 * What the user has said about people, which no match holds. `view` has what was `forgotten`
 * (core/people/remembered.js), the `edits` (core/people/edits.js), and whether those are `unsaved`.
 */
export function createPeopleStore({ saver, digests }) {
  const view = createStore(() => ({ forgotten: {}, edits: [], unsaved: false }));
  const keep = (key, schema, initial) =>
    saver.keep({ key, ...versionedJson({ format: 1, schema, initial }) });
  const savedForgotten = keep("forgotten", forgottenSchema, {});
  const savedEdits = keep("people", editsSchema, []);
  savedForgotten.view.subscribe(({ value }) => view.setState({ forgotten: value }));
  savedEdits.view.subscribe(({ value, unsaved }) => view.setState({ edits: value, unsaved }));

  const forgotten = () => view.getState().forgotten;
  const edits = () => view.getState().edits;
  const addForgotten = (more) => savedForgotten.change((old) => mergeForgotten(old, more));
  const adoptEdits = (more) => savedEdits.change((old) => mergeEdits(old, more));

  /** Takes on what another device has forgotten, less whatever this one still remembers. */
  async function adoptForgotten(theirs) {
    const news = Object.entries(theirs).filter(([key, at]) => !(forgotten()[key] >= at));
    if (news.length === 0) return;
    const { status, digests: all } = await digests.load();
    if (status !== "ready") return;
    const { teams, people } = rememberedFrom(all, rosterOf(all, { edits: edits() }), forgotten());
    const own = new Set([
      ...teams.map(({ key }) => key),
      ...people.flatMap(({ ids }) => ids.map((id) => `person:${id}`)),
    ]);
    addForgotten(Object.fromEntries(news.filter(([key]) => !own.has(key))));
  }

  return {
    view,
    sync: () => Promise.all([savedForgotten.sync(), savedEdits.sync()]),
    newId,

    edits,
    adopt: adoptEdits,
    edit: (fields) => adoptEdits([{ ...fields, id: newId(), takenBack: false }]),
    takeBack: ({ id }) => savedEdits.change((old) => withTakenBack(old, id)),

    /** Takes a remembered team or person, whose match may come from a phone with a fast clock. */
    forget: ({ key, at }) => addForgotten({ [key]: Math.max(at, Date.now()) }),
    forgotten,

    companions: {
      people: { schema: editsSchema, value: edits, adopt: adoptEdits },
      forgotten: { schema: forgottenSchema, value: forgotten, adopt: adoptForgotten },
    },
  };
}
