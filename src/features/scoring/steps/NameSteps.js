import { useState } from "react";
import { positionOf, readName, refusalOf, teamOf } from "../../../../core/cricket/index.js";
import { identityText, personFor } from "../../../../core/people/index.js";
import { Button, Field, Label, SheetPage } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { PersonChoices, useCompany } from "../../people/index.js";

/** Asks who has a place: a typed name, or one tap on a person offered. `held` has it now, if anyone. */
function NamePage({ company, held, label, typed, onType, onSave, ...page }) {
  const { people } = useServices();
  const [newId] = useState(people.newId);
  const text = typed.name ?? held?.name ?? "";
  const { value: name, error } = readName(text);
  // A rename keeps the person however much the name changes, unless it is another's.
  const meant = name && { name, person: personFor(name, company, held?.person ?? newId, held) };
  const note = meant && identityText(meant, company);
  const save = () => meant && onSave(meant);
  return (
    <SheetPage {...page}>
      <PersonChoices text={text} company={company} meant={meant} held={held} onChoose={onSave} />
      <Field
        label="Name"
        value={text}
        error={typed.name === undefined ? undefined : error}
        autoFocus
        returnKeyType="done"
        onChangeText={(changed) => onType({ name: changed })}
        onSubmitEditing={save}
      />
      {note && (
        <Label variant="caption" tone="soft">
          {note}
        </Label>
      )}
      <Button label={label} disabled={Boolean(error)} onPress={save} />
    </SheetPage>
  );
}

/** Returns to the list that it came from, unless it `closes` the sheet. */
export function RenameStep({ page, match, flow, id, closes = false, typed, onType }) {
  const companyOf = useCompany(match);
  const save = (player) =>
    flow.apply({ type: "rename", player: id, ...player }, closes ? flow.close : flow.back);
  return (
    <NamePage
      {...page}
      title="Rename"
      label="Save"
      company={companyOf(teamOf(id), id)}
      held={match.players[id]}
      typed={typed}
      onType={onType}
      onSave={save}
    />
  );
}

/** With `as`, "batter" or "bowler", the new player also answers that prompt. */
export function AddPlayerStep({ page, match, flow, team, as, typed, onType }) {
  const companyOf = useCompany(match);
  function bringOn(after) {
    const pick = { type: as, player: positionOf(after).sides[team].at(-1) };
    if (as && !refusalOf(after, pick)) flow.tap(pick);
    else flow.back();
  }
  return (
    <NamePage
      {...page}
      title="Add a player"
      subtitle={match.setup.teams[team]}
      label="Add"
      company={companyOf(team)}
      typed={typed}
      onType={onType}
      onSave={(player) => flow.apply({ type: "addPlayer", team, ...player }, bringOn)}
    />
  );
}
