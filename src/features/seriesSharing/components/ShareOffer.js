import { MOST_MATCHES } from "../../../../core/live/seriesParts.js";
import { Button, Label, Notice, ScrollBody, raiseTapShield } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { KEPT_FOR } from "../text.js";
import Points from "./Points.js";

const POINTS = [
  ["radio-outline", "Friends see every match, the table and the players, live."],
  ["phone-portrait-outline", "Other phones can score matches, even while yours is off."],
  ["eye-outline", "All its matches and names go online. Anyone with the code can see them."],
  ["time-outline", `${KEPT_FOR} You can stop sharing at any time.`],
];

/** Says what sharing a series means, before anything leaves the device. Props: series. */
export default function ShareOffer({ series: { plan, digests } }) {
  const { sharedSeries } = useServices();
  function share() {
    // Share code comes up under the finger.
    raiseTapShield();
    sharedSeries.share(plan);
  }
  return (
    <ScrollBody footer={<Button label="Share the series" icon="link-outline" onPress={share} />}>
      <Label variant="title">One link for the whole series</Label>
      {digests.length > MOST_MATCHES && (
        <Notice tint="caution" text={`Only ${MOST_MATCHES} of its matches can be shared.`} />
      )}
      <Points points={POINTS} />
    </ScrollBody>
  );
}
