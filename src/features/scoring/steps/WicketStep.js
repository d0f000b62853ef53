import { View } from "react-native";
import {
  CALL_NAMES,
  DISMISSAL_NAMES,
  dismissalRefusal,
  outcomeOf,
} from "../../../../core/cricket/index.js";
import { Row, SheetPage } from "../../../components/index.js";

const HALF = "min-h-14 grow basis-[45%]";

/** How the batter was out. What this delivery rules out is disabled, with the reason. */
export default function WicketStep({ page, match, flow, delivery, enter, outcome = {} }) {
  const title = outcome.call ? `Wicket off a ${CALL_NAMES[outcome.call].toLowerCase()}` : "Wicket";
  const striker = match.names[delivery.striker];
  return (
    <SheetPage {...page} title={title} subtitle={striker && `${striker} is on strike`}>
      {delivery.isNext && (
        <Row label="Retired" detail="Uses no ball" onPress={() => flow.push({ name: "retire" })} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(DISMISSAL_NAMES).map(([dismissal, name]) => {
          const ball = outcomeOf({ ...outcome, dismissal });
          return (
            <Row
              key={dismissal}
              label={name}
              className={HALF}
              instant
              refusal={dismissalRefusal(delivery.freeHit, ball)}
              onPress={() =>
                dismissal === "runout" ? flow.push({ name: "runOut", outcome }) : enter(ball)
              }
            />
          );
        })}
      </View>
    </SheetPage>
  );
}
