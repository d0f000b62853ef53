import { useEffect, useState } from "react";
import { ScrollView, View, useWindowDimensions } from "react-native";
import { headlineOf } from "../../../../core/cricket/reading.js";
import {
  Announcement,
  IconButton,
  Loadable,
  Screen,
  useTextScale,
} from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import { ScorecardTabs, spokenScore } from "../../scorecard/index.js";
import { useFollowedMatch } from "../hooks/useFollowedMatch.js";
import { useTabTitle } from "../browserPage";
import InviteSheet from "./InviteSheet.js";
import LiveHeader from "./LiveHeader.js";
import LiveStatus from "./LiveStatus.js";
import NextMatch from "./NextMatch.js";
import NoScore from "./NoScore.js";

// server/watchPage.css puts the score in the same place, and must change with this layout.
const TWO_COLUMNS_FROM = 560;
const WIDEST_TABS = 660;

/**
 * The scorer's header and Scorecard, read-only. The header scrolls away with the tabs, or stands
 * beside them where there is room.
 * - code: the match to follow
 * - onFollow(code): the viewer took up the match that is played next
 * - onJoin: the viewer wants to type another code
 * - onIsSeries: the code turned out to be a series'
 * - onSeries(code), onPlayer({ code, match, place }): lead to the match's series, or a player in it
 */
export default function FollowedMatch({ code, onFollow, onJoin, onIsSeries, onSeries, onPlayer }) {
  const following = useFollowedMatch(code);
  const { snapshot: board, deleted, unreadable, reconnecting } = following;
  const [inviting, setInviting] = useState(false);
  const textScale = useTextScale();
  const { width } = useWindowDimensions();
  const twoColumns = width >= TWO_COLUMNS_FROM * textScale;
  const hasScore = Boolean(board) && board.state !== "abandoned" && !deleted;
  useTabTitle(hasScore && !unreadable ? headlineOf(board) : null);
  const isSeries = Boolean(following.series);
  useEffect(() => void (isSeries && onIsSeries()), [isSeries, onIsSeries]);

  const subtitle = `Code ${code}`;
  const next = board?.nextCode && (
    <NextMatch
      key={board.nextCode}
      code={board.nextCode}
      onFollow={onFollow}
      onJoin={hasScore && onJoin}
    />
  );
  const seriesCode = board?.seriesCode;
  const toSeries = seriesCode && (
    <IconButton
      icon="trophy-outline"
      label="Open the series"
      onPress={() => onSeries(seriesCode)}
    />
  );
  if (!hasScore) {
    return (
      <Screen title="Live View" subtitle={subtitle} actions={toSeries} wide>
        <Loadable loading={isSeries}>
          <NoScore following={following} onJoin={onJoin}>
            {next}
          </NoScore>
        </Loadable>
      </Screen>
    );
  }

  const actions = (
    <>
      {toSeries}
      <IconButton icon="share-social" label="Share" onPress={() => setInviting(true)} />
    </>
  );
  const toPlayer = (place) => onPlayer({ code: seriesCode, match: board.matchId, place });
  const status = (
    <View className="gap-2 pb-1">
      <LiveStatus following={following} />
      {next}
    </View>
  );
  const pinsStatus = twoColumns || textScale < LARGE_TEXT;
  const header = (
    <View>
      {!pinsStatus && status}
      <LiveHeader board={board} />
    </View>
  );
  return (
    <Screen
      title="Live View"
      subtitle={subtitle}
      actions={actions}
      wide
      sheet={inviting && <InviteSheet board={board} onClose={() => setInviting(false)} />}
    >
      <View className={`flex-1 ${twoColumns ? "flex-row" : ""}`}>
        <View className={`gap-1 pl-4 ${twoColumns ? "w-[47%] max-w-[440px]" : "pr-4"}`}>
          {pinsStatus && status}
          {twoColumns && (
            <ScrollView tabIndex={0} contentContainerClassName="pt-1 pb-4">
              {header}
            </ScrollView>
          )}
        </View>
        <View className="flex-1">
          <ScorecardTabs
            board={board}
            header={twoColumns ? null : header}
            onPlayerPress={seriesCode && toPlayer}
            width={twoColumns ? Math.min(width / 2, WIDEST_TABS) : width}
          />
        </View>
      </View>
      <Announcement text={reconnecting ? "Connection lost" : spokenScore(board)} />
    </Screen>
  );
}
