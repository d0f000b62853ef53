import { View } from "react-native";
import {
  cardsOf,
  fixtureText,
  headlineOf,
  isClosed,
  latestCard,
  playerOfTheMatchText,
  scoreText,
  oversBowled,
} from "../../../../core/cricket/index.js";
import { sideText } from "../../../../core/live/totals.js";
import { contextTexts, useNow } from "../../following/index.js";
import { blankText, isGone, statusOf } from "../showing.js";
import { chaseText, creaseOf, overTitle, ratesText } from "../text.js";
import BoardText from "./BoardText.js";
import Fitted from "./Fitted.js";
import Flag, { NextBallFlags } from "./Flag.js";
import ThisOver from "./ThisOver.js";

const WIDE = { width: 780, height: 508 };
const TALL = { width: 520, height: 680 };
const PADDING = 20;
const MARK_WIDTH = 46;
// Of the widest, so that a score is never cut.
const DIGIT_WIDTH = 0.66;

function Band({ text, room, fill, tone }) {
  return (
    <View className={`items-center rounded-lg px-3 ${fill}`}>
      <BoardText size={38} room={room - 24} tone={tone}>
        {text}
      </BoardText>
    </View>
  );
}

function Crease({ players, room, isTall }) {
  const cell = isTall ? room - 200 : room / players.length - 32;
  return (
    <View className={`gap-2 ${isTall ? "" : "flex-row"}`}>
      {players.map(({ part, name, figures }) => (
        <View
          key={part}
          testID={part}
          accessible
          aria-label={`${part}: ${name}, ${figures}`}
          className={`rounded-lg border-l-8 px-3 py-1 ${part === "Striker" ? "border-primary bg-tint" : part === "Bowler" ? "border-second-side bg-line" : "border-line bg-line"} ${isTall ? "flex-row justify-between gap-3" : "min-w-0 flex-1"}`}
        >
          <BoardText size={isTall ? 28 : 24} room={cell} className="shrink">
            {name}
          </BoardText>
          <BoardText size={28} leading={isTall ? 1.3 : 1.15}>
            {figures}
          </BoardText>
        </View>
      ))}
    </View>
  );
}

function InPlay({ board, size, isTall }) {
  const card = latestCard(board);
  const room = size.width - 2 * PADDING;
  const [chase, players, over] = [chaseText(board), creaseOf(board), card.overByOver.at(-1)];
  const score = scoreText(card);
  const share = players.length > 0 ? 0.4 : 0.52;
  return (
    <>
      <View className="flex-row items-center justify-between gap-4">
        <BoardText size={40} room={room - 230} tone="primary" className="shrink">
          {sideText(board, card)}
        </BoardText>
        <View className="flex-row items-baseline gap-2">
          <BoardText testID="overs" size={44} leading={1.18}>
            {oversBowled(card)}
          </BoardText>
          <BoardText size={24} tone="soft">{`/ ${card.overs} ov`}</BoardText>
        </View>
      </View>
      <View className="min-h-0 flex-1 items-center justify-center">
        <BoardText
          testID="score"
          size={Math.min(size.height * share, room / (Math.max(score.length, 5) * DIGIT_WIDTH))}
          leading={1}
          className="shrink-0"
        >
          {score}
        </BoardText>
      </View>
      {chase && <Band text={chase} room={room} fill="bg-chase" tone="onPrimary" />}
      {players.length > 0 && <Crease players={players} room={room} isTall={isTall} />}
      <View className={`gap-x-3 ${isTall ? "" : "flex-row items-center justify-between"}`}>
        <View className="h-11 flex-row">
          {over && (
            <ThisOver over={over} most={Math.floor((isTall ? room : room - 320) / MARK_WIDTH)} />
          )}
        </View>
        <BoardText size={20} room={isTall ? room : 310} tone="soft" className="shrink">
          {ratesText(board) || (over ? overTitle(over) : "")}
        </BoardText>
      </View>
    </>
  );
}

function Finished({ board, size, isTall }) {
  const room = size.width - 2 * PADDING;
  const cards = cardsOf(board);
  const last = cards.length > 4 ? [...board.innings, ...cards.slice(-2)] : cards;
  const scoreSize = last.length > 2 ? 56 : isTall ? 120 : 140;
  const best = playerOfTheMatchText(board);
  const isStacked = isTall && last.length <= 2;
  return (
    <>
      <View className="flex-1 justify-evenly">
        {last.map((card) => (
          <View
            key={card.number}
            className={isStacked ? "" : "flex-row items-center justify-between gap-4"}
          >
            <View className="shrink">
              <BoardText
                size={last.length > 2 ? 30 : 40}
                room={isStacked ? room : room - scoreSize * 3.2}
                tone={card.team === board.winner ? "primary" : "ink"}
              >
                {sideText(board, card)}
              </BoardText>
              <BoardText size={22} tone="soft">{`${oversBowled(card)} ov`}</BoardText>
            </View>
            <BoardText size={scoreSize} leading={1.1}>
              {scoreText(card)}
            </BoardText>
          </View>
        ))}
      </View>
      <Band text={headlineOf(board)} room={room} fill="bg-band" tone="onFill" />
      {best && (
        <BoardText size={24} room={room} tone="chase" className="text-center">
          {best}
        </BoardText>
      )}
    </>
  );
}

function Message({ lines, size }) {
  return (
    <View className="flex-1 items-center justify-center gap-2">
      {lines.filter(Boolean).map((line, index) => (
        <BoardText key={index} size={48} room={size.width - 2 * PADDING}>
          {line}
        </BoardText>
      ))}
    </View>
  );
}

function Match({ following, name, ...layout }) {
  const { snapshot: board } = following;
  const status = statusOf(following, useNow());
  const hasCard = Boolean(latestCard(board));
  const context = hasCard && !isClosed(board.state) && contextTexts(board).at(-1);
  const title = [name ?? board.round, !layout.isTall && context].filter(Boolean).join(" · ");
  const Body = isClosed(board.state) ? Finished : InPlay;
  return (
    <>
      <View className="flex-row items-center gap-2">
        <BoardText size={22} room={layout.size.width - 150} tone="soft" className="flex-1">
          {title}
        </BoardText>
        <NextBallFlags board={board} />
        <Flag {...status} />
      </View>
      {layout.isTall && context && (
        <BoardText size={24} room={layout.size.width - 2 * PADDING} tone="soft">
          {context}
        </BoardText>
      )}
      {hasCard ? (
        <Body board={board} {...layout} />
      ) : (
        <Message lines={[fixtureText(board.teams)]} {...layout} />
      )}
    </>
  );
}

/**
 * One match, as large as its `box` lets it be, or why there is none.
 * - following: what `useFollowedMatch` gives
 * - name, teams: in a series, such as "Match 3" and "Lions v Tigers"
 */
export default function MatchTile({ box, following, name, teams }) {
  const isTall = box.height > box.width;
  const hasBoard = Boolean(following.snapshot) && !isGone(following);
  return (
    <Fitted box={box} least={isTall ? TALL : WIDE}>
      {(size) => (
        <View
          testID="match-tile"
          className="flex-1 gap-1.5 rounded-2xl border-2 border-key-line bg-card px-5 py-3"
        >
          {hasBoard ? (
            <Match following={following} name={name} size={size} isTall={isTall} />
          ) : (
            <Message lines={[teams, blankText(following)]} size={size} />
          )}
        </View>
      )}
    </Fitted>
  );
}
