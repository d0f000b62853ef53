import { Sheet } from "../../../components/index.js";
import { Confirmation } from "../../../components/forms/index.js";

const TEXT =
  "The code and links will stop working. The match is deleted from the server when you are online. It stays on this device.";

/** Props: onConfirm, onClose. */
export default function StopSharingSheet({ onConfirm, onClose }) {
  return (
    <Sheet onDismiss={onClose}>
      <Confirmation
        title="Stop sharing?"
        text={TEXT}
        label="Stop sharing"
        onClose={onClose}
        onConfirm={onConfirm}
      />
    </Sheet>
  );
}
