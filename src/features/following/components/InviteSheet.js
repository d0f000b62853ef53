import { invitation } from "../../../../core/live/code.js";
import { Label, SendButton, Sheet, SheetPage } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { ShareResult, resultPost } from "../../scorecard/index.js";
import BigScreenRow from "./BigScreenRow.js";

/**
 * Lets a viewer pass the match on, and post its result.
 * - board: the match
 * - onClose: called to dismiss the sheet
 */
export default function InviteSheet({ board, onClose }) {
  const { code, teams } = board;
  const result = board.result && resultPost(board);
  const link = useServices().api.linkTo(code);
  const send = (
    <SendButton label="Share link" message={invitation({ teams, code, link, result })} />
  );
  return (
    <Sheet onDismiss={onClose}>
      <SheetPage title={`Match code ${code}`} footer={send} onClose={onClose}>
        <Label tone="soft" selectable>
          {`Friends tap Join by Code, or open this link in any browser:\n${link}`}
        </Label>
        {result && <ShareResult board={board} />}
        <BigScreenRow code={code} onLeave={onClose} />
      </SheetPage>
    </Sheet>
  );
}
