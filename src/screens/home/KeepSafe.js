import { useState } from "react";
import { View } from "react-native";
import { Label, Panel, Screen, ScrollBody } from "../../components/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { BackupPanel, SaveBackupButton } from "../../features/backup/index.js";
import { canInstall, isInstalledWebApp } from "../../features/matches/index.js";

function Step({ title, children }) {
  return (
    <Panel className="gap-2 px-3 py-3">
      <Label role="heading" aria-level={2} variant="heading">
        {title}
      </Label>
      {children}
    </Panel>
  );
}

// The backup comes first, since an app that is installed from Safari starts with empty storage.
function Install() {
  return (
    <View className="gap-2">
      <Step title="1. Save your matches">
        <SaveBackupButton />
      </Step>
      <Step title="2. Install the app">
        <Label>iPhone: tap Share, then Add to Home Screen.</Label>
        <Label>Android: tap the ⋮ menu, then Add to Home screen.</Label>
      </Step>
      <Step title="3. Open the new app">
        <Label>No matches there? Tap Bring them here, and pick the file that you saved.</Label>
        <Label>From now on, score in the new app.</Label>
      </Step>
    </View>
  );
}

function BringIn() {
  return (
    <Screen title="Bring your matches">
      <ScrollBody>
        <Label>1. In your browser, open this app. Tap Settings, then Save a backup.</Label>
        <Label>2. Come back here, and open that file.</Label>
        <BackupPanel />
      </ScrollBody>
    </Screen>
  );
}

export default function KeepSafe() {
  const { matches } = useServices();
  // As it was on arrival, so that the page stays while the file's matches come in.
  const [hadNone] = useState(() => matches.view.getState().ids.length === 0);
  if (hadNone && isInstalledWebApp()) return <BringIn />;
  return (
    <Screen title="Keep matches safe">
      <ScrollBody>
        <Label>
          Your matches are only in this browser. If you stay away for a week or more, it may delete
          them.
        </Label>
        {canInstall() ? (
          <Install />
        ) : (
          <Step title="Save a backup after you play">
            <SaveBackupButton />
          </Step>
        )}
      </ScrollBody>
    </Screen>
  );
}
