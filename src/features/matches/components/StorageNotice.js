import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton, Label, Tappable, raiseTapShield } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { isInstalledWebApp } from "../installing";

const AT_RISK = { text: "This browser may delete your matches.", action: "Keep them safe" };
const JUST_INSTALLED = { text: "Have matches in your browser?", action: "Bring them here" };

/**
 * Says that the browser may delete the matches or, in a web app that has just been installed, that
 * they can be brought in. Otherwise it draws nothing.
 * - onOpen: leads to the steps for either
 */
export default function StorageNotice({ onOpen }) {
  const { storageRisk } = useServices();
  const { isDue, isNew } = useStore(storageRisk.view);
  if (!isDue && !(isNew && isInstalledWebApp())) return null;
  const { text, action } = isDue ? AT_RISK : JUST_INSTALLED;

  function close() {
    // The first match moves under the finger.
    raiseTapShield();
    storageRisk.putOff();
  }

  return (
    <View className="mt-2 flex-row items-center rounded-xl bg-caution-tint">
      <Tappable onPress={onOpen} className="min-h-12 flex-1 px-3 py-2">
        <Label variant="caption" tone="caution">
          {text}
        </Label>
        <Label variant="label" tone="caution" className="underline">
          {action}
        </Label>
      </Tappable>
      <IconButton icon="close" label="Not now" tone="caution" onPress={close} />
    </View>
  );
}
