import { View } from "react-native";
import { TINTS } from "../theme/text.js";
import IconButton from "./IconButton.js";
import Label from "./Label.js";
import Tappable from "./Tappable.js";
import { useAnnouncement } from "./useAnnouncement.js";

/**
 * A message in a tinted strip.
 * - text: shown, and read out by screen readers
 * - tint: a key of TINTS
 * - action: `{ label, onPress }` for a button beside the text
 * - onDismiss: shows a button that closes it
 */
export default function Notice({ text, tint = "danger", action, onDismiss, className = "" }) {
  const { box, tone } = TINTS[tint];
  useAnnouncement(text);
  return (
    <View role="alert" className={`flex-row items-center rounded-xl ${box} ${className}`}>
      <Label variant="label" tone={tone} className="flex-1 px-3 py-2">
        {text}
      </Label>
      {action && (
        <Tappable onPress={action.onPress} className="min-h-12 max-w-[50%] justify-center px-3">
          <Label variant="label" tone={tone} className="underline">
            {action.label}
          </Label>
        </Tappable>
      )}
      {onDismiss && <IconButton icon="close" label="Dismiss" tone={tone} onPress={onDismiss} />}
    </View>
  );
}
