import { readCode } from "../../../core/live/code.js";
import { Button, Screen, Placeholder } from "../../components/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { FollowedMatch, NO_SERVER } from "../../features/following/index.js";

export default function LiveView({ route, navigation }) {
  const { api } = useServices();
  const { value: code, error } = readCode(route.params.code);
  // The lookup may end after the viewer has gone back.
  const follow = (next) => navigation.isFocused() && navigation.replace("LiveView", { code: next });
  const join = () => navigation.replace("Join");
  if (api && code) return <FollowedMatch key={code} code={code} onFollow={follow} onJoin={join} />;
  return (
    <Screen title="Live View">
      <Placeholder
        icon="alert-circle-outline"
        title="This link does not work"
        hint={error ?? NO_SERVER}
      >
        {api && <Button label="Join by Code" onPress={join} />}
      </Placeholder>
    </Screen>
  );
}
