import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { readCode } from "../../../../core/live/code.js";
import { Button, Placeholder, Screen } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { NO_SERVER } from "../messages.js";

/** Draws `children(code)` afresh for each code, or says why the link is no good. Props: route. */
export default function CodeInLink({ route, children }) {
  const { api } = useServices();
  const navigation = useNavigation();
  const { value: code, error } = readCode(route.params.code);
  if (api && code) return <Fragment key={code}>{children(code)}</Fragment>;
  return (
    <Screen title="Live View">
      <Placeholder
        icon="alert-circle-outline"
        title="This link does not work"
        hint={error ?? NO_SERVER}
      >
        {api && <Button label="Join by Code" onPress={() => navigation.replace("Join")} />}
      </Placeholder>
    </Screen>
  );
}
