import { firstToBat } from "../../../../core/cricket/index.js";
import { Segments } from "../../../components/index.js";

const CHOICES = { bat: "Bat", bowl: "Bowl" };

/** Props: match, saved. */
export default function TossFields({ match: { setup }, saved }) {
  const bind = (name) => ({
    value: setup[name],
    onChange: (value) =>
      // Another tab may have started the match meanwhile, and then the toss stands.
      saved.update((match) =>
        match.entries.length > 0 ? null : { setup: { ...match.setup, [name]: value } }
      ),
  });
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
