import { View, useWindowDimensions } from "react-native";
import { openersOf } from "../../../../core/cricket/index.js";
import { Button, Row, ScrollBody, useTextScale } from "../../../components/index.js";

const PARTS = { striker: "Striker", nonStriker: "Non-striker", bowler: "Opening bowler" };
// On a shorter screen, or with larger text, three rows and a button would pin most of it.
const ROOM_TO_PIN = 600;

/**
 * Asks for the openers in Detailed mode, and starts the innings. The openers are pinned with the
 * button or scroll with it, so that nobody is taken unseen.
 * Props: match, flow, label, and `footer` and `aside`, to stand above the button and beside it.
 */
export default function InningsStart({ match, flow, label, footer, aside, children }) {
  const hasRoom = useWindowDimensions().height / useTextScale() >= ROOM_TO_PIN;
  const openers = openersOf(match);
  const parts = Object.entries(PARTS).filter(([part]) => openers[part]);
  const isPinned = hasRoom || parts.length === 0;
  const ending = (
    <>
      {parts.map(([part, title]) => (
        <Row
          key={part}
          label={title}
          value={match.players[openers[part]].name}
          onPress={() => flow.open({ name: "opener", part, title })}
        />
      ))}
      {footer}
      <View className="flex-row gap-2">
        {aside}
        <Button
          label={label}
          className="flex-1"
          onPress={() => flow.choose({ type: "start", ...openers })}
        />
      </View>
    </>
  );
  return (
    <ScrollBody footer={isPinned && ending}>
      {children}
      {!isPinned && <View className="mt-auto gap-2">{ending}</View>}
    </ScrollBody>
  );
}
