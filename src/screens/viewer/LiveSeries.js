import { getFocusedRouteNameFromRoute, useNavigationState } from "@react-navigation/native";
import { useCallback } from "react";
import { CodeInLink } from "../../features/following/index.js";
import { FollowedSeries } from "../../features/liveSeries/index.js";

export default function LiveSeries({ route, navigation }) {
  // The screen's own `route` does not change with its tabs.
  const tab = useNavigationState(({ routes }) =>
    getFocusedRouteNameFromRoute(routes.find(({ key }) => key === route.key) ?? route)
  );
  const becomeMatch = useCallback(
    () => navigation.replace("LiveView", { code: route.params.code }),
    [navigation, route.params.code]
  );
  return (
    <CodeInLink route={route}>
      {(code) => (
        <FollowedSeries
          code={code}
          part={tab ?? "Matches"}
          onMatch={(match) => navigation.push("LiveView", { code: match })}
          onIsMatch={becomeMatch}
        />
      )}
    </CodeInLink>
  );
}
