import { useState } from "react";
import { carriedOn } from "../../../core/live/sharing.js";
import { mayTakeOver } from "../../../core/series/sharedView.js";
import { Button, Label, Screen, ScrollBody, Sheet } from "../../components/index.js";
import { Confirmation } from "../../components/forms/index.js";
import { SaveNotices } from "../../features/matches/index.js";
import { TakeOverButton } from "../../features/seriesSharing/index.js";
import { MatchGlance } from "../../features/sharing/index.js";
import { useMembership } from "../../hooks/useMembership.js";

const CARRY_ON = "Do this only if the other phone has stopped. What it scored will not come here.";
const HINTS = {
  link: "To score again, ask the other phone for a scorer's link and open it here.",
  take: "Take over to score here again. You get every ball, and the other phone stops.",
  ended: "The match has ended. Only the organiser can take it over now.",
};

/** In place of the pad, once another phone has taken over. Props: match, saved, navigation. */
export default function HandedOver({ match, saved, navigation }) {
  const [isAsking, setAsking] = useState(false);
  const [isOffline, setOffline] = useState(false);
  const { id: seriesId, role, row } = useMembership(match) ?? {};
  const way = !row ? "link" : mayTakeOver(role, row) ? "take" : "ended";
  const code = row?.code ?? match.device.handedOver.lastCode;
  const follow = () => navigation.navigate("LiveView", { code });
  const close = () => setAsking(false);
  const sheet = isAsking && (
    <Sheet onDismiss={close}>
      <Confirmation
        title="Carry on here?"
        text={row ? CARRY_ON : `${CARRY_ON} The match gets a new code.`}
        label="Carry on"
        onClose={close}
        onConfirm={() => saved.apply(carriedOn)}
      />
    </Sheet>
  );
  return (
    <Screen title="Handed Over" sheet={sheet}>
      <ScrollBody footer={code && <Button label="Follow live" onPress={follow} />}>
        <SaveNotices saved={saved} className="" />
        <MatchGlance match={match} />
        <Label tone="soft">{HINTS[way]}</Label>
        {way === "take" && (
          <TakeOverButton seriesId={seriesId} row={row} onOffline={() => setOffline(true)} />
        )}
        <Button
          label="Scorecard of this copy"
          variant="outline"
          onPress={() => navigation.navigate("Scorecard", { id: match.id })}
        />
        {(!row || isOffline) && (
          <Button label="Carry on here" variant="outline" onPress={() => setAsking(true)} />
        )}
      </ScrollBody>
    </Screen>
  );
}
