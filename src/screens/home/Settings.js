import { View } from "react-native";
import { Field, ScrollBody, Label, Notice, Screen, Segments } from "../../components/index.js";
import { useMatchSize } from "../../features/setup/index.js";
import { useSettings } from "../../hooks/useSettings.js";

const THEMES = { system: "System", light: "Light", dark: "Dark" };

export default function Settings() {
  const { theme, unsaved, change } = useSettings();
  const { overs, players } = useMatchSize(change);
  return (
    <Screen title="Settings">
      <ScrollBody>
        {unsaved && (
          <Notice text="Could not save the settings. They hold until the app is closed." />
        )}
        <Segments
          label="Theme"
          options={THEMES}
          value={theme}
          onChange={(value) => change({ theme: value })}
        />
        <View className="flex-row gap-3">
          <Field label="Default overs" {...overs.field} />
          <Field label="Default players" {...players.field} />
        </View>
        <Label variant="caption" tone="soft">
          New Match starts with these. Changes are saved as you make them.
        </Label>
      </ScrollBody>
    </Screen>
  );
}
