import { useEffect, useLayoutEffect, useState } from "react";
import { fixtureText } from "../../../core/cricket/index.js";
import { Row, Screen } from "../../components/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { HandOverSheet, SharePanel, StopSharingSheet } from "../../features/sharing/index.js";

/** Opening it is what lets a match leave the device. Props: match, saved, navigation. */
export default function Share({ match, saved, navigation }) {
  const { id, moved } = match;
  const { api, publisher } = useServices();
  const [sheet, setSheet] = useState(null);
  useLayoutEffect(() => void publisher.share(id), [publisher, id]);
  useEffect(() => {
    if (moved) navigation.popTo("Match", { id });
  }, [moved, navigation, id]);

  function stop() {
    publisher.stopSharing(id);
    navigation.goBack();
  }
  const close = () => setSheet(null);
  const sheets = {
    handOver: <HandOverSheet match={match} onClose={close} />,
    stop: <StopSharingSheet onConfirm={stop} onClose={close} />,
  };

  return (
    <Screen title="Share" subtitle={fixtureText(match.setup.teams)} sheet={sheets[sheet]}>
      {publisher.isShared(match) && (
        <SharePanel match={match} saved={saved} hidesQrCode={sheet === "handOver"}>
          {api && (
            <Row
              label="Hand over scoring"
              detail={match.handOverKey && "A scorer's link is out."}
              icon="phone-portrait-outline"
              onPress={() => setSheet("handOver")}
            />
          )}
          <Row
            label="Stop sharing"
            icon="eye-off-outline"
            tone="danger"
            onPress={() => setSheet("stop")}
          />
        </SharePanel>
      )}
    </Screen>
  );
}
