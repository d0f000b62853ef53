import { View } from "react-native";
import { fixtureText } from "../../../../core/cricket/reading.js";
import { isolateRtl } from "../../../../core/text/bidi.js";
import { SendButton } from "../../../components/index.js";
import { SendImageButton } from "../../files/index.js";
import { resultPost } from "../text.js";
import CardImage, { imageWidthOf } from "./CardImage.js";

/** Sends a finished match as an image or as text. Neither needs the server. Props: board. */
export default function ShareResult({ board }) {
  return (
    <View className="flex-row flex-wrap items-end gap-2">
      <View className="shrink grow gap-2">
        <SendImageButton
          label="Share result"
          variant="outline"
          name={fixtureText(board.teams)}
          width={imageWidthOf(board)}
        >
          <CardImage board={board} />
        </SendImageButton>
      </View>
      <View className="shrink grow gap-2">
        <SendButton
          label="As text"
          icon="chatbubble-outline"
          variant="outline"
          message={isolateRtl(resultPost(board))}
        />
      </View>
    </View>
  );
}
