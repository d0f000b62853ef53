import { useLayoutEffect, useState } from "react";
import { fixtureText } from "../../../core/cricket/index.js";
import { Row, Screen } from "../../components/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { HandOverSheet, SharePanel, StopSharingSheet } from "../../features/sharing/index.js";
import HandedOver from "./HandedOver.js";

/** Opening it is what lets a match leave the device. Props: match, saved, navigation. */
export default function Share({ match, saved, navigation }) {
  const { id } = match;
  const { api, publisher } = useServices();
  const [sheet, setSheet] = useState(null);
  useLayoutEffect(() => void publisher.share(id), [publisher, id]);
  if (match.moved) return <HandedOver match={match} saved={saved} navigation={navigation} />;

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
        <SharePanel match={match} saved={saved}>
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
