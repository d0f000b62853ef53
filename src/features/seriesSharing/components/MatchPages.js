// Sheets' pages about one match of a shared series. Other props go to SheetPage.
import { Button, Label, SheetPage, raiseTapShield } from "../../../components/index.js";
import { Confirmation } from "../../../components/forms/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { dayAndTime } from "../../../utils/dates.js";
import { useTaking } from "../hooks/useTaking.js";
import ScoresPanel from "./ScoresPanel.js";

/** Props: seriesId, the match's `row`, and onTaken(id) once this device scores it. */
export function TakeOverPage({ seriesId, row, onTaken, ...page }) {
  const { sharedSeries } = useServices();
  const { take, isBusy, error } = useTaking(({ id }) => id && onTaken(id));
  const footer = (
    <Button
      label={isBusy ? "Taking over…" : "Take over scoring"}
      disabled={isBusy}
      onPress={() => take(() => sharedSeries.takeOver(seriesId, row))}
    />
  );
  return (
    <SheetPage {...page} title="Take over this match?" isText error={error} footer={footer}>
      <ScoresPanel title={`Last change: ${dayAndTime(row.changedAt)}`} board={row.digest} />
      <Label tone="soft">
        You get every ball that was sent, and the other phone stops scoring.
      </Label>
    </SheetPage>
  );
}

/** Props: seriesId, matchId, and onDone(). */
export function TakeOutPage({ seriesId, matchId, onDone, ...page }) {
  const { sharedSeries } = useServices();
  function takeOut() {
    raiseTapShield();
    sharedSeries.takeOut(seriesId, matchId);
    onDone();
  }
  return (
    <Confirmation
      {...page}
      title="Take this match out?"
      text="It leaves the series and the server, for everyone. A phone that has a copy keeps it."
      label="Take out"
      onConfirm={takeOut}
    />
  );
}
