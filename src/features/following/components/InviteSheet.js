import { invitation } from "../../../../core/live/code.js";
import { Label, SendButton, Sheet, SheetPage } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";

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
        <Label tone="soft" selectable>
          {`Friends tap Join by Code, or open this link in any browser:\n${link}`}
        </Label>
      </SheetPage>
    </Sheet>
  );
}
