import { createStore } from "zustand/vanilla";
import {
  forgottenSchema,
  mergeForgotten,
  rememberedFrom,
  teamSheetOf,
} from "../../../core/people/remembered.js";
import { newId } from "../identity.js";
import { versionedJson } from "./versionedJson.js";

// Matches are read newest first, so the first few hold nearly everyone who is wanted.
const SHOWN_AFTER = [10, 25, 50, 100];

/**
 * What core/people/remembered.js works from. `view` holds `forgotten` and the `teamSheets`, by match
 * id. No match is read for them until `load` is first called.
 */
export function createPeopleStore({ saver, matches }) {
  const view = createStore(() => ({ status: "loading", teamSheets: {}, forgotten: {} }));
  const saved = saver.keep({
    key: "forgotten",
    ...versionedJson({ format: 1, schema: forgottenSchema, initial: {} }),
  });
  saved.view.subscribe(({ value }) => view.setState({ forgotten: value }));

  const sheets = new Map();
  const show = (state) => view.setState({ ...state, teamSheets: Object.fromEntries(sheets) });
  let loading = null;

  function note({ id, match }) {
    if (match) sheets.set(id, teamSheetOf(match));
    else sheets.delete(id);
  }

  matches.onSaved((news) => {
    if (!loading) return;
    const before = JSON.stringify(sheets.get(news.id));
    note(news);
    if (JSON.stringify(sheets.get(news.id)) !== before) show();
  });

  async function readMatches() {
    sheets.clear();
    try {
      await matches.readEach((read, index) => {
        note(read);
        if (SHOWN_AFTER.includes(index + 1)) show();
      });
      show({ status: "ready" });
    } catch {
      loading = null;
      show({ status: "failed" });
    }
  }

  const load = () => (loading ??= readMatches());
  const forgotten = () => view.getState().forgotten;
  const addForgotten = (more) => saved.change((old) => mergeForgotten(old, more));

  return {
    view,
    sync: saved.sync,
    load,
    newId,

    /** Takes a remembered team or person, whose match may come from a phone with a fast clock. */
    forget: ({ key, at }) => addForgotten({ [key]: Math.max(at, Date.now()) }),
    forgotten,

    /** Takes on what another device has forgotten, less whatever this one still remembers. */
    async adoptForgotten(theirs) {
      const news = Object.entries(theirs).filter(([key, at]) => !(forgotten()[key] >= at));
      if (news.length === 0) return;
      await load();
      const { teams, people } = rememberedFrom(sheets.values(), forgotten());
      const own = new Set([...teams, ...people].map(({ key }) => key));
      addForgotten(Object.fromEntries(news.filter(([key]) => !own.has(key))));
    },
  };
}
