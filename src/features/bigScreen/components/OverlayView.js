import { useEffect, useState } from "react";
import { View } from "react-native";
import { ScopedTheme } from "uniwind";
import { useNow } from "../../following/index.js";
import { useStandings } from "../../liveSeries/index.js";
import { givesWay, isGone, isInPlay, isSilent, rowsOnShow } from "../showing.js";
import MatchesInTurn from "./MatchesInTurn.js";
import Strip from "./Strip.js";

/**
 * The camera is at one pitch. So where two matches were on at once, the strip waits for its own
 * scorer's next one, until that has been silent too long.
 */
function OneOfSeries({ following, inPlay, onChoose }) {
  const { snapshot, changedAt, connection } = following;
  const ageMs = useNow() - changedAt;
  const others = inPlay.filter(({ code }) => code !== snapshot?.code);
  const [hasRivals, setHasRivals] = useState(false);
  if (!hasRivals && snapshot && others.length > 0 && others.length < inPlay.length)
    setHasRivals(true);
  const isSpent = snapshot
    ? isGone(following) || (hasRivals ? isSilent(ageMs) : givesWay(snapshot.state, ageMs))
    : connection === "unknown";
  const successor = isSpent && others.length === inPlay.length ? others[0]?.code : undefined;
  useEffect(() => void (successor && onChoose(successor)), [successor, onChoose]);
  return <Strip following={following} />;
}

function SeriesStrip({ following }) {
  const { view, unreadable } = useStandings(following);
  const now = useNow();
  const inPlay = view ? rowsOnShow(view, following.changedAt, now).filter(isInPlay) : [];
  const [chosen, choose] = useState(null);
  if (!chosen && inPlay.length > 0) choose(inPlay[0].code);
  if (!chosen) {
    const isWaiting = view && !unreadable && !following.reconnecting;
    const note = isWaiting ? "Not live · No match in play" : null;
    return <Strip following={{ ...following, unreadable }} note={note} />;
  }
  return (
    <MatchesInTurn key={chosen} code={chosen}>
      {(match) => <OneOfSeries following={match} inPlay={inPlay} onChoose={choose} />}
    </MatchesInTurn>
  );
}

/** One strip for a stream. public/index.html hides all the page around it. Props: code. */
export default function OverlayView({ code }) {
  return (
    <ScopedTheme theme="dark">
      <View testID="overlay" role="main" className="flex-1">
        <MatchesInTurn code={code}>
          {(following) =>
            following.series ? (
              <SeriesStrip following={following} />
            ) : (
              <Strip following={following} />
            )
          }
        </MatchesInTurn>
      </View>
    </ScopedTheme>
  );
}
