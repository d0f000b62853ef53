import { firstToBat } from "../../../../core/cricket/index.js";
import { Segments } from "../../../components/index.js";

const CHOICES = { bat: "Bat", bowl: "Bowl" };

/** Props: setup, and onChange, which gets `{ tossWinner }` or `{ tossChoice }`. */
export default function TossFields({ setup, onChange }) {
  const bind = (name) => ({ value: setup[name], onChange: (value) => onChange({ [name]: value }) });
  return (
    <>
      <Segments label="Toss won by" options={setup.teams} {...bind("tossWinner")} />
      <Segments
        label="Chose to"
        options={CHOICES}
        hint={`Batting first: ${setup.teams[firstToBat(setup)]}`}
        {...bind("tossChoice")}
      />
    </>
  );
}
