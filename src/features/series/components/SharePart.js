import { View } from "react-native";
import { championsText } from "../../../../core/series/wording.js";
import { isolateRtl } from "../../../../core/text/bidi.js";
import { Label, Row, SendButton, SheetPage, useTextScale } from "../../../components/index.js";
import { SendImageButton } from "../../files/index.js";
import { PARTS } from "../parts.js";
import Champions from "./Champions.js";

const IMAGE_WIDTH = 440;
// The image's padding, and the card's border and padding.
const IMAGE_MARGINS = 58;

/**
 * A sheet's page that sends one part of a series. Props: series, part (of PARTS), page, and
 * actions, whose `shareLive()` leads to the link for the whole series.
 */
export default function SharePart({ series: { standings, access }, part, actions = {}, page }) {
  const { noun, Picture, useText } = PARTS[part];
  const { plan } = standings;
  const room = IMAGE_WIDTH * useTextScale() - IMAGE_MARGINS;
  const title = `${plan.name}: ${noun}`;
  const body = useText(standings);
  const won = championsText(standings);
  const heading = won ? `${title}\n${won}` : title;
  const isEmpty = !body && !won;
  function shareLive() {
    page.onClose();
    actions.shareLive();
  }
  return (
    <SheetPage
      title={`Share the ${noun}`}
      subtitle={isEmpty ? "There is nothing here yet." : plan.name}
      {...page}
    >
      {actions.shareLive && (
        <Row
          label="Live link"
          detail={
            access
              ? `Code ${access.code}, and the series' links`
              : "One link for the whole series, scored on many phones"
          }
          icon="radio-outline"
          onPress={shareLive}
        />
      )}
      <SendButton
        label="Share as text"
        icon="chatbubble-outline"
        variant="outline"
        disabled={isEmpty}
        message={isolateRtl(`${heading}\n\n${body}`.trim())}
      />
      <SendImageButton
        label="Share as an image"
        name={`${plan.name} ${noun}`}
        width={IMAGE_WIDTH}
        disabled={isEmpty}
      >
        <View className="gap-3 p-4">
          <Label variant="title">{plan.name}</Label>
          <Champions standings={standings} />
          <Picture standings={standings} room={room} />
        </View>
      </SendImageButton>
    </SheetPage>
  );
}
