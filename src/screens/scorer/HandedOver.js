import { Button, Label, Notice, Screen, ScrollBody } from "../../components/index.js";
import { SaveNotices } from "../../features/matches/index.js";
import { MatchGlance } from "../../features/sharing/index.js";

const UNSENT = "Your last Undo, correction or other change never reached it. Tell its scorer.";

/** In place of the pad, once another phone has taken over. Props: match, saved, navigation. */
export default function HandedOver({ match, saved, navigation }) {
  const { id, code, moved } = match;
  const follow = () => navigation.navigate("LiveView", { code });
  return (
    <Screen title="Handed Over">
      <ScrollBody footer={code && <Button label="Follow live" onPress={follow} />}>
        <SaveNotices saved={saved} className="" />
        {moved.unsentChanges && moved.unsentBalls === 0 && <Notice tint="caution" text={UNSENT} />}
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
