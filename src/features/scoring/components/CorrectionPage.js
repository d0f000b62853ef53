import { isClosed, stateOf } from "../../../../core/cricket/index.js";
import { Button, Label, SheetPage } from "../../../components/index.js";

/**
 * A page of corrections, which first offers Reopen if the match is closed. Props: match, flow,
 * `always` (what needs no Reopen), and those of SheetPage.
 */
export default function CorrectionPage({ match, flow, always, children, ...page }) {
  return (
    <SheetPage {...page}>
      {always}
      {isClosed(stateOf(match)) ? (
        <>
          <Label tone="soft">Reopen the match to change the score.</Label>
          <Button label="Reopen" onPress={() => flow.apply({ type: "reopen" })} />
        </>
      ) : (
        children
      )}
    </SheetPage>
  );
}
