import { useNavigation } from "@react-navigation/native";
import { Button, Placeholder } from "../../../components/index.js";
import { NoScore } from "../../following/index.js";

/** Says why there is no series to show. Props: `following`, of `useFollowedSeries`. */
export default function NoSeries({ following }) {
  const navigation = useNavigation();
  const join = () => navigation.replace("Join");
  if (!following.snapshot && !following.deleted)
    return <NoScore following={following} onJoin={join} />;
  return (
    <Placeholder
      icon="close-circle-outline"
      title="Series no longer available."
      hint="The organiser deleted it, or stopped sharing it."
    >
      <Button label="Join by Code" variant="outline" onPress={join} />
    </Placeholder>
  );
}
