import { View } from "react-native";
import Key from "./Key.js";

const PER_ROW = 5;

/**
 * Number keys, five to a row, the usual ones nearest the thumb.
 * Props: choices, prefix (such as "+"), onChoose(number).
 */
export default function RunGrid({ choices, prefix = "", onChoose }) {
  const rows = [choices.slice(PER_ROW), choices.slice(0, PER_ROW)].filter((row) => row.length > 0);
  return rows.map((row) => (
    <View key={row[0]} className="min-h-14 flex-row gap-1.5">
      {row.map((runs) => (
        <Key key={runs} label={`${prefix}${runs}`} onPress={() => onChoose(runs)} />
      ))}
    </View>
  ));
}
