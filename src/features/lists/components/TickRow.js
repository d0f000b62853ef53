import { View } from "react-native";
import { Icon, Label, Tappable } from "../../../components/index.js";

const MARKS = {
  checkbox: ["square-outline", "checkbox"],
  radio: ["radio-button-off", "radio-button-on"],
};

/** One line to tick. Props: name, detail, isTicked, error (why it cannot be), role, onPress. */
export default function TickRow({ name, detail, isTicked, error, role = "checkbox", onPress }) {
  const note = error ? "Too long for a name." : detail;
  return (
    <Tappable
      role={role}
      label={name}
      hint={note}
      aria-checked={isTicked}
      disabled={Boolean(error)}
      dims={false}
      className="min-h-11 flex-row items-center gap-3"
      onPress={onPress}
    >
      <Icon
        name={error ? "remove" : MARKS[role][Number(isTicked)]}
        size={26}
        tone={isTicked ? "primary" : "soft"}
      />
      <View className="flex-1 items-start">
        <Label
          variant={isTicked ? "label" : "body"}
          tone={isTicked || detail ? "ink" : "soft"}
          className="max-w-full"
        >
          {name}
        </Label>
        {note && (
          <Label variant="caption" tone="soft" className="max-w-full">
            {note}
          </Label>
        )}
      </View>
    </Tappable>
  );
}
