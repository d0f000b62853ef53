import { nameMatches } from "../../../../core/people/keys.js";
import { Label, Row } from "../../../components/index.js";
import { Field } from "../../../components/forms/index.js";
import { whoText } from "../text.js";

const MOST_SHOWN = 20;

/**
 * A search over people, for a sheet.
 * - people: the likeliest first
 * - label, search, onSearch: the field's
 * - detailOf(person), onChoose(person), and `chosen`, the one in force
 * - children: go between the field and the people
 */
export default function PersonPicker({
  people,
  label = "Find a player",
  search,
  onSearch,
  detailOf = whoText,
  chosen,
  onChoose,
  children,
}) {
  const found = people.filter(({ name }) => nameMatches(name, search));
  return (
    <>
      <Field label={label} value={search} onChangeText={onSearch} />
      {children}
      {found.slice(0, MOST_SHOWN).map((person) => (
        <Row
          key={person.id}
          label={person.name}
          detail={detailOf(person)}
          {...(person === chosen && { icon: "checkmark", tone: "primary" })}
          onPress={() => onChoose(person)}
        />
      ))}
      {found.length > MOST_SHOWN && <Label tone="soft">Type a name to find the others.</Label>}
      {found.length === 0 && !children && <Label tone="soft">No player has that name.</Label>}
    </>
  );
}
