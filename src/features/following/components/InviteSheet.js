import { invitation } from "../../../../core/live/code.js";
import { Label, SendButton, Sheet, SheetPage } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { QrCode } from "../../sharing/index.js";

/**
 * Lets a viewer pass the match on.
 * - board: the match
 * - onClose: called to dismiss the sheet
 */
export default function InviteSheet({ board: { code, teams }, onClose }) {
  const link = useServices().api.linkTo(code);
  const send = <SendButton label="Share link" message={invitation({ teams, code, link })} />;
  return (
    <Sheet onDismiss={onClose}>
      <SheetPage title={`Match code ${code}`} footer={send} onClose={onClose}>
        <QrCode link={link} label="QR code of the match's link" />
        <Label tone="soft" selectable className="text-center">
          {link}
        </Label>
      </SheetPage>
    </Sheet>
  );
}
