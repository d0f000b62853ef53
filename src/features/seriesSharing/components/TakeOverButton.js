import { Button, Notice } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useTaking } from "../hooks/useTaking.js";

/** For a match that is on screen. Props: seriesId, its `row`, and onOffline() if the server is away. */
export default function TakeOverButton({ seriesId, row, onOffline }) {
  const { sharedSeries } = useServices();
  const { take, isBusy, error } = useTaking(
    ({ problem }) => problem === "unreachable" && onOffline?.()
  );
  return (
    <>
      {error && <Notice text={error} />}
      <Button
        label={isBusy ? "Taking over…" : "Take over scoring"}
        variant="outline"
        disabled={isBusy}
        onPress={() => take(() => sharedSeries.takeOver(seriesId, row))}
      />
    </>
  );
}
