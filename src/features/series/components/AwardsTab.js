import { championsText } from "../../../../core/series/wording.js";
import { Button, Placeholder, ScrollBody } from "../../../components/index.js";
import { Awards, usePlayers } from "../../players/index.js";
import Champions from "./Champions.js";

/** The champions and the players' awards. Props: those of SeriesTabs. */
export default function AwardsTab({ standings, actions }) {
  const { digests, plan } = standings;
  const { players } = usePlayers(digests, plan);
  const hasAwards = players.some(({ figures }) => figures.matches > 0);
  const footer = (hasAwards || championsText(standings)) && (
    <Button label="Share the awards" icon="share-social" onPress={() => actions.share("Awards")} />
  );
  return (
    <ScrollBody footer={footer}>
      <Champions standings={standings} />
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
