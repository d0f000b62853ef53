import { Confirmation, Sheet } from "../../../components/index.js";

const TEXT =
  "The match is erased from the server as soon as this device can reach it, and its code and links stop working. It stays on this device.";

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
