import { FlatList, View } from "react-native";
import { Label, Placeholder, Tappable } from "../../../components/index.js";
import { cardsOf, spellsOf } from "../../../../core/cricket/index.js";
import InningsBand from "./InningsBand.js";
import OverMarks from "./OverMarks.js";

/** The feed, latest over first. Props: board, onMarkPress(mark). */
export default function BallsTab({ board, header, onMarkPress, onBowlerPress }) {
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
        {onBowlerPress &&
          spellsOf(over).map((ball) => (
            <Tappable
              key={ball.number}
              label={`Over ${over.number} bowler: ${board.players[ball.bowler]}`}
              onPress={() => onBowlerPress(ball)}
              className="min-h-11 justify-center"
            >
              <Label variant="label" tone="primary">
                {board.players[ball.bowler]}
              </Label>
            </Tappable>
          ))}
      </View>
    );
  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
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
