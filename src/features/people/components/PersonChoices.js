import { isNamed, nameKey } from "../../../../core/cricket/index.js";
import { suggestionsFor } from "../../../../core/people/index.js";
import { Chip, ChipRow } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { lastPlayedText } from "../text.js";

const MOST_OFFERED = 16;

/**
 * The people whom a name being typed could mean.
 * - text, company: what is typed so far, and for which place (see core/people/identity.js)
 * - meant: the `{ name, person }` that it is taken for now, if it is a name
 * - held: who had the place before the typing began
 * - onChoose: called with `{ name, person }`
 */
export default function PersonChoices({ text, company, meant, held, onChoose }) {
  const { people } = useServices();
  const { lineups, known, teams } = company;
  const isElsewhere = (one) =>
    one?.person &&
    [...lineups.A, ...lineups.B, ...known].some(({ person }) => person === one.person);

  const chips = suggestionsFor(isNamed({ name: text }) ? text : "", company)
    .filter(({ name, person }) => person !== meant?.person || nameKey(name) !== nameKey(text))
    .slice(0, MOST_OFFERED)
    .map(({ name, person, side, ...last }) => (
      <Chip
        key={person}
        label={name}
        detail={side ? `Also in ${teams[side]}` : lastPlayedText(last)}
        onPress={() => onChoose({ name, person })}
      />
    ));
  if (
    meant?.person &&
    isElsewhere(held) &&
    held.person !== meant.person &&
    held.name !== meant.name
  )
    chips.push(
      <Chip
        key="renamed"
        label={`Same person as ${held.name}`}
        onPress={() => onChoose({ name: meant.name, person: held.person })}
      />
    );
  if (isElsewhere(meant))
    chips.push(
      <Chip
        key="new"
        label="Someone new"
        detail={`Also called ${meant.name}`}
        onPress={() => onChoose({ name: meant.name, person: people.newId() })}
      />
    );
  return chips.length > 0 && <ChipRow label="Suggestions">{chips}</ChipRow>;
}
