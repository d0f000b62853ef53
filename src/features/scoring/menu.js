import {
  LIMITS,
  awaited,
  isClosed,
  positionOf,
  presetOf,
  refusalOf,
  scoreboardOf,
  stateOf,
} from "../../../core/cricket/index.js";

const MOST_ROWS = 6;

/**
 * The match menu's two pages, `first` and `more`. A row has Row's props and either the `action` that
 * it does or the `step` that it opens. Rows that cannot apply at this stage are left out.
 */
export function menuOf(match) {
  const state = stateOf(match);
  const hasStarted = Boolean(positionOf(match).current);
  const allows = (action) => !refusalOf(match, action);
  const doing = (type, label, icon, tone) =>
    allows({ type }) && { action: { type }, label, icon, tone };
  const opening = (name, label, icon, detail) => ({ step: { name }, label, icon, detail });
  // In play, these are behind the pad's More.
  const isAfterLastBall = state === "break" || awaited(match) === "finish";
  const isChase = scoreboardOf(match).target !== null;

  const often = [
    doing("end", "End Innings", "stop-circle-outline"),
    doing("abandon", "Abandon", "close-circle-outline", "danger"),
    doing("reopen", "Reopen", "arrow-undo"),
    allows({ type: "revise", overs: LIMITS.overs.max }) &&
      opening("revise", isChase ? "Revise overs and target" : "Revise overs", "rainy-outline"),
    hasStarted && opening("squads", "Players", "people-outline"),
    hasStarted && doing("retoss", "Back to the toss", "arrow-undo"),
    isAfterLastBall &&
      allows({ type: "penalty", runs: 1 }) &&
      opening("penalty", "Penalty runs", "flag-outline"),
    isAfterLastBall && doing("oneMore", "One more ball", "play-back-outline"),
  ].filter(Boolean);
  const seldom = [
    opening("teams", "Team names", "pencil"),
    hasStarted && opening("toss", "Toss", "sync-outline"),
    hasStarted && opening("rules", "Rules", "book-outline", presetOf(match.setup.rules)),
    opening("series", "Series", "trophy-outline", match.filing?.name),
    !isClosed(state) && opening("award", "Award the match", "ribbon-outline"),
    opening("file", "Send as a file", "document-outline"),
  ].filter(Boolean);

  const all = [...often, ...seldom];
  if (all.length <= MOST_ROWS) return { first: all, more: [] };
  const shown = Math.min(often.length, MOST_ROWS - 1);
  return { first: all.slice(0, shown), more: all.slice(shown) };
}
