// Correcting a ball: what is wrong with it, and what it should have been.
import {
  DISMISSALS,
  ENDS,
  ballNumber,
  describe,
  fieldersFor,
  inningsName,
  obstacleTo,
  positionOf,
  runChoices,
} from "../../../../core/cricket/index.js";
import { Label, Notice, Row, SheetPage } from "../../../components/index.js";
import ActionRow from "../components/ActionRow.js";
import BallKeys, { ballKeysFor } from "../components/BallKeys.js";
import CorrectionPage from "../components/CorrectionPage.js";
import { fielderLabel } from "../components/FielderChips.js";
import Key from "../components/Key.js";
import KeyRow from "../components/KeyRow.js";
import { obstacleToWicket } from "../incoming.js";

export function BallStep({ page, match, names, flow, number }) {
  const { deliveries } = positionOf(match);
  const [ball, next] = [deliveries[number - 1], deliveries[number]];
  const { bowler, striker, nonStriker, out, fielder } = ball;
  const isLastOfOver = next?.innings !== ball.innings || next.over !== ball.over;
  const enterAgain = (fields) => flow.push({ name: "outcome", correction: { number, ...fields } });
  const shared = { match, flow };
  const fielderRow = fieldersFor(match, ball) && (
    <Row
      label="Fielder"
      icon="hand-left-outline"
      detail={fielder && fielderLabel(match, fielder)}
      onPress={() => flow.push({ name: "fielder", number })}
    />
  );
  return (
    <CorrectionPage
      {...page}
      {...shared}
      always={fielderRow}
      opensAtEnd
      title={`${ballNumber(ball)} · ${describe(ball)}`}
      subtitle={
        bowler
          ? `${names[bowler]} to ${names[striker]}${DISMISSALS[ball.dismissal]?.running ? ` · ${names[out]} out` : ""}`
          : inningsName(ball.innings)
      }
    >
      <Row
        label="More"
        icon="ellipsis-horizontal"
        detail="Double runs, penalty runs, retired"
        onPress={() => flow.push({ name: "rareBall", correction: { type: "insert", number } })}
      />
      <ActionRow
        {...shared}
        slow
        action={{ type: "remove", number }}
        label="Remove"
        icon="trash-outline"
        tone="danger"
      />
      {bowler && (
        <Row
          label="Wrong bowler"
          icon="cricket-ball"
          onPress={() => flow.push({ name: "wrongBowler", number })}
        />
      )}
      {nonStriker && (
        <ActionRow
          {...shared}
          slow
          action={{ type: "swapFrom", number }}
          label="Swap batters from this ball"
          icon="swap-horizontal"
        />
      )}
      <Row
        label="Insert a missed ball before"
        icon="add-circle-outline"
        onPress={() => enterAgain({ type: "insert" })}
      />
      {isLastOfOver && next && (
        <Row
          label="Insert a missed ball after"
          icon="add-circle-outline"
          onPress={() => enterAgain({ type: "insert", after: true })}
        />
      )}
      <Row
        label="Edit"
        icon="pencil"
        className="min-h-16"
        onPress={() => enterAgain({ type: "edit" })}
      />
    </CorrectionPage>
  );
}

/** Each key's refusal, tried with its plainest ball, so that nobody enters a whole one in vain. */
function keyRefusals(match, moment) {
  const refusalOf = (outcome) => obstacleTo(match, moment.ballAction(outcome));
  const runOuts = [moment.striker, moment.nonStriker ?? moment.striker].map((out) =>
    obstacleToWicket(
      match,
      moment,
      moment.ballAction({ dismissal: "runout", out, end: Object.keys(ENDS)[0] })
    )
  );
  return Object.fromEntries([
    ...ballKeysFor(match.setup.rules).map(({ label, outcome }) => [
      label,
      refusalOf({ runs: runChoices(outcome)[0], ...outcome }),
    ]),
    ["More", refusalOf({ runs: 5 })],
    ["Wicket", runOuts.every(Boolean) ? runOuts[0] : null],
  ]);
}

/** The pad again, for a ball that is being edited or inserted. */
export function OutcomeStep({ page, match, flow, moment, enter, correction }) {
  const ball = positionOf(match).deliveries[correction.number - 1];
  const heading =
    correction.type === "edit"
      ? { title: `Edit ball ${ballNumber(ball)}`, subtitle: `Now: ${describe(ball)}` }
      : {
          title: "Missed ball",
          subtitle: `${correction.after ? "After" : "Before"} ball ${ballNumber(ball)}`,
        };
  const refusals = keyRefusals(match, moment);
  const refusal = Object.values(refusals).find(Boolean);
  const isDisabled = (label) => Boolean(refusals[label]);
  return (
    <SheetPage {...page} {...heading} opensAtEnd>
      {refusal && <Notice tint="caution" text={`Some keys are off. ${refusal.message}`} />}
      <KeyRow>
        <Key
          label="More"
          kind="tool"
          disabled={isDisabled("More")}
          onPress={() => flow.push({ name: "more" })}
        />
        <Key
          label="Wicket"
          kind="wicket"
          disabled={isDisabled("Wicket")}
          onPress={() => flow.push({ name: "wicket" })}
        />
      </KeyRow>
      <BallKeys
        rules={match.setup.rules}
        onBall={enter}
        onStep={flow.push}
        isDisabled={isDisabled}
      />
    </SheetPage>
  );
}

/** What is seldom wrong at a ball: its double runs, or something before it that was no ball. */
export function RareBallStep({ page, match, flow, moment, correction: { number } }) {
  const ball = positionOf(match).deliveries[number - 1];
  const over = positionOf(match).innings[ball.innings - 1].overByOver[ball.over];
  const shared = { match, flow };
  return (
    <SheetPage {...page} title={`Ball ${ballNumber(ball)}`} subtitle={describe(ball)}>
      <ActionRow
        {...shared}
        rare
        action={{ type: "double", number, on: !ball.doubled }}
        label={`${ball.doubled ? "No double" : "Double"} runs for this ball`}
      />
      <ActionRow
        {...shared}
        action={{ type: "double", number, over: true, on: !over.doubled }}
        label={`${over.doubled ? "No double" : "Double"} runs for over ${over.number}`}
      />
      <Label variant="label" tone="soft">
        Missed just before this ball
      </Label>
      <Row label="Penalty runs" onPress={() => flow.push({ name: "penalty" })} />
      <Row label="Retired" onPress={() => flow.push({ name: "retire" })} />
      <ActionRow
        {...shared}
        rare
        action={moment.eventAction({ type: "earlyRunOut" })}
        label="Run out before the ball"
      />
    </SheetPage>
  );
}

export function FielderStep({ page, match, flow, number }) {
  const ball = positionOf(match).deliveries[number - 1];
  const choose = (fielder) => flow.choose({ type: "fielder", number, fielder });
  return (
    <SheetPage {...page} title={`${DISMISSALS[ball.dismissal].name} by`}>
      {ball.fielder && (
        <Row label="Nobody" icon="close-circle-outline" onPress={() => choose(null)} />
      )}
      {fieldersFor(match, ball).map((id) => (
        <Row
          key={id}
          label={fielderLabel(match, id)}
          detail={id === ball.bowler ? "The bowler" : null}
          onPress={() => choose(id)}
        />
      ))}
    </SheetPage>
  );
}
