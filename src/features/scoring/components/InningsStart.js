import { View } from "react-native";
import { openersOf } from "../../../../core/cricket/index.js";
import { Button, Row, ScrollBody } from "../../../components/index.js";

const PARTS = { striker: "Striker", nonStriker: "Non-striker", bowler: "Opening bowler" };

/** Asks for the openers in Detailed mode, and starts the innings. Props: match, flow, label, footer. */
export default function InningsStart({ match, flow, label, footer, children }) {
  const openers = openersOf(match);
  const parts = Object.entries(PARTS).filter(([part]) => openers[part]);
  return (
    <ScrollBody
      footer={
        <>
          {footer}
          <Button label={label} onPress={() => flow.choose({ type: "start", ...openers })} />
        </>
      }
    >
      {children}
      {parts.length > 0 && (
        <View className="gap-2">
          {parts.map(([part, title]) => (
            <Row
              key={part}
              label={title}
              value={match.players[openers[part]].name}
              onPress={() => flow.open({ name: "opener", part, title })}
            />
          ))}
        </View>
      )}
    </ScrollBody>
  );
}
