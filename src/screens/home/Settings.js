import { ScrollBody, Label, Notice, Row, Screen, Segments } from "../../components/index.js";
import { BackupPanel } from "../../features/backup/index.js";
import { DefaultsFields } from "../../features/setup/index.js";
import { useSettings } from "../../hooks/useSettings.js";

const THEMES = { system: "System", light: "Light", dark: "Dark" };

export default function Settings({ navigation }) {
  const { theme, unsaved, change } = useSettings();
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
        <DefaultsFields />
        <Label variant="caption" tone="soft">
          New Match starts with these. Changes are saved as you make them.
        </Label>
        <Row
          label="Teams and people"
          icon="people-outline"
          detail="Remembered from your matches"
          onPress={() => navigation.navigate("People")}
        />
        <BackupPanel />
      </ScrollBody>
    </Screen>
  );
}
