import { isNamed, teamOf } from "../../../../core/cricket/index.js";
import { isCalled, suggestionsFor } from "../../../../core/people/index.js";
import { Chip, ChipRow } from "../../../components/forms/index.js";
import { lastPlayedText } from "../text.js";

const MOST_OFFERED = 16;

/**
 * The people whom a name being typed could mean.
 * - context: see core/people/whoIsWho.js
 * - id, text, person: the place, what is typed so far, and whom that means if it is settled
 * - onChoose: called with `{ name, person }`
 * - more: other chips, each `{ label, detail, onPress }`, to go first
 */
export default function PersonChoices({ context, id, text, person, onChoose, more = [] }) {
  const { known, teams } = context;
  function detailOf(one) {
    if (one.id) return `Also in ${teams[teamOf(one.id)]}`;
    const isShared = known.filter(isCalled(one.name)).length > 1;
    return isShared || isCalled(text)(one) ? lastPlayedText(one) : undefined;
  }
  const offered = suggestionsFor(context, id, isNamed({ name: text }) ? text : "")
    .filter((one) => !(person && (one.ids ?? [one.person]).includes(person)))
    .slice(0, MOST_OFFERED)
    .map((one) => ({
      key: one.id ?? one.person,
      label: one.name,
      detail: detailOf(one),
      onPress: () => onChoose({ name: one.name, person: one.person }),
    }));
  const chips = [...more.filter(Boolean), ...offered];
  return (
    chips.length > 0 && (
      <ChipRow label="Suggestions">
        {chips.map(({ key, ...chip }) => (
          <Chip key={key ?? chip.label} className="max-w-68" {...chip} />
        ))}
      </ChipRow>
    )
  );
}
