import { Screen } from "../../components/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useTapShield } from "../../context/TapShieldContext.js";
import { MatchForm } from "../../features/setup/index.js";

export default function NewMatch({ navigation }) {
  const { matches } = useServices();
  const shield = useTapShield();
  const create = (setup) =>
    shield.once(() => navigation.replace("Match", { id: matches.create(setup) }));
  return (
    <Screen title="New Match">
      <MatchForm onCreate={create} />
    </Screen>
  );
}
