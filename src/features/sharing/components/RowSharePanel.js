import { View } from "react-native";
import { scoreboardOf } from "../../../../core/cricket/index.js";
import { invitation } from "../../../../core/live/code.js";
import { ScrollBody, SendButton } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { BigScreenRow } from "../../following/index.js";
import { resultPost } from "../../scorecard/index.js";
import CodePanel from "./CodePanel.js";

/** As SharePanel, for a match that another phone publishes under `code`. Props: match, code, header. */
export default function RowSharePanel({ match, code, header, children }) {
  const link = useServices().api?.linkTo(code);
  const board = scoreboardOf(match);
  const result = board.result && resultPost(board);
  const message = invitation({ teams: board.teams, code, link, result });
  return (
    <ScrollBody
      footer={board.state !== "abandoned" && <SendButton label="Share code" message={message} />}
    >
      {header}
      <CodePanel title="Match code" code={code} />
      <View className="gap-2">
        <BigScreenRow code={code} />
        {children}
      </View>
    </ScrollBody>
  );
}
