import { readName } from "../../../../core/cricket/index.js";
import { typedOver } from "../../../../core/people/index.js";
import { Button, SheetPage } from "../../../components/index.js";
import { Field } from "../../../components/forms/index.js";
import PersonChoices from "./PersonChoices.js";

/**
 * A sheet's page that asks who has a place: a typed name, or one tap on a person offered. Other
 * props go to SheetPage.
 * - context, id, held: see core/people/whoIsWho.js, the place, and who has it now if anyone
 * - text, onType: what has been typed, if anything, and a call with each change
 * - label, isReady: the button, and whether it can be used yet
 * - more: for PersonChoices
 * - onSave: called with `{ name, person }`. A typed name has no person yet
 */
export default function NamePage({
  context,
  id,
  held,
  text: typed,
  onType,
  label,
  isReady = true,
  more,
  onSave,
  ...page
}) {
  const text = typed ?? held?.name ?? "";
  const { value: name, error } = readName(text);
  const meant = name && typedOver(held, name);
  const save = () => meant && isReady && onSave(meant);
  return (
    <SheetPage {...page}>
      <PersonChoices
        context={context}
        id={id}
        text={text}
        person={meant?.person}
        more={more}
        onChoose={onSave}
      />
      <Field
        label="Name"
        value={text}
        error={typed === undefined ? undefined : error}
        autoFocus
        returnKeyType="done"
        onChangeText={onType}
        onSubmitEditing={save}
      />
      <Button label={label} disabled={Boolean(error) || !isReady} onPress={save} />
    </SheetPage>
  );
}
