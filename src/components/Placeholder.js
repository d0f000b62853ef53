import { View } from "react-native";
import Button from "./Button.js";
import Icon from "./Icon.js";
import Label from "./Label.js";
import Stumps from "./Stumps.js";

/**
 * An empty or error state. Its children are further buttons.
 * - icon: an Ionicon's name. Without one it shows stumps
 * - title, hint: what is the matter, and what to do next
 * - onRetry: shows Retry
 */
export default function Placeholder({ icon, title, hint, onRetry, children }) {
  return (
    <View testID="placeholder" className="grow items-center justify-center gap-2 px-4 py-8">
      {icon ? <Icon name={icon} size={56} tone="faint" /> : <Stumps />}
      <Label variant="heading" className="-mx-4 text-center">
        {title}
      </Label>
      {hint && (
        <Label tone="soft" className="text-center">
          {hint}
        </Label>
      )}
      {onRetry && (
        <Button label="Retry" icon="refresh" className="mt-3 min-w-32" onPress={onRetry} />
      )}
      {children}
    </View>
  );
}
