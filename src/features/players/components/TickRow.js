import { Row } from "../../../components/index.js";

/** Props: item, the `ticked` items, onChange(ticked), and those of Row. */
export default function TickRow({ item, ticked, onChange, ...row }) {
  const isTicked = ticked.includes(item);
  return (
    <Row
      role="checkbox"
      aria-checked={isTicked}
      icon={isTicked ? "checkbox" : "square-outline"}
      tone={isTicked ? "primary" : "ink"}
      onPress={() => onChange(isTicked ? ticked.filter((one) => one !== item) : [...ticked, item])}
      {...row}
    />
  );
}
