import { FlatList, View } from "react-native";
import { Placeholder } from "../../../components/index.js";
import { oversOfBoard } from "../overs.js";
import InningsBand from "./InningsBand.js";
import OverMarks from "./OverMarks.js";

/** The feed, latest over first. Props: board, onBallPress(number). */
export default function BallsTab({ board, onBallPress }) {
  const rows = oversOfBoard(board)
    .flatMap((overs, index) => [
      ...overs.map((over) => ({ key: `${index}.${over.number}`, over })),
      ...(overs.length > 0 ? [{ key: `${index}`, innings: board.innings[index] }] : []),
    ])
    .reverse();
  const renderRow = ({ item: { innings, over } }) =>
    innings ? (
      <InningsBand
        title={board.teams[innings.team]}
        innings={innings}
        className="mt-2 rounded-xl"
      />
    ) : (
      <View className="py-2">
        <OverMarks {...over} onBallPress={onBallPress} />
      </View>
    );
  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      tabIndex={0}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      contentContainerClassName="grow px-4 pb-4"
      ListEmptyComponent={
        <Placeholder
          icon="ellipse-outline"
          title="No balls yet"
          hint="Each ball shows here as it is scored."
        />
      }
    />
  );
}
