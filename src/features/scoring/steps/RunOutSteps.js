// The three questions of a run out, or of obstructing the field: the runs, who, and where.
import {
  DISMISSALS,
  ENDS,
  dismissalRefusal,
  endMatters,
  outcomeOf,
  runChoices,
} from "../../../../core/cricket/index.js";
import { Row, SheetPage } from "../../../components/index.js";
import ActionRow from "../components/ActionRow.js";
import RunGrid from "../components/RunGrid.js";

export function RunOutStep({ page, match, flow, moment, enter, outcome, dismissal = "runout" }) {
  function complete(runs) {
    const ball = { ...outcome, runs, dismissal };
    if (moment.nonStriker) flow.push({ name: "whoIsOut", outcome: ball });
    else enter({ ...ball, out: moment.striker });
  }
  const isRunOut = dismissal === "runout";
  const obstructing = { outcome, dismissal: "obstructing" };
  return (
    <SheetPage
      {...page}
      title={DISMISSALS[dismissal].name}
      subtitle="How many runs did they finish?"
      opensAtEnd
    >
      {isRunOut && moment.takesEvents && !outcome.call && !outcome.byes && (
        <ActionRow
          match={match}
          flow={flow}
          rare
          action={moment.eventAction({ type: "earlyRunOut" })}
          label="Before the ball"
          detail="The non-striker ran too early"
        />
      )}
      {isRunOut && outcome.byes && (
        <Row
          label="It was obstructing"
          refusal={dismissalRefusal(
            moment.innings.freeHit,
            outcomeOf({ ...outcome, ...obstructing })
          )}
          onPress={() => flow.push({ name: "runOut", ...obstructing })}
        />
      )}
      <RunGrid choices={runChoices(outcome)} onChoose={complete} />
    </SheetPage>
  );
}

export function WhoIsOutStep({ page, names, flow, moment, enter, outcome }) {
  const batters = { Striker: moment.striker, "Non-striker": moment.nonStriker };
  const choose = (out) =>
    endMatters(moment.innings)
      ? flow.push({ name: "whichEnd", outcome: { ...outcome, out } })
      : enter({ ...outcome, out });
  return (
    <SheetPage {...page} title="Who is out?">
      {Object.entries(batters).map(([part, out]) => (
        <Row
          key={part}
          label={names[out]}
          detail={part}
          instant
          className="min-h-14"
          onPress={() => choose(out)}
        />
      ))}
    </SheetPage>
  );
}

export function WhichEndStep({ page, enter, outcome }) {
  return (
    <SheetPage {...page} title="At which end?" subtitle="The new batter comes in at that end">
      {Object.entries(ENDS).map(([end, name]) => (
        <Row
          key={end}
          label={name}
          instant
          className="min-h-14"
          onPress={() => enter({ ...outcome, end })}
        />
      ))}
    </SheetPage>
  );
}
