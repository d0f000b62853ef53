import {
  BALL_DISMISSALS,
  DISMISSALS,
  CALL_NAMES,
  availableBatters,
  dismissalRefusal,
  outcomeOf,
  refusalOf,
} from "../../../../core/cricket/index.js";
import { Row, SheetPage } from "../../../components/index.js";
import Key from "../components/Key.js";
import KeyRow from "../components/KeyRow.js";
import PlayerChoices from "../components/PlayerChoices.js";

// The table has the commonest first, and they go nearest the thumb.
const COMMON = BALL_DISMISSALS.slice(0, 3).reverse();
const USUAL = BALL_DISMISSALS.slice(3, 6);
const [LOCAL, ...RARE] = BALL_DISMISSALS.slice(6);

/** The label, refusal and handler of one way to be out off this delivery. */
function choiceOf({ flow, moment, enter, outcome }, dismissal) {
  const { name, running } = DISMISSALS[dismissal];
  const ball = outcomeOf({ ...outcome, dismissal });
  return {
    label: name,
    refusal: moment.refusal ?? dismissalRefusal(moment.innings.freeHit, ball),
    onPress: () => (running ? flow.push({ name: "runOut", outcome, dismissal }) : enter(ball)),
  };
}

/** How the batter was out. What this delivery rules out is disabled, and the subtitle says why. */
export function WicketStep({ page, match, names, flow, moment, enter, outcome = {} }) {
  const choice = (dismissal) => choiceOf({ flow, moment, enter, outcome }, dismissal);
  const isPlayed = (dismissal) => match.setup.rules[DISMISSALS[dismissal].rule] !== false;
  const keysFor = (dismissals, kind) =>
    dismissals.filter(isPlayed).map((dismissal) => {
      const { refusal, ...key } = choice(dismissal);
      return (
        <Key
          key={dismissal}
          kind={kind}
          disabled={Boolean(refusal)}
          hint={refusal?.message}
          {...key}
        />
      );
    });
  const title = outcome.call ? `Wicket on a ${CALL_NAMES[outcome.call].toLowerCase()}` : "Wicket";
  const onStrike = moment.striker && `${names[moment.striker]} is on strike`;
  const freeHit = moment.innings.freeHit && "Free hit: only a run out counts";
  return (
    <SheetPage {...page} title={title} subtitle={moment.refusal?.message ?? (freeHit || onStrike)}>
      <KeyRow>{keysFor(USUAL, "tool")}</KeyRow>
      <KeyRow>
        {keysFor([LOCAL], "tool")}
        {(moment.isNow || (moment.takesEvents && !outcome.call)) && (
          <Key
            label="Retired"
            kind="tool"
            onPress={() => flow.push({ name: "retire", delivery: outcome.call && outcome })}
          />
        )}
        <Key
          label="Other"
          kind="tool"
          disabled={Boolean(outcome.call || freeHit)}
          onPress={() => flow.push({ name: "rareWicket", outcome })}
        />
      </KeyRow>
      <KeyRow className="min-h-24">{keysFor(COMMON, "wicket")}</KeyRow>
    </SheetPage>
  );
}

export function RareWicketStep(props) {
  const { page, match, flow, moment } = props;
  const { innings } = moment;
  const timedOut = {
    type: "timedOut",
    player: innings.named ? availableBatters(innings)[0] : null,
  };
  return (
    <SheetPage {...page} title="Other ways to get out">
      {moment.isNow && (
        <Row
          label="Timed out"
          refusal={refusalOf(match, timedOut)}
          onPress={() => (innings.named ? flow.push({ name: "timedOut" }) : flow.choose(timedOut))}
        />
      )}
      {RARE.map((dismissal) => (
        <Row key={dismissal} {...choiceOf(props, dismissal)} />
      ))}
    </SheetPage>
  );
}

export function TimedOutStep({ page, match, flow, moment }) {
  const actionFor = (player) => moment.eventAction({ type: "timedOut", player });
  return (
    <SheetPage {...page} title="Who is timed out?" subtitle="Came too late. It counts as a wicket">
      <PlayerChoices
        match={match}
        flow={flow}
        ids={availableBatters(moment.innings)}
        refusalOf={(player) => refusalOf(match, actionFor(player))}
        onChoose={(player) => flow.choose(actionFor(player))}
      />
    </SheetPage>
  );
}
