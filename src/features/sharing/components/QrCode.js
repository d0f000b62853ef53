import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

/** A link for another phone's camera: black on white in both themes. Props: link, label. */
export default function QrCode({ link, label }) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center overflow-hidden rounded-xl"
    >
      <QRCode value={link} size={184} quietZone={24} />
    </View>
  );
}
