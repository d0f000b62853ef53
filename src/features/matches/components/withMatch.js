import { memo } from "react";
import { useStore } from "zustand";
import { Loadable, Screen } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { PROBLEMS } from "../problems.js";

/** Gives a screen its route's `match` and `saved` once the match is read, or says why it is not. */
export function withMatch(page) {
  const Page = memo(page);
  return function MatchRoute({ route, navigation }) {
    const saved = useServices().matches.open(route.params.id);
    const { status, match } = useStore(saved.view);
    if (match) return <Page key={match.id} match={match} saved={saved} navigation={navigation} />;
    const problem = PROBLEMS[status];
    return (
      <Screen title="Match">
        <Loadable error={problem && { ...problem, onRetry: status === "failed" && saved.sync }} />
      </Screen>
    );
  };
}
