import { isNamed, nameKey } from "../../../../core/cricket/index.js";
import { isCalled, suggestionsFor } from "../../../../core/people/index.js";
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

  function detailOf({ side, ...one }) {
    if (side) return `Also in ${teams[side]}`;
    return known.filter(isCalled(one.name)).length > 1 ? lastPlayedText(one) : undefined;
  }
  const offered = suggestionsFor(isNamed({ name: text }) ? text : "", company)
    .filter(({ name, person }) => person !== meant?.person || nameKey(name) !== nameKey(text))
    .slice(0, MOST_OFFERED);
  const mayBeRenamed =
    meant?.person && isElsewhere(held) && held.person !== meant.person && held.name !== meant.name;
  const choices = [
    ...offered.map((one) => ({ ...one, key: one.person, label: one.name, detail: detailOf(one) })),
    mayBeRenamed && {
      ...meant,
      person: held.person,
      key: "renamed",
      label: `Same person as ${held.name}`,
    },
    isElsewhere(meant) && {
      name: meant.name,
      key: "new",
      label: "Someone new",
      detail: `Also called ${meant.name}`,
    },
  ].filter(Boolean);

  return (
    choices.length > 0 && (
      <ChipRow label="Suggestions">
        {choices.map(({ key, label, detail, name, person }) => (
          <Chip
            key={key}
            label={label}
            detail={detail}
            className="max-w-68"
            onPress={() => onChoose({ name, person: person ?? people.newId() })}
          />
        ))}
      </ChipRow>
    )
  );
}
