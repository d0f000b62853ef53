// Pages of EditPlayerSheet. Props: page (SheetPage's), person, others, onSave(edit).
import { useState } from "react";
import { isNamed, readName } from "../../../../core/cricket/index.js";
import { joining, renaming } from "../../../../core/people/edits.js";
import { personKey } from "../../../../core/people/keys.js";
import { Button, Label, SheetPage } from "../../../components/index.js";
import { RenamePage } from "../../../components/forms/index.js";
import { whoText } from "../text.js";
import { HaveMet } from "./Doubles.js";
import PersonPicker from "./PersonPicker.js";

/** `{ value }` or `{ error }`. */
export function readPersonName(text) {
  const read = readName(text);
  return read.error || isNamed({ name: read.value }) ? read : { error: "Type their real name." };
}

/** Namesakes, then team-mates, then the rest. */
export function likeliestFor(person, others) {
  const key = personKey(person.name);
  const rankOf = ({ name, team }) => (personKey(name) === key ? 0 : team === person.team ? 1 : 2);
  return others
    .map((other) => ({ other, rank: rankOf(other) }))
    .sort((a, b) => a.rank - b.rank || a.other.name.localeCompare(b.other.name))
    .map(({ other }) => other);
}

export function PersonNamePage({ page, person, onSave }) {
  return (
    <RenamePage
      {...page}
      title="Rename"
      subtitle="Old scorecards keep the old name"
      name={person.name}
      read={readPersonName}
      onSave={(name) => (name === person.name ? page.onClose() : onSave(renaming(person, name)))}
    />
  );
}

export function JoinPage({ page, person, others, onSave }) {
  const [search, setSearch] = useState("");
  const [other, setOther] = useState(null);
  if (!other) {
    return (
      <SheetPage {...page} title={`Who else is ${person.name}?`}>
        <PersonPicker
          people={likeliestFor(person, others)}
          search={search}
          onSearch={setSearch}
          onChoose={setOther}
        />
      </SheetPage>
    );
  }
  const both = [person, other];
  return (
    <SheetPage
      {...page}
      title="Is this one person?"
      subtitle="Their scores will be added up. You can undo this."
      onBack={() => setOther(null)}
      footer={<Button label="Yes, join" onPress={() => onSave(joining(both))} />}
    >
      {both.map((one) => (
        <Label key={one.id} variant="label">{`${one.name} · ${whoText(one)}`}</Label>
      ))}
      <HaveMet people={both} />
    </SheetPage>
  );
}
