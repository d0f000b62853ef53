import { LIMITS, otherTeam, readNumber } from "../../../../core/cricket/index.js";
import { Button, Segments, SheetPage } from "../../../components/index.js";
import { Field, Toggle } from "../../../components/forms/index.js";
import Key from "../components/Key.js";
import KeyRow from "../components/KeyRow.js";

const LAWS_PENALTY = 5;

/** Penalty or bonus runs. `mark` is the penalty that is being edited. */
export default function PenaltyStep({ page, match, flow, moment, mark, typed, onType }) {
  const batting = moment.innings.team;
  const { teams } = match.setup;
  const { team, takenAway, amount } = {
    team: mark?.toFielding ? otherTeam(batting) : batting,
    takenAway: mark?.runs < 0,
    ...typed,
  };
  const give = (runs) =>
    flow.choose(
      moment.eventAction({
        type: "penalty",
        runs: takenAway ? -runs : runs,
        toFielding: team !== batting,
      })
    );
  const keyFor = (runs) => (
    <Key key={runs} label={`${takenAway ? "−" : "+"}${runs}`} onPress={() => give(runs)} />
  );
  const { value, error } = readNumber(amount ?? "", LIMITS.penalty);
  return (
    <SheetPage
      {...page}
      title="Penalty runs"
      subtitle="Bonus runs too. This is not a ball"
      opensAtEnd
    >
      <Segments
        label="Which team?"
        options={{ [batting]: teams[batting], [otherTeam(batting)]: teams[otherTeam(batting)] }}
        value={team}
        onChange={(chosen) => onType({ team: chosen })}
      />
      <Toggle
        label="Take runs away"
        value={takenAway}
        onChange={(on) => onType({ takenAway: on })}
      />
      {amount === undefined ? (
        <>
          <KeyRow className="min-h-14">
            {[1, 2, 3, 4].map(keyFor)}
            <Key label="Other" kind="tool" onPress={() => onType({ amount: "" })} />
          </KeyRow>
          <KeyRow className="min-h-20">{keyFor(LAWS_PENALTY)}</KeyRow>
        </>
      ) : (
        <>
          <Field
            label="Runs"
            inputMode="numeric"
            autoFocus
            value={amount}
            error={amount ? error : undefined}
            onChangeText={(text) => onType({ amount: text })}
          />
          <Button label="Apply" disabled={Boolean(error)} onPress={() => give(value)} />
        </>
      )}
    </SheetPage>
  );
}
