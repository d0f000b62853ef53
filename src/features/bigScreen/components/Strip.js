import { View, useWindowDimensions } from "react-native";
import {
  fixtureText,
  headlineOf,
  isClosed,
  latestCard,
  scoreText,
  oversBowled,
} from "../../../../core/cricket/index.js";
import { sideText, totalsText } from "../../../../core/live/totals.js";
import { useNow } from "../../following/index.js";
import { blankText, isGone, statusOf } from "../showing.js";
import { chaseText, creaseOf, ratesText } from "../text.js";
import BoardText from "./BoardText.js";
import Fitted from "./Fitted.js";
import Flag, { NextBallFlags } from "./Flag.js";
import ThisOver from "./ThisOver.js";

// Any height will do, so that a browser source can be just the strip.
const LEAST = { width: 1280, height: 130 };
const BAR = "h-16 flex-row items-center";
const FLAG_SIZE = 15;

function Player({ part, name, figures }) {
  return (
    <View testID={part} className="flex-row items-center gap-2">
      <View className={`size-2 rounded-full ${part === "Striker" ? "bg-primary" : ""}`} />
      <BoardText size={18} room={150} className="flex-1">
        {name}
      </BoardText>
      <BoardText size={18}>{figures}</BoardText>
    </View>
  );
}

function InPlay({ board }) {
  const card = latestCard(board);
  const players = creaseOf(board);
  const bowler = players.find(({ part }) => part === "Bowler");
  const batters = players.filter((player) => player !== bowler);
  const over = card.overByOver.at(-1);
  return (
    <View className={BAR}>
      <View className="max-w-[230px] justify-center self-stretch bg-band px-4">
        <BoardText size={24} room={198} tone="onFill">
          {sideText(board, card)}
        </BoardText>
      </View>
      <View className="flex-row items-center gap-3 self-stretch bg-ink px-4">
        <BoardText testID="score" size={40} tone="onPrimary">
          {scoreText(card)}
        </BoardText>
        <BoardText testID="overs" size={20} tone="onPrimary">
          {oversBowled(card)}
        </BoardText>
      </View>
      {batters.length > 0 && (
        <View className="max-w-[300px] min-w-0 flex-1 px-3">
          {batters.map((batter) => (
            <Player key={batter.part} {...batter} />
          ))}
        </View>
      )}
      {bowler && (
        <View testID="Bowler" className="w-[180px] border-l border-key-line px-3">
          <BoardText size={18} room={156}>
            {bowler.name}
          </BoardText>
          <BoardText size={18} tone="soft">
            {bowler.figures}
          </BoardText>
        </View>
      )}
      <View className="min-w-[268px] flex-1 items-end px-2">
        {over && <ThisOver over={over} most={players.length > 0 ? 7 : 14} small />}
      </View>
    </View>
  );
}

function Headline({ text }) {
  return (
    <View className={`${BAR} justify-center bg-band px-4`}>
      <BoardText size={30} room={1100} tone="onFill">
        {text}
      </BoardText>
    </View>
  );
}

function Match({ following }) {
  const { snapshot: board } = following;
  const status = statusOf(following, useNow());
  const isOver = isClosed(board.state);
  const isOn = !isOver && Boolean(latestCard(board));
  const chase = isOn && chaseText(board);
  const about = [board.series, board.round, isOver ? totalsText(board) : fixtureText(board.teams)];
  return (
    <View testID="strip" className="overflow-hidden rounded-xl bg-page">
      {isOn ? <InPlay board={board} /> : <Headline text={headlineOf(board)} />}
      <View className="h-8 flex-row items-center gap-3 bg-line px-2">
        <Flag {...status} size={FLAG_SIZE} />
        <NextBallFlags board={board} size={FLAG_SIZE} />
        {chase && (
          <BoardText size={19} tone="chase" className="shrink">
            {chase}
          </BoardText>
        )}
        <BoardText size={16} className="flex-1">
          {about.filter(Boolean).join(" · ")}
        </BoardText>
        {isOn && <BoardText size={16}>{ratesText(board)}</BoardText>}
      </View>
    </View>
  );
}

/** The Overlay's strip, at the foot of its page. Props: following, and a `note` in place of a match. */
export default function Strip({ following, note }) {
  const { width, height } = useWindowDimensions();
  const hasBoard = Boolean(following.snapshot) && !isGone(following);
  const isStarting = !note && !following.unreadable && following.connection === "connecting";
  return (
    <Fitted box={{ width, height }} least={LEAST} className="justify-end px-14 pb-7">
      {() =>
        hasBoard ? (
          <Match following={following} />
        ) : (
          !isStarting && (
            <View testID="strip" className="self-start">
              <Flag label={note ?? blankText(following)} kind="doubt" size={FLAG_SIZE} />
            </View>
          )
        )
      }
    </Fitted>
  );
}
