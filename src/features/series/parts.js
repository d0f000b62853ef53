import { knockoutsOf, scheduleOf } from "../../../core/series/schedule.js";
import { scheduleText, tablesText } from "../../../core/series/wording.js";
import { ScrollBody } from "../../components/index.js";
import {
  Awards,
  Leaders,
  PlayerList,
  awardsText,
  leadersText,
  usePlayers,
} from "../players/index.js";
import AwardsTab from "./components/AwardsTab.js";
import Champions from "./components/Champions.js";
import MatchesTab from "./components/MatchesTab.js";
import PointsTables from "./components/PointsTables.js";
import { ScheduleList, SchedulePicture } from "./components/Schedule.js";

const usePlayersOf = ({ digests, plan }) => usePlayers(digests, plan).players;
const leaderListsOf = ({ plan }) =>
  plan.sidesChange ? ["wins", "batting", "bowling", "fielding"] : undefined;

function TableTab({ standings }) {
  return (
    <ScrollBody>
      <Champions standings={standings} />
      <PointsTables standings={standings} />
    </ScrollBody>
  );
}

function KnockoutsTab({ standings, actions }) {
  const header = <Champions standings={standings} />;
  return <ScheduleList sections={knockoutsOf(standings)} actions={actions} header={header} />;
}

function LeadersPicture({ standings }) {
  return <Leaders players={usePlayersOf(standings)} lists={leaderListsOf(standings)} />;
}

function AwardsPicture({ standings }) {
  return <Awards players={usePlayersOf(standings)} plan={standings.plan} isPicture />;
}

const useLeadersText = (standings) =>
  leadersText(usePlayersOf(standings), leaderListsOf(standings));
const useAwardsText = (standings) => awardsText(usePlayersOf(standings), standings.plan.awards);

/**
 * The parts of a series, each a tab that can be posted. All work from the standings.
 * - isIn: whether this series has the part, when not every series does
 * - Tab, Picture: it on screen, and in an image
 * - useText: it in words, or "" while it is empty
 */
export const PARTS = {
  Matches: {
    icon: "calendar-outline",
    noun: "matches",
    Tab: MatchesTab,
    Picture: ({ standings }) => <SchedulePicture sections={scheduleOf(standings)} />,
    useText: (standings) => scheduleText(scheduleOf(standings)),
  },
  Table: {
    icon: "podium-outline",
    noun: "table",
    isIn: ({ tables }) => tables.length > 0,
    Tab: TableTab,
    Picture: PointsTables,
    useText: tablesText,
  },
  Finals: {
    icon: "trophy-outline",
    noun: "knockouts",
    isIn: (standings) => knockoutsOf(standings).length > 0,
    Tab: KnockoutsTab,
    Picture: ({ standings }) => <SchedulePicture sections={knockoutsOf(standings)} />,
    useText: (standings) => scheduleText(knockoutsOf(standings)),
  },
  Players: {
    icon: "people-outline",
    noun: "best players",
    Tab: ({ standings: { digests, plan } }) => <PlayerList digests={digests} plan={plan} />,
    Picture: LeadersPicture,
    useText: useLeadersText,
  },
  Awards: {
    icon: "medal-outline",
    noun: "awards",
    Tab: AwardsTab,
    Picture: AwardsPicture,
    useText: useAwardsText,
  },
};

export const partsOf = (standings) =>
  Object.entries(PARTS).filter(([, { isIn }]) => !isIn || isIn(standings));
