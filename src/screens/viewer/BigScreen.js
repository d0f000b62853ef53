import { Screen } from "../../components/index.js";
import { ViewLinks } from "../../features/bigScreen/index.js";
import { CodeInLink } from "../../features/following/index.js";

export default function BigScreen({ route, navigation }) {
  return (
    <CodeInLink route={route}>
      {(code) => (
        <Screen title="Big screen" subtitle={`Code ${code}`}>
          <ViewLinks code={code} onShow={() => navigation.navigate("Scoreboard", { code })} />
        </Screen>
      )}
    </CodeInLink>
  );
}
