import { useState } from "react";
import { IconButton, Loadable, Screen } from "../../components/index.js";
import {
  EditPlayerSheet,
  PlayerPage,
  UnsavedEdits,
  WhenCounted,
  addressOf,
  useScope,
} from "../../features/players/index.js";
import { useOpenMatch } from "../../hooks/useOpenMatch.js";
import { useMayEditPeople, useRoster } from "../../hooks/useRoster.js";

const MISSING = {
  icon: "person-outline",
  title: "This player is not on this device",
  hint: "Maybe their match was deleted.",
};

export default function Player({ route, navigation }) {
  const { match, place: placeId, series } = route.params;
  const [isEditing, setIsEditing] = useState(false);
  const scope = useScope();
  const roster = useRoster(scope.digests);
  const inSeries = useScope(series);
  const seriesRoster = useRoster(inSeries.digests, inSeries.plan);
  const mayEdit = useMayEditPeople(inSeries.plan);
  const openMatch = useOpenMatch();

  const digest = scope.byId.get(match);
  const place = digest?.places.find(({ id }) => id === placeId);
  const person = place && roster.personAt(digest, place);
  const shown = person && seriesRoster.personAt(digest, place);

  function show(appearances, seriesId) {
    const isIn = (one) => one.digest.filing?.series === seriesId;
    const within = seriesId && appearances.findLast(isIn);
    navigation.setParams({
      ...addressOf(within || appearances.at(-1)),
      series: within ? seriesId : undefined,
    });
  }
  const sheet = person && isEditing && (
    <EditPlayerSheet
      person={person}
      others={roster.people.filter((other) => other !== person)}
      onEdited={(kept) => kept.some((one) => one.place === place) || show(kept, inSeries.plan?.id)}
      onClose={() => setIsEditing(false)}
    />
  );
  const edit = person && mayEdit && (
    <IconButton icon="pencil" label="Rename, join or split" onPress={() => setIsEditing(true)} />
  );
  return (
    <Screen title="Player" actions={edit} sheet={sheet}>
      <WhenCounted scope={scope}>
        <Loadable empty={!person && MISSING}>
          <PlayerPage
            person={person}
            shown={shown ?? person}
            seriesId={shown && inSeries.plan?.id}
            header={<UnsavedEdits />}
            onSeries={(chosen) => show(chosen?.appearances ?? person.appearances, chosen?.id)}
            onMatch={(one) => openMatch(one, one.state === "setup" ? "Match" : "Scorecard")}
          />
        </Loadable>
      </WhenCounted>
    </Screen>
  );
}
