import { useStore } from "zustand";
import {
  Button,
  Label,
  Loadable,
  Notice,
  Placeholder,
  Progress,
  ScrollBody,
} from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useSending } from "../hooks/useSending.js";

const OFFLINE =
  "You are offline, so the series is still shared. It will stop by itself when this app is open and online.";

function Collecting({ series }) {
  const { collecting } = useServices().sharedSeries;
  const progress = useStore(collecting, (all) => all[series.plan.id]);
  const isHeldUp = ["offline", "noServer"].includes(useSending(series).state);
  return (
    <ScrollBody>
      <Label variant="title">Sharing is stopping</Label>
      <Label tone="soft">
        First every match comes to this phone. Then the server deletes it all.
      </Label>
      {isHeldUp && <Notice tint="caution" text={OFFLINE} />}
      {progress ? (
        <Progress label="Getting matches" {...progress} />
      ) : (
        <Loadable loading={!isHeldUp} />
      )}
    </ScrollBody>
  );
}

/** The erasing comes after the series has let go of its links, and may yet be held up. */
function Stopped({ series, onDone }) {
  const { publisher, sharedSeries } = useServices();
  const job = sharedSeries.jobOf(series.plan.id);
  const isErased = useStore(publisher.view, (tries) => !tries[job]?.state);
  const server = isErased
    ? "The server has deleted the series."
    : "The server deletes the series once you are online.";
  return (
    <ScrollBody footer={<Button label="Done" onPress={onDone} />}>
      <Placeholder
        icon="eye-off-outline"
        title="Sharing has stopped"
        hint={`The series stays on this phone. ${server}`}
      />
    </ScrollBody>
  );
}

/** A series on its way off the server, and then off it. Props: series (of `useSeries`), onDone. */
export default function Stopping(props) {
  return props.series.access ? <Collecting {...props} /> : <Stopped {...props} />;
}
