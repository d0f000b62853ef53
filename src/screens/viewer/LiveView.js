import { readCode } from "../../../core/live/code.js";
import { Button, Screen, Placeholder } from "../../components/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { FollowedMatch, NO_SERVER } from "../../features/following/index.js";

export default function LiveView({ route, navigation }) {
  const { api } = useServices();
  const { value: code, error } = readCode(route.params.code);
  const follow = (next) => navigation.replace("LiveView", { code: next });
  if (api && code) return <FollowedMatch key={code} code={code} onFollow={follow} />;
  return (
    <Screen title="Live View">
      <Placeholder
        icon="alert-circle-outline"
        title="This link cannot be opened"
        hint={error ?? NO_SERVER}
      >
        {api && <Button label="Type the code" onPress={() => navigation.replace("Join")} />}
      </Placeholder>
    </Screen>
  );
}
