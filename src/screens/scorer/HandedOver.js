import { Button, Label, Screen, ScrollBody } from "../../components/index.js";
import { SaveNotices } from "../../features/matches/index.js";
import { MatchGlance } from "../../features/sharing/index.js";

/** In place of the pad, once another phone has taken over. Props: match, saved, navigation. */
export default function HandedOver({ match, saved, navigation }) {
  const { id, code } = match;
  const follow = () => navigation.navigate("LiveView", { code });
  return (
    <Screen title="Handed Over">
      <ScrollBody footer={code && <Button label="Follow live" onPress={follow} />}>
        <SaveNotices saved={saved} className="" />
        <MatchGlance match={match} />
        <Label tone="soft">
          {"To score again, ask the other phone for a scorer's link and open it here."}
        </Label>
        <Button
          label="Scorecard of this copy"
          variant="outline"
          onPress={() => navigation.navigate("Scorecard", { id })}
        />
      </ScrollBody>
    </Screen>
  );
}
