import { View } from "react-native";
import { latestCard } from "../../../../core/cricket/index.js";
import { bowlingText } from "../text.js";
import OverMarks from "./OverMarks.js";
import PlayerCell from "./PlayerCell.js";
import ScorePanel from "./ScorePanel.js";

const battingText = ({ runs, balls }) => `${runs} (${balls})`;

/**
 * The score, the players and the latest over, for scorer and viewer alike.
 * Props: board, overCount, and for the scorer
 * onPlayerPress(id) and onMarkPress(mark).
 */
export default function ScoreHeader({ board, overCount = 1, onPlayerPress, onMarkPress }) {
  const { batting, bowling, closed, overByOver, ballsPerOver } = latestCard(board);
  const overs = overByOver.slice(-overCount).reverse();
  const cell = (id, lines, figuresOf) => {
    const line = lines.find((each) => each.id === id);
    return {
      id,
      name: board.players[id],
      figures: line && figuresOf(line),
      onPress: onPlayerPress,
    };
  };
  return (
    <View className="gap-2">
      <ScorePanel board={board} />
      {board.mode === "detailed" && !closed && (
        <View className="flex-row gap-1">
          <PlayerCell part="Striker" onStrike {...cell(board.striker, batting, battingText)} />
          <PlayerCell part="Non-striker" {...cell(board.nonStriker, batting, battingText)} />
          <PlayerCell
            part="Bowler"
            {...cell(board.bowler, bowling, (line) => bowlingText(line, ballsPerOver))}
          />
        </View>
      )}
      {overs.map((over) => (
        <OverMarks key={over.number} over={over} onMarkPress={onMarkPress} />
      ))}
    </View>
  );
}
