import pLimit from "p-limit";

/** What a series does to its matches. */
export function createSeriesMatches({ matches, plans }) {
  const inTurn = pLimit(1);
  const tried = new Set();

  /** `actionsFor(match)` gives what to do to it. Resolves to why that was refused, or to nothing. */
  const change = (id, actionsFor) =>
    inTurn(async () => {
      const saved = matches.open(id);
      await saved.sync();
      const { match } = saved.view.getState();
      if (!match) return "Could not read this match. Try again.";
      for (const action of actionsFor(match)) {
        const { refusal } = saved.dispatch(action);
        if (refusal) return refusal.message;
      }
    });

  /** `filingFor(filing)` gives the match's new one. */
  const refile = (id, filingFor) =>
    change(id, ({ filing }) => (filing ? [{ type: "series", filing: filingFor(filing) }] : []));

  return {
    refile,

    /** Gives a knockout that was tied or abandoned to the side `team`. */
    award: (id, team) =>
      change(id, ({ abandoned }) => [
        ...(abandoned ? [{ type: "reopen" }] : []),
        { type: "award", team },
      ]),

    /**
     * Takes the list that `seriesAmong` gives. Stores each series that has no plan yet, and gives its
     * id and name to the matches that found it by name or knew it by an old one.
     */
    settle(list) {
      for (const { plan, digests } of list) {
        const { states } = plans.view.getState();
        // With its plan unreadable, a series has only the name that its matches give it.
        if (states.get(plan.id)?.problem) continue;
        if (!states.has(plan.id)) plans.keepBlank(plan);
        const own = { series: plan.id, name: plan.name };
        for (const { id, filing } of digests) {
          if (filing.series === own.series && filing.name === own.name) continue;
          const attempt = JSON.stringify([id, filing, own, plan.seq]);
          if (tried.has(attempt)) continue;
          tried.add(attempt);
          refile(id, (old) => (old.series === filing.series ? { ...old, ...own } : old));
        }
      }
    },

    /** Rejects, and keeps the series, if storage will not let one of its matches go. */
    async remove({ plan, digests }, { withMatches }) {
      if (withMatches) for (const { id } of digests) await matches.remove(id);
      // While a shared series has a plan, unfiling a match would erase it before it is collected.
      await plans.choose(plan.id, null);
      if (!withMatches) for (const { id } of digests) await refile(id, () => null);
    },
  };
}
