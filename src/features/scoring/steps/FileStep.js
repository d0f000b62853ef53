import { Label, SheetPage } from "../../../components/index.js";
import { SendMatchButton } from "../../backup/index.js";

/** Here and not on Share, because opening Share publishes the match. */
export default function FileStep({ page, match }) {
  return (
    <SheetPage {...page} title="Send as a file">
      <Label className="pb-2">
        The file has every ball, and needs no internet. Your friend opens it from Settings.
      </Label>
      <SendMatchButton match={match} />
    </SheetPage>
  );
}
