import { View } from "react-native";
import { doubleText } from "../../../../core/cricket/reading.js";
import { Icon, Label } from "../../../components/index.js";

function Banner({ text, icon, fill, tone, small }) {
  return (
    <View
      className={`flex-row items-center justify-center gap-1 rounded-xl px-2 ${fill} ${small ? "" : "min-h-8"}`}
    >
      {icon && <Icon name={icon} size={small ? 12 : 18} tone={tone} />}
      <Label variant={small ? "key" : "heading"} tone={tone} className="shrink">
        {text}
      </Label>
    </View>
  );
}

/** A free hit and double runs, while they are on. Props: board, and small, to fit in a line of text. */
export default function NextBallBanners({ board, small = false }) {
  return (
    <>
      {board.freeHit && (
        <Banner text="FREE HIT" icon="flash" fill="bg-noball" tone="onFill" small={small} />
      )}
      {board.double && (
        <Banner
          text={small ? `×2 ${board.double.toUpperCase()}` : doubleText(board)}
          fill="bg-wide"
          tone="onWide"
          small={small}
        />
      )}
    </>
  );
}
