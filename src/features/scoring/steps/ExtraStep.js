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
import RunGrid from "../components/RunGrid.js";
import { ALL_RUN_KEYS, DECLARED_KEYS } from "../components/RunKeys.js";

const QUESTIONS = { wide: "Any more runs?", noball: "Any runs from the bat?" };

function wordsFor(rules, { call, byes }) {
  if (byes)
    return { subtitle: "How many runs?", caption: describe({ type: "ball", call, byes, runs: 1 }) };
  const worth = callRuns(rules, outcomeOf({ call }));
  return {
    subtitle: QUESTIONS[call],
    caption: `Just the ${CALL_NAMES[call].toLowerCase()} · ${countText(worth, "run")}`,
  };
}

/** With their rule on, as many declared runs show at first as keep the sheet to eleven keys. */
function batKeysFor({ declaredRuns, byes }) {
  const shown = declaredRuns ? (byes ? 1 : 2) : 0;
  return {
    hasSix: true,
    usualKeys: DECLARED_KEYS.slice(0, shown),
    rareRows: [DECLARED_KEYS.slice(shown), ALL_RUN_KEYS],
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
      <RunGrid
        prefix="+"
        caption={caption}
        choices={runChoices(outcome)}
        {...(offTheBat && batKeysFor(rules))}
        onChoose={(_runs, scored) => enter({ ...outcome, ...scored })}
      >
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
        <Key
          label={byes ? "Run out" : "Wicket"}
          kind="wicket"
          className="max-w-[32%]"
          onPress={() => flow.push({ name: byes ? "runOut" : "wicket", outcome })}
        />
      </RunGrid>
    </SheetPage>
  );
}
