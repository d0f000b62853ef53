import { positionOf, readName, refusalOf } from "../../../../core/cricket/index.js";
import { Button, Field, SheetPage } from "../../../components/index.js";

function NamePage({ text, label, onType, onSave, ...page }) {
  const { value, error } = readName(text ?? "");
  const save = () => value && onSave({ name: value });
  return (
    <SheetPage {...page}>
      <Field
        label="Name"
        value={text ?? ""}
        error={text === undefined ? undefined : error}
        autoFocus
        returnKeyType="done"
        onChangeText={(name) => onType({ name })}
        onSubmitEditing={save}
      />
      <Button label={label} disabled={Boolean(error)} onPress={save} />
    </SheetPage>
  );
}

/** Returns to the list that it came from, unless it `closes` the sheet. */
export function RenameStep({ page, names, flow, id, closes = false, typed, onType }) {
  const save = (player) =>
    flow.apply({ type: "rename", player: id, ...player }, closes ? flow.close : flow.back);
  return (
    <NamePage
      {...page}
      title="Rename"
      label="Save"
      text={typed.name ?? names[id]}
      onType={onType}
      onSave={save}
    />
  );
}

/** With `as`, "batter" or "bowler", the new player also answers that prompt. */
export function AddPlayerStep({ page, match, flow, team, as, typed, onType }) {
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
      text={typed.name}
      onType={onType}
      onSave={(player) => flow.apply({ type: "addPlayer", team, ...player }, bringOn)}
    />
  );
}
