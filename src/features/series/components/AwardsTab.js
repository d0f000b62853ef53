import { Button, Placeholder, ScrollBody } from "../../../components/index.js";
import { Awards, usePlayers } from "../../players/index.js";
import Champions from "./Champions.js";

/** The champions and the players' awards. Props: those of SeriesTabs. */
export default function AwardsTab({ standings: { digests, plan, champions }, actions }) {
  const { players } = usePlayers(digests, plan);
  const hasAwards = players.some(({ figures }) => figures.matches > 0);
  const footer = (hasAwards || champions.length > 0) && (
    <Button label="Share the awards" icon="share-social" onPress={() => actions.share("Awards")} />
  );
  return (
    <ScrollBody footer={footer}>
      <Champions champions={champions} />
      {hasAwards ? (
        <Awards players={players} plan={plan} onChoose={actions.chooseAward} />
      ) : (
        <Placeholder
          icon="medal-outline"
          title="No player awards yet"
          hint="They come from Detailed matches with the players' names."
        />
      )}
    </ScrollBody>
  );
}
