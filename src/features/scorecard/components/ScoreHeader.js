import { View } from "react-native";
import { oversOfBoard } from "../overs.js";
import { bowlingText } from "../text.js";
import OverMarks from "./OverMarks.js";
import PlayerCell from "./PlayerCell.js";
import ScorePanel from "./ScorePanel.js";

const battingText = ({ runs, balls }) => `${runs} (${balls})`;

/**
 * The score, the players and the latest over, for scorer and viewer alike.
 * Props: board, overCount, and for the scorer `score` (in place of the board's ScorePanel),
 * onPlayerPress(id) and onBallPress(number).
 */
export default function ScoreHeader({ board, overCount = 1, score, onPlayerPress, onBallPress }) {
  const { batting, bowling, closed } = board.innings.at(-1);
  const overs = oversOfBoard(board).at(-1).slice(-overCount).reverse();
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
      {score ?? <ScorePanel board={board} />}
      {board.mode === "detailed" && !closed && (
        <View className="flex-row gap-1">
          <PlayerCell part="Striker" onStrike {...cell(board.striker, batting, battingText)} />
          <PlayerCell part="Non-striker" {...cell(board.nonStriker, batting, battingText)} />
          <PlayerCell part="Bowler" {...cell(board.bowler, bowling, bowlingText)} />
        </View>
      )}
      {overs.map((over) => (
        <OverMarks key={over.number} {...over} onBallPress={onBallPress} />
      ))}
    </View>
  );
}
