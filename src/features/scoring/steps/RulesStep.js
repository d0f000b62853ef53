import { ruleTexts } from "../../../../core/cricket/index.js";
import { Label, SheetPage } from "../../../components/index.js";

export default function RulesStep({ page, match }) {
  return (
    <SheetPage {...page} title="Rules">
      <Label>{ruleTexts(match.setup.rules).join("\n") || "Standard"}</Label>
    </SheetPage>
  );
}
