import { useCallback } from "react";
import { CodeInLink, FollowedMatch } from "../../features/following/index.js";

export default function LiveView({ route, navigation }) {
  // The lookup may end after the viewer has gone back.
  const follow = (next) => navigation.isFocused() && navigation.replace("LiveView", { code: next });
  const becomeSeries = useCallback(
    () => navigation.replace("LiveSeries", { code: route.params.code }),
    [navigation, route.params.code]
  );
  function toSeries(code) {
    const { routes, index } = navigation.getState();
    const below = routes[index - 1];
    if (below?.name === "LiveSeries" && below.params.code === code) navigation.goBack();
    else navigation.push("LiveSeries", { code });
  }
  return (
    <CodeInLink route={route}>
      {(code) => (
        <FollowedMatch
          code={code}
          onFollow={follow}
          onJoin={() => navigation.replace("Join")}
          onIsSeries={becomeSeries}
          onSeries={toSeries}
          onPlayer={(address) => navigation.push("LivePlayer", address)}
        />
      )}
    </CodeInLink>
  );
}
