import { useStore } from "zustand";
import { ScrollBody, Label, Notice, Row, Screen, Segments } from "../../components/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { BackupPanel } from "../../features/backup/index.js";
import { DefaultsFields } from "../../features/setup/index.js";
import { useSettings } from "../../hooks/useSettings.js";

const THEMES = { system: "System", light: "Light", dark: "Dark" };

export default function Settings({ navigation }) {
  const { theme, unsaved, change } = useSettings();
  const atRisk = useStore(useServices().storageRisk.view, (view) => view.atRisk);
  return (
    <Screen title="Settings">
      <ScrollBody>
        {unsaved && (
          <Notice text="Could not save the settings. They last until you close the app." />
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
        {atRisk && (
          <Row
            label="Keep matches safe"
            icon="shield-checkmark-outline"
            detail="This browser may delete them"
            onPress={() => navigation.navigate("KeepSafe")}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
