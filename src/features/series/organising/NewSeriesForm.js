import { useRef, useState } from "react";
import { useStore } from "zustand";
import { countText, readName } from "../../../../core/cricket/index.js";
import { drawText } from "../../../../core/series/wording.js";
import {
  Button,
  Label,
  Notice,
  Screen,
  ScrollBody,
  Sheet,
  raiseTapShield,
} from "../../../components/index.js";
import { Field, Toggle } from "../../../components/forms/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useSeriesList } from "../../../hooks/useSeriesList.js";
import { PasteSheet } from "../../lists/index.js";
import { RulesPage } from "../../rules/index.js";
import SectionTitle from "../components/SectionTitle.js";
import { useKnownTeams } from "../hooks/useKnownTeams.js";
import { useUsualFormat } from "../hooks/useUsualFormat.js";
import { planFrom } from "./draftPlan.js";
import DrawFields from "./DrawFields.js";
import FormatFields, { readFormat } from "./FormatFields.js";
import NameAdder from "./NameAdder.js";
import { readSeriesName } from "./seriesName.js";
import TeamList from "./TeamList.js";

/** The whole screen that plans a series. Props: onCreated(id). */
export default function NewSeriesForm({ onCreated }) {
  const { seriesDraft, plans, people } = useServices();
  const draft = useStore(seriesDraft.view, ({ value }) => value);
  const { list } = useSeriesList();
  const { offersFor, teamCalled } = useKnownTeams();
  const nameField = useRef(null);
  const [shown, setShown] = useState({});
  const [typing, setTyping] = useState({ text: "" });
  const [wasTried, setWasTried] = useState(false);

  const change = (fields) => seriesDraft.change((old) => ({ ...old, ...fields }));
  const close = () => setShown({});
  const { name: typedName = "", teams = [], sidesChange = false } = draft;
  const name = readSeriesName(typedName, list);
  const form = readFormat(useUsualFormat(), draft.format);
  const { plan, draw } = planFrom(draft);

  const withTeams = (more) => ({
    ...draft,
    teams: [...teams, ...more.map((team) => ({ ...teamCalled(team.name), heading: team.heading }))],
  });
  const refusalOf = (names) => planFrom(withTeams(names.map((each) => ({ name: each })))).error;
  function addTeam(text) {
    const error = refusalOf([text]);
    if (!error) change(withTeams([{ name: readName(text).value }]));
    setTyping({ text: error ? text : "", error });
    return !error;
  }

  function create() {
    setWasTried(true);
    if (name.error) return nameField.current.focus();
    // A name that was typed and not added changes the fixtures, which must be seen first.
    if (!sidesChange && typing.text.trim()) return addTeam(typing.text);
    raiseTapShield();
    const made = { ...planFrom(draft, people.newId()).plan, name: name.value, format: form.format };
    plans.change(made, () => ({ ...made, seq: 1 }));
    onCreated(made.id);
    seriesDraft.change(() => ({}));
  }

  // Such a series has only people to show, and Quick mode names nobody.
  const turnSidesChange = (isOn) =>
    change({ sidesChange: isOn, ...(isOn && { format: { mode: "detailed", ...draft.format } }) });

  const typeFormat = (fields) => change({ format: { ...draft.format, ...fields } });
  const rulesProps = {
    form: form.rules,
    onType: (fields) => typeFormat({ rules: { ...draft.format?.rules, ...fields } }),
  };
  const sheets = {
    rules: (
      <Sheet onDismiss={close}>
        <RulesPage {...rulesProps} label="Done" onDone={close} onClose={close} />
      </Sheet>
    ),
    paste: (
      <PasteSheet
        title="Paste the teams"
        noun="team"
        text={shown.text}
        reading={{ of: "teams" }}
        problemWith={refusalOf}
        onUse={(_names, lines) => {
          change(withTeams(lines));
          setTyping({ text: "" });
          close();
        }}
        onClose={close}
      />
    ),
  };
  const footer = (
    <>
      {form.problem && <Notice text={form.problem} />}
      {plan.fixtures.length > 0 && (
        <Label variant="small" tone="soft" className="text-center">
          {`${drawText(plan)}: ${countText(plan.fixtures.length, "fixture")}`}
        </Label>
      )}
      <Button label="Create series" disabled={Boolean(form.problem)} onPress={create} />
    </>
  );
  return (
    <Screen title="New series" sheet={sheets[shown.name]}>
      <ScrollBody footer={footer}>
        <Field
          ref={nameField}
          label="Name"
          value={typedName}
          error={wasTried || typedName.trim() ? name.error : undefined}
          onChangeText={(text) => change({ name: text })}
        />
        {teams.length === 0 && (
          <Toggle label="Sides change every match" value={sidesChange} onChange={turnSidesChange} />
        )}
        {!sidesChange && (
          <NameAdder
            label="Add a team (optional)"
            {...typing}
            offers={offersFor(typing.text, teams)}
            onType={(text) => setTyping({ text })}
            onAdd={addTeam}
            onPaste={(text) => setShown({ name: "paste", text })}
          />
        )}
        <TeamList
          {...plan}
          onRemove={(team) => change({ teams: teams.filter((each) => each.name !== team.name) })}
        />
        {plan.teams.length > 1 && (
          <DrawFields
            teams={plan.teams.length}
            draw={draw}
            onChange={(fields) => change({ draw: { ...draft.draw, ...fields } })}
          />
        )}
        <SectionTitle>Every match</SectionTitle>
        <FormatFields
          form={form}
          onType={typeFormat}
          rulesProps={rulesProps}
          onOpenRules={() => setShown({ name: "rules" })}
        />
      </ScrollBody>
    </Screen>
  );
}
