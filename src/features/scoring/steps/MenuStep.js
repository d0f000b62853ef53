import {
  isClosed,
  positionOf,
  presetOf,
  refusalOf,
  scoreboardOf,
  stateOf,
  LIMITS,
} from "../../../../core/cricket/index.js";
import { Row, SheetPage } from "../../../components/index.js";
import ActionRow from "../components/ActionRow.js";

/** What a match seldom needs. Rows that cannot apply at this stage are left out. */
export default function MenuStep({ page, match, flow }) {
  const isOpen = !isClosed(stateOf(match));
  const hasStarted = Boolean(positionOf(match).current);
  const canRevise = !refusalOf(match, { type: "revise", overs: LIMITS.overs.max });
  const stepRow = (name, label, icon, detail) => (
    <Row label={label} icon={icon} detail={detail} onPress={() => flow.push({ name })} />
  );
  const actionRow = (type, label, icon, tone) => (
    <ActionRow
      match={match}
      flow={flow}
      rare
      action={{ type }}
      label={label}
      icon={icon}
      tone={tone}
    />
  );
  return (
    <SheetPage {...page} title="Match menu">
      {hasStarted && actionRow("retoss", "Back to the toss", "arrow-undo")}
      {hasStarted && stepRow("squads", "Players", "people-outline")}
      {stepRow("teams", "Team names", "pencil")}
      {hasStarted && stepRow("toss", "Toss", "sync-outline")}
      {hasStarted && stepRow("rules", "Rules", "book-outline", presetOf(match.setup.rules))}
      {stepRow("series", "Series", "trophy-outline", match.series)}
      {stepRow("file", "Send as a file", "document-outline")}
      {canRevise &&
        stepRow(
          "revise",
          scoreboardOf(match).target === null ? "Revise overs" : "Revise overs and target",
          "rainy-outline"
        )}
      {actionRow("oneMore", "One more ball", "play-back-outline")}
      {actionRow("end", "End Innings", "stop-circle-outline")}
      {isOpen && stepRow("award", "Award the match", "ribbon-outline")}
      {actionRow("abandon", "Abandon", "close-circle-outline", "danger")}
    </SheetPage>
  );
}
