import { useState } from "react";
import { splitting } from "../../../../core/people/edits.js";
import { teamKey } from "../../../../core/people/keys.js";
import { Button, Row, SheetPage } from "../../../components/index.js";
import { Chip, ChipRow } from "../../../components/forms/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { TickRow } from "../../lists/index.js";
import { partText, sidesText, whenText } from "../appearanceText.js";
import { matchCount } from "../text.js";
import { toggled } from "../toggled.js";
import { likeliestFor, readPersonName } from "./NamePages.js";
import PersonPicker from "./PersonPicker.js";

const PAGE_SIZE = 20;

const keyOf = ({ digest, place }) => `${digest.id} ${place.id}`;

/** Two people taken for one nearly always differ by team, or by the name that was typed. */
function groupsOf(appearances) {
  const by = (keyIn, labelIn) => {
    const groups = new Map();
    for (const one of appearances) {
      const key = keyIn(one);
      if (key && !groups.has(key)) groups.set(key, { label: labelIn(one), keys: [] });
      groups.get(key)?.keys.push(keyOf(one));
    }
    return [...groups.values()].filter(({ keys }) => keys.length < appearances.length);
  };
  return [
    ...by(
      ({ team }) => teamKey(team),
      ({ team }) => `All for ${team}`
    ),
    ...by(
      ({ typed }) => typed,
      ({ typed }) => `All as ${typed}`
    ),
  ];
}

function WhoseMatches({ page, person, others, count, onChoose }) {
  const { people } = useServices();
  const [search, setSearch] = useState("");
  const { value: name, error } = readPersonName(search.trim() ? search : person.name);
  return (
    <SheetPage {...page} title="Who played them?" subtitle={`${matchCount(count)} will move`}>
      <PersonPicker
        people={likeliestFor(person, others)}
        label="Name"
        search={search}
        onSearch={setSearch}
        onChoose={onChoose}
      >
        <Row
          label="Someone new"
          icon="person-add-outline"
          detail={`Called ${name}`}
          refusal={error && { message: error }}
          onPress={() => onChoose({ id: people.newId(), name })}
        />
      </PersonPicker>
    </SheetPage>
  );
}

/** A page of EditPlayerSheet. Props: page, person, others, onSave(edit, the appearances kept). */
export default function SplitPage({ page, person, others, onSave }) {
  const [ticked, setTicked] = useState([]);
  const [shown, setShown] = useState(PAGE_SIZE);
  const [isAsking, setIsAsking] = useState(false);
  const { appearances } = person;
  const keys = new Set(ticked);
  const moved = appearances.filter((one) => keys.has(keyOf(one)));
  const kept = appearances.filter((one) => !keys.has(keyOf(one)));

  if (isAsking) {
    return (
      <WhoseMatches
        page={{ ...page, onBack: () => setIsAsking(false) }}
        person={person}
        others={others}
        count={moved.length}
        onChoose={(other) => onSave(splitting(person, moved, other), kept)}
      />
    );
  }
  const groups = groupsOf(appearances);
  const isReady = moved.length > 0 && kept.length > 0;
  return (
    <SheetPage
      {...page}
      title="Which matches?"
      subtitle={
        moved.length > 0
          ? `${matchCount(moved.length)} ticked`
          : "Tick those that someone else played"
      }
      error={kept.length === 0 && "Leave one match for this player. Or go back and use Join."}
      footer={<Button label="Next" disabled={!isReady} onPress={() => setIsAsking(true)} />}
    >
      {groups.length > 0 && (
        <ChipRow label="Tick many">
          {groups.map(({ label, keys: own }) => (
            <Chip key={label} label={label} className="max-w-68" onPress={() => setTicked(own)} />
          ))}
        </ChipRow>
      )}
      {appearances
        .slice(-shown)
        .reverse()
        .map((one) => {
          const match = { digest: one.digest, appearances: [one] };
          const name = one.typed !== person.name && `as ${one.typed}`;
          return (
            <TickRow
              key={keyOf(one)}
              name={sidesText(match)}
              detail={[whenText(match), name, partText(match)].filter(Boolean).join(" · ")}
              isTicked={keys.has(keyOf(one))}
              onPress={() => setTicked(toggled(ticked, keyOf(one)))}
            />
          );
        })}
      {appearances.length > shown && (
        <Button label="Older matches" variant="outline" onPress={() => setShown(shown * 2)} />
      )}
    </SheetPage>
  );
}
