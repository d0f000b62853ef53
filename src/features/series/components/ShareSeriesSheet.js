import { View } from "react-native";
import { championOf } from "../../../../core/series/table.js";
import { Label, SendButton, Sheet, SheetPage, useTextScale } from "../../../components/index.js";
import { SendImageButton } from "../../files/index.js";
import { PARTS } from "../parts.js";
import { championText } from "../text.js";
import Champion from "./Champion.js";

const IMAGE_WIDTH = 440;
// The image's padding, and the card's border and padding.
const IMAGE_MARGINS = 58;

/** Sends one part of a series. Props: name, summaries, part (a key of PARTS), onClose. */
export default function ShareSeriesSheet({ name, summaries, part, onClose }) {
  const { Content, text, empty } = PARTS[part];
  const room = IMAGE_WIDTH * useTextScale() - IMAGE_MARGINS;
  const champion = championOf(summaries);
  const title = `${name} ${part.toLowerCase()}`;
  const body = text(summaries);
  const heading = champion ? `${title}\n${championText(champion)}` : title;
  return (
    <Sheet onDismiss={onClose}>
      <SheetPage
        title={`Share the ${part.toLowerCase()}`}
        subtitle={body ? name : empty.title}
        onClose={onClose}
      >
        <SendButton
          label="Share as text"
          icon="chatbubble-outline"
          variant="outline"
          disabled={!body}
          message={`${heading}\n\n${body}`}
        />
        <SendImageButton
          label="Share as an image"
          name={title}
          width={IMAGE_WIDTH}
          disabled={!body}
        >
          <View className="gap-3 p-4">
            <Label variant="title">{name}</Label>
            {champion && <Champion team={champion} />}
            <Content summaries={summaries} room={room} />
          </View>
        </SendImageButton>
      </SheetPage>
    </Sheet>
  );
}
