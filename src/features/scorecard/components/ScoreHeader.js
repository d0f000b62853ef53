import { View } from "react-native";
import { latestCard } from "../../../../core/cricket/reading.js";
import Crease from "./Crease.js";
import OverMarks from "./OverMarks.js";
import ScorePanel from "./ScorePanel.js";

/** The score, the players and the latest over. Props: board. */
export default function ScoreHeader({ board }) {
  const over = latestCard(board).overByOver.at(-1);
  return (
    <View className="gap-2">
      <ScorePanel board={board} />
      <Crease board={board} />
      {over && <OverMarks over={over} />}
    </View>
  );
}
