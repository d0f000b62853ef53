import { useLayoutEffect, useState } from "react";
import { Button, Screen } from "../../components/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { fixtureText } from "../../features/scorecard/index.js";
import { SharePanel, StopSharingSheet } from "../../features/sharing/index.js";

/** Opening it is what lets a match leave the device. Props: match, saved, navigation. */
export default function Share({ match, saved, navigation }) {
  const { id } = match;
  const { publisher } = useServices();
  const [stopping, setStopping] = useState(false);
  useLayoutEffect(() => void publisher.share(id), [publisher, id]);

  function stop() {
    publisher.stopSharing(id);
    navigation.goBack();
  }

  return (
    <Screen
      title="Share"
      subtitle={fixtureText(match.setup.teams)}
      sheet={stopping && <StopSharingSheet onConfirm={stop} onClose={() => setStopping(false)} />}
    >
      {publisher.isShared(match) && (
        <SharePanel match={match} saved={saved}>
          <Button label="Stop sharing" variant="outline" onPress={() => setStopping(true)} />
        </SharePanel>
      )}
    </Screen>
  );
}
