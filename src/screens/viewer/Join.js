import { Screen } from "../../components/index.js";
import { JoinForm, screenFor } from "../../features/joining/index.js";

export default function Join({ navigation }) {
  // The lookup may end after the viewer has gone back.
  const watch = (code, kind) =>
    navigation.isFocused() && navigation.replace(screenFor(kind), { code });
  return (
    <Screen title="Join by Code">
      <JoinForm onFollow={watch} onScorerLink={(link) => navigation.replace("TakeOver", link)} />
    </Screen>
  );
}
