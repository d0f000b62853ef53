import { FlatList, View } from "react-native";
import { Placeholder } from "../../../components/index.js";
import { cardsOf } from "../../../../core/cricket/index.js";
import InningsBand from "./InningsBand.js";
import OverMarks from "./OverMarks.js";

/** The feed, latest over first. Props: board, onMarkPress(mark). */
export default function BallsTab({ board, onMarkPress }) {
  const rows = cardsOf(board)
    .flatMap((innings, index) => [
      ...innings.overByOver.map((over) => ({ key: `${index}.${over.number}`, over })),
      ...(innings.overByOver.length > 0 ? [{ key: `${index}`, innings }] : []),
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
        <OverMarks over={over} onMarkPress={onMarkPress} />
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
