import { View } from "react-native";
import { Icon, Label, Tappable } from "../../../components/index.js";

/** One line of a pasted list. Props: name, isTicked, error (why it cannot be), onPress. */
export default function TickRow({ name, isTicked, error, onPress }) {
  return (
    <Tappable
      role="checkbox"
      label={name}
      aria-checked={isTicked}
      disabled={Boolean(error)}
      dims={false}
      className="min-h-11 flex-row items-center gap-3"
      onPress={onPress}
    >
      <Icon
        name={error ? "remove" : isTicked ? "checkbox" : "square-outline"}
        size={26}
        tone={isTicked ? "primary" : "soft"}
      />
      <View className="flex-1 items-start">
        <Label
          variant={isTicked ? "label" : "body"}
          tone={isTicked ? "ink" : "soft"}
          className="max-w-full"
        >
          {name}
        </Label>
        {error && (
          <Label variant="caption" tone="soft">
            Too long for a name.
          </Label>
        )}
      </View>
    </Tappable>
  );
}
