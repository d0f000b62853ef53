import { isClosed, scoreboardOf } from "../../../core/cricket/index.js";
import { Announcement, IconButton, Screen } from "../../components/index.js";
import { SaveNotices } from "../../features/matches/index.js";
import { spokenScore } from "../../features/scorecard/index.js";
import {
  InPlay,
  InningsBreak,
  KeepAwake,
  MenuButton,
  MatchOver,
  useScoringFlow,
} from "../../features/scoring/index.js";
import { PublishingLabel, StoppedNotice } from "../../features/sharing/index.js";

const STAGES = {
  live: { title: "Scoring", Stage: InPlay },
  break: { title: "Innings Break", Stage: InningsBreak },
  completed: { title: "Result", Stage: MatchOver },
  abandoned: { title: "Result", Stage: MatchOver },
};

/** A match from its first ball to its result. Props: match, saved, navigation. */
export default function Scoring({ match, saved, navigation }) {
  const { id } = match;
  const { flow, sheet, isPrompting, notice, lastDone } = useScoringFlow(saved, match, {
    prompts: true,
  });
  const board = scoreboardOf(match);
  const closed = isClosed(board.state);
  const { title, Stage } = STAGES[board.state];
  const toScorecard = () => navigation.navigate("Scorecard", { id });
  const toShare = () => navigation.navigate("Share", { id });

  const actions = (
    <>
      {!closed && <IconButton icon="list" label="Scorecard" onPress={toScorecard} />}
      <IconButton icon="share-social-outline" label="Share" onPress={toShare} />
      <MenuButton flow={flow} />
    </>
  );

  return (
    <>
      <Screen title={title} subtitle={<PublishingLabel id={id} />} actions={actions} sheet={sheet}>
        <SaveNotices saved={saved} />
        <StoppedNotice id={id} onNewCode={toShare} />
        <Stage
          match={match}
          board={board}
          flow={flow}
          isPrompting={isPrompting}
          notice={notice}
          onScorecard={toScorecard}
        />
      </Screen>
      <Announcement text={lastDone && `${notice ?? `${lastDone}.`} ${spokenScore(board)}`} />
      {!closed && <KeepAwake />}
    </>
  );
}
