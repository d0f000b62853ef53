import { useNavigation } from "@react-navigation/native";
import { View, useWindowDimensions } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, Tappable } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import BoardText from "./BoardText.js";
import Fitted from "./Fitted.js";

const SIDEWAYS = { width: 960, height: 540 };
const UPRIGHT = { width: 540, height: 900 };
const RAIL = 140;
const MARGIN = 14;

/**
 * The Scoreboard's frame, with a QR code in its corner.
 * - code: what the QR code leads to, or nothing. title: the series' name, if any
 * - children(box): gets the room that is left
 */
export default function BoardFrame({ code, title, children }) {
  const navigation = useNavigation();
  const { api } = useServices();
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const box = { width: width - left - right, height: height - top - bottom };
  const isUpright = height > width;
  const roomIn = (size) => ({
    width: size.width - 2 * MARGIN - (isUpright ? 0 : RAIL),
    height: size.height - 2 * MARGIN - (isUpright ? RAIL : 0),
  });
  const rail = (
    <View
      className={`items-center justify-between gap-2 bg-band p-3 ${isUpright ? "flex-row" : ""}`}
      style={isUpright ? { height: RAIL } : { width: RAIL }}
    >
      <Tappable
        label="Close"
        onPress={navigation.goBack}
        className={`size-17 items-center justify-center opacity-60 ${isUpright ? "" : "-m-3 self-end"}`}
      >
        <Icon name="close" size={24} tone="onFill" />
      </Tappable>
      <View className={`flex-1 justify-center ${isUpright ? "" : "self-stretch"}`}>
        <BoardText
          role="heading"
          size={19}
          numberOfLines={isUpright ? 3 : 7}
          tone="onFill"
          className="text-center"
        >
          {title ?? "Live Cricket"}
        </BoardText>
      </View>
      {code && (
        <View className={`items-center gap-1 ${isUpright ? "flex-row gap-3" : ""}`}>
          <View className="items-center">
            <BoardText size={12} tone="onFill">
              Scan to follow
            </BoardText>
            <BoardText testID="code" size={22} tone="onFill">
              {code}
            </BoardText>
          </View>
          <View
            accessible
            role="img"
            aria-label="QR code of the viewers' link"
            className="overflow-hidden rounded-lg"
          >
            <QRCode value={api.linkTo(code)} size={116} quietZone={14} />
          </View>
        </View>
      )}
    </View>
  );
  return (
    <View
      testID="scoreboard"
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left }}
    >
      <Fitted
        box={box}
        least={isUpright ? UPRIGHT : SIDEWAYS}
        className={isUpright ? "" : "flex-row"}
      >
        {(size) => (
          <>
            <View style={{ ...roomIn(size), margin: MARGIN }}>{children(roomIn(size))}</View>
            {rail}
          </>
        )}
      </Fitted>
    </View>
  );
}
