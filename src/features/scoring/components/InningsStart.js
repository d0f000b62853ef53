import { View } from "react-native";
import { Button, ScrollBody, Row } from "../../../components/index.js";
import { useOpeners } from "../hooks/useOpeners.js";

const PARTS = [
  { part: "striker", title: "Striker", side: "batters" },
  { part: "nonStriker", title: "Non-striker", side: "batters" },
  { part: "bowler", title: "Opening bowler", side: "bowlers" },
];

/** Asks for the openers in Detailed mode, and starts the innings. Props: match, flow, label, footer. */
export default function InningsStart({ match, flow, label, footer, children }) {
  const { openers, sides, pick } = useOpeners(match);
  const start = <Button label={label} onPress={() => flow.choose({ type: "start", ...openers })} />;
  return (
    <ScrollBody
      footer={
        <>
          {footer}
          {start}
        </>
      }
    >
      {children}
      {match.setup.mode === "detailed" && (
        <View className="gap-2">
          {PARTS.map(({ part, title, side }) => (
            <Row
              key={part}
              label={title}
              value={match.names[openers[part]]}
              onPress={() =>
                flow.open({
                  name: "opener",
                  title,
                  ids: sides[side],
                  onChoose: (id) => pick(part, id),
                })
              }
            />
          ))}
        </View>
      )}
    </ScrollBody>
  );
}
