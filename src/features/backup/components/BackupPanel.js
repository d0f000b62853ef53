import { View } from "react-native";
import { useStore } from "zustand";
import { Button, Label, Progress, raiseTapShield } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { pickFile } from "../files.js";
import BackupReport from "./BackupReport.js";
import SaveBackupButton from "./SaveBackupButton.js";

const STAGES = {
  packing: "Saving matches",
  checking: "Checking the file",
  merging: "Adding matches",
};

function Status({ backup }) {
  const { progress, report } = useStore(backup.view);
  if (progress) return <Progress label={STAGES[progress.stage]} {...progress} />;
  if (report) return <BackupReport report={report} />;
  return (
    <Label variant="caption" tone="soft">
      One file holds all your matches, series, teams and people. Opening a file adds what is new.
    </Label>
  );
}

/** Saves everything to a file, and opens such a file. */
export default function BackupPanel() {
  const { backup, matches, plans } = useServices();
  const busy = useStore(backup.view, ({ progress }) => progress !== null);
  const noMatches = useStore(matches.view, ({ status, ids }) => status === "ready" && !ids.length);
  const noSeries = useStore(plans.view, (view) => view.plans.length === 0);

  async function open() {
    raiseTapShield();
    const file = await pickFile();
    if (file) await backup.open(file);
  }

  return (
    <View className="gap-2">
      <Label role="heading" aria-level={2} variant="label" tone="soft">
        Backup
      </Label>
      <Status backup={backup} />
      <SaveBackupButton variant="outline" disabled={busy || (noMatches && noSeries)} />
      <Button
        label="Open a backup or match"
        icon="folder-open-outline"
        variant="outline"
        disabled={busy}
        onPress={open}
      />
    </View>
  );
}
