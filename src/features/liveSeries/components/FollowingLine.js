import { View } from "react-native";
import { Label } from "../../../components/index.js";
import { LastChange } from "../../following/index.js";

/** Under a series' title: its code, and how far it can be trusted. Props: code, following. */
export default function FollowingLine({ code, following: { reconnecting, changedAt } }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {reconnecting ? (
        <Label role="status" variant="small" tone="caution">
          Reconnecting…
        </Label>
      ) : (
        <Label variant="caption" tone="soft">{`Code ${code}`}</Label>
      )}
      <LastChange at={changedAt} />
    </View>
  );
}
