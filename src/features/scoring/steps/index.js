import BallStep from "./BallStep.js";
import BatterStep from "./BatterStep.js";
import BowlerStep from "./BowlerStep.js";
import ConfirmStep from "./ConfirmStep.js";
import ExtraStep from "./ExtraStep.js";
import MenuStep from "./MenuStep.js";
import MoreStep from "./MoreStep.js";
import OpenerStep from "./OpenerStep.js";
import OutcomeStep from "./OutcomeStep.js";
import PenaltyStep from "./PenaltyStep.js";
import PlayerStep from "./PlayerStep.js";
import RenameStep from "./RenameStep.js";
import ReplaceStep from "./ReplaceStep.js";
import RetireStep from "./RetireStep.js";
import ReviseStep from "./ReviseStep.js";
import RunOutStep from "./RunOutStep.js";
import SquadsStep from "./SquadsStep.js";
import WhichEndStep from "./WhichEndStep.js";
import WhoIsOutStep from "./WhoIsOutStep.js";
import WicketStep from "./WicketStep.js";

/**
 * The pages of the scoring sheet. Each gets its step's own fields, and:
 * - page: props for its SheetPage
 * - match, flow
 * - delivery: the ball being described (see delivery.js), and enter(outcome), which records it
 */
export const STEPS = {
  ball: BallStep,
  batter: BatterStep,
  bowler: BowlerStep,
  confirm: ConfirmStep,
  extra: ExtraStep,
  menu: MenuStep,
  more: MoreStep,
  opener: OpenerStep,
  outcome: OutcomeStep,
  penalty: PenaltyStep,
  player: PlayerStep,
  rename: RenameStep,
  replace: ReplaceStep,
  retire: RetireStep,
  revise: ReviseStep,
  runOut: RunOutStep,
  squads: SquadsStep,
  whichEnd: WhichEndStep,
  whoIsOut: WhoIsOutStep,
  wicket: WicketStep,
};
