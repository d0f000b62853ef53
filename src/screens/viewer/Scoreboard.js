import { StatusBar } from "expo-status-bar";
import { useLayoutEffect } from "react";
import { ScoreboardView } from "../../features/bigScreen/index.js";
import { CodeInLink } from "../../features/following/index.js";
import { KeepAwake } from "../../features/scoring/index.js";

export default function Scoreboard({ route, navigation }) {
  useLayoutEffect(() => navigation.setOptions({ orientation: "all" }), [navigation]);
  return (
    <>
      <KeepAwake />
      <StatusBar hidden />
      <CodeInLink route={route}>{(code) => <ScoreboardView code={code} />}</CodeInLink>
    </>
  );
}
