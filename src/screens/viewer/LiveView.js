import { readCode } from "../../../core/live/code.js";
import { Screen, Placeholder } from "../../components/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { FollowedMatch, NO_SERVER } from "../../features/following/index.js";

export default function LiveView({ route }) {
  const { api } = useServices();
  const { value: code, error } = readCode(route.params.code);
  if (api && code) return <FollowedMatch code={code} />;
  return (
    <Screen title="Live View">
      <Placeholder
        icon="alert-circle-outline"
        title="This link cannot be opened"
        hint={error ?? NO_SERVER}
      />
    </Screen>
  );
}
