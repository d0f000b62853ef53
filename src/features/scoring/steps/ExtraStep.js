import {
  BYE_NAMES,
  CALL_NAMES,
  callRuns,
  countText,
  describe,
  outcomeOf,
  runChoices,
} from "../../../../core/cricket/index.js";
import { SheetPage } from "../../../components/index.js";
import Key from "../components/Key.js";
import KeyRow from "../components/KeyRow.js";
import RareRunKeys from "../components/RareRunKeys.js";
import RunGrid from "../components/RunGrid.js";

function wordsFor(rules, { call, byes }) {
  if (byes)
    return { subtitle: "Runs taken", caption: describe({ type: "ball", call, byes, runs: 1 }) };
  const worth = callRuns(rules, outcomeOf({ call }));
  const name = CALL_NAMES[call].toLowerCase();
  return {
    subtitle: `Runs ${call === "noball" ? "off the bat, " : ""}besides the ${worth} for the ${name}`,
    caption: `Just the ${name} · ${countText(worth, "run")}`,
  };
}

/** The runs that came with a wide, no-ball, bye or leg-bye. */
export default function ExtraStep({ page, match, flow, enter, outcome }) {
  const { call, byes } = outcome;
  const { rules } = match.setup;
  const { subtitle, caption } = wordsFor(rules, outcome);
  const title = [CALL_NAMES[call], BYE_NAMES[byes]].filter(Boolean).join(" + ");
  const offTheBat = call === "noball" && !byes;
  return (
    <SheetPage {...page} title={title} subtitle={subtitle} opensAtEnd>
      {offTheBat && <RareRunKeys onChoose={(runs) => enter({ ...outcome, ...runs })} />}
      <KeyRow className="justify-end">
        {offTheBat &&
          rules.byes &&
          Object.entries(BYE_NAMES).map(([kind, name]) => (
            <Key
              key={kind}
              label={name}
              kind="extra"
              onPress={() => flow.push({ name: "extra", outcome: { call, byes: kind } })}
            />
          ))}
        <KeyRow className="w-[32%]">
          <Key
            label={byes ? "Run out" : "Wicket"}
            kind="wicket"
            onPress={() => flow.push({ name: byes ? "runOut" : "wicket", outcome })}
          />
        </KeyRow>
      </KeyRow>
      <RunGrid
        prefix="+"
        caption={caption}
        choices={runChoices(outcome)}
        onChoose={(runs) => enter({ ...outcome, runs })}
      />
    </SheetPage>
  );
}
