import { useEffect, useLayoutEffect, useState } from "react";
import { fixtureText, isClosed, scoreboardOf } from "../../../core/cricket/index.js";
import { channelOf, isHandedOver, isShared } from "../../../core/live/sharing.js";
import { mayTakeOver } from "../../../core/series/sharedView.js";
import { Button, Label, Row, Screen, ScrollBody, raiseTapShield } from "../../components/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { ResultBand, ShareResult } from "../../features/scorecard/index.js";
import { TakeOverButton } from "../../features/seriesSharing/index.js";
import {
  HandOverSheet,
  RowSharePanel,
  SharePanel,
  StopSharingSheet,
} from "../../features/sharing/index.js";
import { useMembership } from "../../hooks/useMembership.js";

/**
 * Opening it is what lets a match in play leave the device. One that is over may be here only to
 * have its result posted, so it waits to be asked. Props: match, saved, navigation.
 */
export default function Share({ match, saved, navigation }) {
  const { id } = match;
  const moved = isHandedOver(match);
  const { api, publisher } = useServices();
  const [sheet, setSheet] = useState(null);
  const board = scoreboardOf(match);
  const closed = isClosed(board.state);
  const membership = useMembership(match);
  const [sharesAtOnce] = useState(!closed && !membership?.row);
  useLayoutEffect(() => {
    if (sharesAtOnce) publisher.share(id);
  }, [publisher, id, sharesAtOnce]);
  useEffect(() => {
    if (moved) navigation.popTo("Match", { id });
  }, [moved, navigation, id]);

  function stop() {
    publisher.stopSharing(id);
    navigation.goBack();
  }
  const close = () => setSheet(null);
  const sheets = isShared(match) && {
    handOver: <HandOverSheet match={match} onClose={close} />,
    stop: <StopSharingSheet onConfirm={stop} onClose={close} />,
  };

  function makeLink() {
    // Share code comes up under the finger.
    raiseTapShield();
    publisher.share(id);
  }
  const result = closed && (
    <>
      <ResultBand board={board} />
      <ShareResult board={board} />
    </>
  );
  const offersLink = Boolean(api && board.result);
  const frame = { title: "Share", subtitle: fixtureText(match.setup.teams) };

  // A shared series has one code for the match, and only its organiser can stop that.
  if (membership && (isShared(match) || membership.row)) {
    const wholeSeries = (
      <Row
        label="Share the whole series"
        detail={`This match is shared as part of ${membership.name}.`}
        icon="trophy-outline"
        onPress={() => navigation.navigate("SeriesShare", { id: membership.id })}
      />
    );
    const takeOver = <TakeOverButton seriesId={membership.id} row={membership.row} />;
    return (
      <Screen {...frame}>
        {isShared(match) ? (
          <SharePanel match={match} saved={saved} header={result}>
            {wholeSeries}
            {!closed && (
              <Label variant="caption" tone="soft">
                To change phones, the next scorer opens the series and picks Take over.
              </Label>
            )}
          </SharePanel>
        ) : (
          <RowSharePanel match={match} code={membership.row.code} header={result}>
            {!closed && mayTakeOver(membership.role, membership.row) && takeOver}
            {wholeSeries}
          </RowSharePanel>
        )}
      </Screen>
    );
  }
  return (
    <Screen {...frame} sheet={sheets[sheet]}>
      {isShared(match) ? (
        <SharePanel match={match} saved={saved} header={result} hidesQrCode={sheet === "handOver"}>
          {api && (
            <Row
              label="Hand over scoring"
              detail={channelOf(match).handOverKey && "You made a scorer's link."}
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
      ) : (
        <ScrollBody
          footer={
            offersLink && <Button label="Make a link" icon="link-outline" onPress={makeLink} />
          }
        >
          {result}
          {offersLink && (
            <Label tone="soft">
              This match is only on this device. Make a link, and friends can see every ball.
            </Label>
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
