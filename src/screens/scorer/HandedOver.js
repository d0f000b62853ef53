import { useState } from "react";
import { carriedOn } from "../../../core/live/sharing.js";
import { Button, Confirmation, Label, Screen, ScrollBody, Sheet } from "../../components/index.js";
import { SaveNotices } from "../../features/matches/index.js";
import { MatchGlance } from "../../features/sharing/index.js";

const CARRY_ON =
  "Do this only if the other phone has stopped. What it scored will not come here. The match gets a new code.";

/** In place of the pad, once another phone has taken over. Props: match, saved, navigation. */
export default function HandedOver({ match, saved, navigation }) {
  const [isAsking, setAsking] = useState(false);
  const code = match.device.handedOver.lastCode;
  const follow = () => navigation.navigate("LiveView", { code });
  const close = () => setAsking(false);
  const sheet = isAsking && (
    <Sheet onDismiss={close}>
      <Confirmation
        title="Carry on here?"
        text={CARRY_ON}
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
        <Label tone="soft">
          {"To score again, ask the other phone for a scorer's link and open it here."}
        </Label>
        <Button
          label="Scorecard of this copy"
          variant="outline"
          onPress={() => navigation.navigate("Scorecard", { id: match.id })}
        />
        <Button label="Carry on here" variant="outline" onPress={() => setAsking(true)} />
      </ScrollBody>
    </Screen>
  );
}
