import { useStore } from "zustand";
import { standing } from "../../../core/people/edits.js";
import { Label, Notice, Screen, ScrollBody } from "../../components/index.js";
import { useServices } from "../../context/ServicesContext.js";
import {
  Doubles,
  EditList,
  UnsavedEdits,
  WhenCounted,
  useOpenPlayer,
  useScope,
} from "../../features/players/index.js";
import { useRoster } from "../../hooks/useRoster.js";

// Each answer brings up the next.
const MOST_ASKED = 5;

/** The likely doubles of the device, or of one series, and all that was changed by hand. */
export default function WhoIsWho({ route }) {
  const series = route.params?.series;
  const scope = useScope(series);
  const { doubles } = useRoster(scope.digests, scope.plan);
  const edits = standing(useStore(useServices().people.view, (state) => state.edits));
  const open = useOpenPlayer(series);
  return (
    <Screen title="Who is who">
      <WhenCounted scope={scope}>
        <ScrollBody>
          <UnsavedEdits />
          {doubles.length === 0 && <Notice tint="good" text="No names are left to check." />}
          {doubles.slice(0, MOST_ASKED).map((people) => (
            <Doubles key={people[0].ids[0]} people={people} onOpen={open} />
          ))}
          {doubles.length > MOST_ASKED && (
            <Label tone="soft">{`${doubles.length - MOST_ASKED} more will show as you answer.`}</Label>
          )}
          {edits.length > 0 && (
            <Label role="heading" aria-level={2} variant="heading">
              Your changes
            </Label>
          )}
          <EditList edits={edits} />
        </ScrollBody>
      </WhenCounted>
    </Screen>
  );
}
