import { Screen, raiseTapShield } from "../../components/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { MatchForm } from "../../features/setup/index.js";

export default function NewMatch({ navigation }) {
  const { matches } = useServices();
  function create(setup) {
    raiseTapShield();
    navigation.replace("Match", { id: matches.create(setup) });
  }
  return (
    <Screen title="New Match">
      <MatchForm onCreate={create} />
    </Screen>
  );
}
