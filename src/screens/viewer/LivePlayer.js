import { CodeInLink } from "../../features/following/index.js";
import { FollowedPlayer } from "../../features/liveSeries/index.js";

export default function LivePlayer({ route, navigation }) {
  const { match, place } = route.params;
  const toMatch = (code) => navigation.push("LiveView", { code });
  return (
    <CodeInLink route={route}>
      {(code) => <FollowedPlayer code={code} match={match} place={place} onMatch={toMatch} />}
    </CodeInLink>
  );
}
