import { useImperativeHandle, useRef, useState } from "react";
import { FlatList, View } from "react-native";
import { cardsOf } from "../../../../core/cricket/reading.js";
import { Segments, useTextScale } from "../../../components/index.js";
import { BallLine, MarkRow, OverHeading } from "./FeedRows.js";
import InningsBand from "./InningsBand.js";
import { NoPlay } from "./InningsPanels.js";

const VIEWS = { balls: "By ball", overs: "By over" };
// Past this, an early ball is too long a scroll away at one line each.
const FEW_OVERS = 10;
// FlatList's 21 is slow to open. It must still cover the header, which grows with the text: after a
// new ball, the list in a browser misjudges where its rows are by that much.
const SCREENS_DRAWN = 7;

function rowsOf(card, view) {
  if (card.overByOver.length === 0) return [];
  const rows = card.overByOver.flatMap((over) => {
    const key = `${card.number}.${over.number}`;
    const lines = view === "balls" ? over.marks : [];
    return [...lines.map((mark, index) => ({ key: `${key}.${index}`, mark })), { key, over }];
  });
  return [...rows, { key: `${card.number}`, card }];
}

/** The feed, latest first. Props: those that ScorecardTabs gives each tab. */
export default function BallsTab({ board, header, scrollRef, onMarkPress, onBowlerPress }) {
  const list = useRef(null);
  useImperativeHandle(scrollRef, () => list.current.getScrollResponder(), []);
  const [chosen, choose] = useState("balls");
  const textScale = useTextScale();
  const cards = cardsOf(board);
  const isLong = cards.flatMap((card) => card.overByOver).length > FEW_OVERS;
  const view = isLong ? chosen : "balls";

  function renderRow({ item: { card, over, mark } }) {
    if (card) return <InningsBand card={card} board={board} className="mt-2 rounded-xl" />;
    if (mark) return <BallLine mark={mark} names={board.players} onPress={onMarkPress} />;
    return (
      <>
        <OverHeading over={over} names={board.players} onBowlerPress={onBowlerPress} />
        {view === "overs" && <MarkRow marks={over.marks} onPress={onMarkPress} />}
      </>
    );
  }
  return (
    <FlatList
      ref={list}
      data={cards.flatMap((card) => rowsOf(card, view)).reverse()}
      renderItem={renderRow}
      tabIndex={0}
      initialNumToRender={14}
      windowSize={Math.round(SCREENS_DRAWN * textScale)}
      contentContainerClassName="grow px-4 pb-4"
      ListHeaderComponent={
        header || isLong ? (
          <View className="gap-4 py-2">
            {header}
            {isLong && <Segments label="Show" options={VIEWS} value={view} onChange={choose} />}
          </View>
        ) : null
      }
      ListEmptyComponent={<NoPlay board={board} />}
    />
  );
}
