import { BYE_NAMES, CALL_NAMES, runChoices } from "../../../../core/cricket/index.js";
import { SheetPage } from "../../../components/index.js";
import AllRunKeys from "../components/AllRunKeys.js";
import Key from "../components/Key.js";
import KeyRow from "../components/KeyRow.js";
import RunGrid from "../components/RunGrid.js";

const QUESTIONS = {
  wide: "Runs besides the one for the wide",
  noball: "Runs off the bat, besides the one for the no-ball",
};

/** The runs that came with a wide, no-ball, bye or leg-bye. */
export default function ExtraStep({ page, flow, enter, outcome }) {
  const { call, byes } = outcome;
  const title = [CALL_NAMES[call], BYE_NAMES[byes]].filter(Boolean).join(" + ");
  const offTheBat = call === "noball" && !byes;
  return (
    <SheetPage {...page} title={title} subtitle={byes ? "Runs taken" : QUESTIONS[call]}>
      <KeyRow>
        {offTheBat &&
          Object.entries(BYE_NAMES).map(([kind, name]) => (
            <Key
              key={kind}
              label={name}
              kind="extra"
              onPress={() => flow.push({ name: "extra", outcome: { call, byes: kind } })}
            />
          ))}
        <Key
          label={byes ? "Run out" : "Wicket"}
          kind="wicket"
          onPress={() => flow.push({ name: byes ? "runOut" : "wicket", outcome })}
        />
      </KeyRow>
      {offTheBat && <AllRunKeys onChoose={(run) => enter({ ...outcome, ...run })} />}
      <RunGrid
        prefix="+"
        choices={runChoices(outcome)}
        onChoose={(runs) => enter({ ...outcome, runs })}
      />
    </SheetPage>
  );
}
