import { useState } from "react";
import { Sheet, raiseTapShield } from "../../../components/index.js";
import SharePart from "../components/SharePart.js";
import * as fixturePages from "../organising/FixturePages.js";
import * as resultPages from "../organising/ResultPages.js";
import * as seriesPages from "../organising/SeriesPages.js";
import * as sharedPages from "../organising/SharedMatchPages.js";
import * as teamPages from "../organising/TeamPages.js";

const PAGES = {
  share: SharePart,
  fixture: fixturePages.FixturePage,
  pair: fixturePages.PairPage,
  details: fixturePages.DetailsPage,
  place: fixturePages.PlacePage,
  addFixture: fixturePages.AddFixturePage,
  removeFixture: fixturePages.RemoveFixturePage,
  sharedMatch: sharedPages.SharedMatchPage,
  takeOver: sharedPages.TakeOverMatchPage,
  takeOut: sharedPages.TakeOutMatchPage,
  choose: resultPages.ChoosePage,
  stray: resultPages.StrayPage,
  awardMatch: resultPages.AwardMatchPage,
  name: seriesPages.NamePage,
  draw: seriesPages.DrawPage,
  format: seriesPages.FormatPage,
  points: seriesPages.PointsPage,
  rivals: seriesPages.RivalsPage,
  remove: seriesPages.DeletePage,
  addTeams: teamPages.AddTeamsPage,
  team: teamPages.TeamPage,
  teamName: teamPages.TeamNamePage,
  squad: teamPages.SquadPage,
  adjust: teamPages.AdjustPage,
  removeTeam: teamPages.RemoveTeamPage,
};

/** These bring a Sheet of their own. */
const WHOLE_SHEETS = {
  award: resultPages.PlayerAwardSheet,
  pasteTeams: teamPages.PasteTeamsSheet,
  pasteSquad: teamPages.PasteSquadSheet,
};

/**
 * The one sheet of a series' screens. Returns the `sheet` to show, and `ask(step)`, which opens it at
 * `{ name, …props }`. A step's `fixture`, `team` and `match` are ids.
 *
 * Each page gets the `series` of `useSeries`, the `actions`, its step's props with those ids looked
 * up, `page` for SheetPage, `push(step)`, and two ways to make changes: `save` then goes back a page,
 * and `apply` stays. Both show a refusal, and return whether there was none.
 */
export function usePlanSheet(series, actions) {
  const [{ steps, error }, setOpened] = useState({ steps: [] });
  const show = (shown, refusal) => setOpened({ steps: shown, error: refusal });
  const ask = (step) => show([step]);
  const back = () => show(steps.slice(0, -1));
  const { standings } = series;
  if (steps.length === 0 || !standings) return { sheet: null, ask };

  const { name, ...step } = steps.at(-1);
  const found = {
    fixture: standings.fixtures.find(({ id }) => id === step.fixture),
    team: standings.teams.find(({ id }) => id === step.team),
    match: standings.matches.find(({ digest }) => digest.id === step.match),
  };
  // It was just removed, here or in another tab.
  if (Object.keys(found).some((kind) => step[kind] && !found[kind])) return { sheet: null, ask };

  function apply(...changes) {
    raiseTapShield();
    const refusal = series.change(...changes);
    show(steps, refusal);
    return !refusal;
  }
  function save(...changes) {
    const isDone = apply(...changes);
    if (isDone) back();
    return isDone;
  }
  const close = () => show([]);
  const Shown = PAGES[name] ?? WHOLE_SHEETS[name];
  const shown = (
    <Shown
      {...step}
      {...found}
      series={series}
      actions={actions}
      page={{ error, onBack: steps.length > 1 ? back : undefined, onClose: close }}
      push={(next) => show([...steps, next])}
      apply={apply}
      save={save}
    />
  );
  return { sheet: PAGES[name] ? <Sheet onDismiss={close}>{shown}</Sheet> : shown, ask };
}
