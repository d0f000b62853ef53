import AwardStep from "./AwardStep.js";
import { BallStep, FielderStep, OutcomeStep, RareBallStep } from "./BallSteps.js";
import BatterStep from "./BatterStep.js";
import BowlerStep from "./BowlerStep.js";
import ConfirmStep from "./ConfirmStep.js";
import DoubleStep from "./DoubleStep.js";
import EventStep from "./EventStep.js";
import ExtraStep from "./ExtraStep.js";
import FileStep from "./FileStep.js";
import MenuStep from "./MenuStep.js";
import MoreStep from "./MoreStep.js";
import { AddPlayerStep, RenameStep } from "./NameSteps.js";
import OpenerStep from "./OpenerStep.js";
import PenaltyStep from "./PenaltyStep.js";
import PlayerOfTheMatchStep from "./PlayerOfTheMatchStep.js";
import { PlayerStep, WrongBatterStep, WrongBowlerStep } from "./PlayerSteps.js";
import { IncomingStep, OversStep, PickStep } from "./QuestionSteps.js";
import RetireOfferStep from "./RetireOfferStep.js";
import RetireStep from "./RetireStep.js";
import ReviseStep from "./ReviseStep.js";
import RulesStep from "./RulesStep.js";
import { RunOutStep, WhichEndStep, WhoIsOutStep } from "./RunOutSteps.js";
import SeriesStep from "./SeriesStep.js";
import SquadsStep from "./SquadsStep.js";
import TeamsStep from "./TeamsStep.js";
import TossStep from "./TossStep.js";
import { RareWicketStep, TimedOutStep, WicketStep } from "./WicketSteps.js";

/**
 * The pages of the scoring sheet. Each gets its step's own fields, and:
 * - page: props for its SheetPage
 * - match, names (by place), flow, and the `notice` of a correction
 * - moment: the point of the match being described (see moment.js), and enter(outcome) for its ball
 * - typed: its form's values so far, and onType(values) to add to them
 */
export const STEPS = {
  addPlayer: AddPlayerStep,
  award: AwardStep,
  ball: BallStep,
  batter: BatterStep,
  bowler: BowlerStep,
  confirm: ConfirmStep,
  double: DoubleStep,
  event: EventStep,
  extra: ExtraStep,
  fielder: FielderStep,
  file: FileStep,
  incoming: IncomingStep,
  menu: MenuStep,
  more: MoreStep,
  opener: OpenerStep,
  outcome: OutcomeStep,
  overs: OversStep,
  penalty: PenaltyStep,
  pick: PickStep,
  player: PlayerStep,
  playerOfTheMatch: PlayerOfTheMatchStep,
  rareBall: RareBallStep,
  rareWicket: RareWicketStep,
  rename: RenameStep,
  retire: RetireStep,
  retireOffer: RetireOfferStep,
  revise: ReviseStep,
  rules: RulesStep,
  runOut: RunOutStep,
  series: SeriesStep,
  squads: SquadsStep,
  teams: TeamsStep,
  timedOut: TimedOutStep,
  toss: TossStep,
  whichEnd: WhichEndStep,
  whoIsOut: WhoIsOutStep,
  wicket: WicketStep,
  wrongBatter: WrongBatterStep,
  wrongBowler: WrongBowlerStep,
};
