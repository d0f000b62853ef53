import { useState } from "react";
import { ScopedTheme } from "uniwind";
import { useFollowedMatch, useNow } from "../../following/index.js";
import { givesWay, isGone } from "../showing.js";
import BoardFrame from "./BoardFrame.js";
import MatchesInTurn from "./MatchesInTurn.js";
import MatchTile from "./MatchTile.js";
import SeriesBoard from "./SeriesBoard.js";

function MatchBoard({ following }) {
  const board = isGone(following) ? null : following.snapshot;
  return (
    <BoardFrame code={board?.code} title={board?.series}>
      {(box) => <MatchTile box={box} following={following} />}
    </BoardFrame>
  );
}

function ItsSeries({ code, otherwise }) {
  const following = useFollowedMatch(code, { isListed: false });
  return <SeriesBoard following={following} otherwise={() => otherwise} />;
}

function Board({ following }) {
  const { snapshot, series, changedAt } = following;
  const now = useNow();
  // What is left of a match that was taken out no longer names its series.
  const [seriesCode, setSeriesCode] = useState();
  if (snapshot && !isGone(following) && snapshot.seriesCode !== seriesCode)
    setSeriesCode(snapshot.seriesCode);
  if (series) {
    const blank = (read) => <MatchBoard following={{ ...following, ...read }} />;
    return <SeriesBoard following={following} otherwise={blank} />;
  }
  const match = <MatchBoard following={following} />;
  return seriesCode && (isGone(following) || givesWay(snapshot.state, now - changedAt)) ? (
    <ItsSeries key={seriesCode} code={seriesCode} otherwise={match} />
  ) : (
    match
  );
}

/** A match or a series across a whole screen, all day. It is dark in both themes. Props: code. */
export default function ScoreboardView({ code }) {
  return (
    <ScopedTheme theme="dark">
      <MatchesInTurn code={code}>{(following) => <Board following={following} />}</MatchesInTurn>
    </ScopedTheme>
  );
}
