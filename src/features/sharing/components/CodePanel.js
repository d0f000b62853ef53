import { View } from "react-native";
import { Label, Panel, Tag } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import QrCode from "./QrCode.js";

/**
 * A viewers' code, with its link and QR code.
 * - title, code: what the code is of, and the code
 * - status: Tag's props, and `reason` to say more below it
 * - hidesQrCode: for while another one is on screen, since cameras read through a sheet's scrim
 */
export default function CodePanel({ title, code, status, reason, hidesQrCode = false }) {
  const link = useServices().api?.linkTo(code);
  return (
    <Panel className="items-center gap-2 px-2 py-3">
      <Label variant="label" tone="soft">
        {title}
      </Label>
      <Label testID="code" variant="score" selectable adjustsFontSizeToFit numberOfLines={1}>
        {code}
      </Label>
      {status && <Tag {...status} />}
      {reason && (
        <Label tone="soft" className="px-2 text-center">
          {reason}
        </Label>
      )}
      {link && (
        <>
          <View className={hidesQrCode ? "opacity-0" : ""}>
            <QrCode link={link} label="QR code of the viewers' link" />
          </View>
          <Label variant="caption" tone="soft" selectable className="max-w-full text-center">
            {`Friends scan this, tap Join by Code, or open\n${link}`}
          </Label>
        </>
      )}
    </Panel>
  );
}
