import { useId } from "react";
import { View } from "react-native";
import Icon from "./Icon.js";
import Label from "./Label.js";
import Tappable from "./Tappable.js";

/**
 * A bordered choice, as in a sheet. Props: label, detail, value (shown on the right), icon, tone,
 * `refusal`, which disables it and shows why, and those of Tappable.
 *
 * The detail lies over the button and not inside it, so that the button's text is just its name.
 */
export default function Row({
  label,
  detail,
  value,
  icon,
  tone = "ink",
  refusal,
  className = "",
  ...props
}) {
  const noteId = useId();
  const note = refusal?.message ?? detail;
  return (
    <View
      className={`rounded-xl border border-key-line ${refusal ? "border-dashed" : "bg-run-key"} ${className}`}
    >
      <Tappable
        label={value ? `${label}: ${value}` : label}
        hint={note}
        aria-describedby={note ? noteId : undefined}
        disabled={Boolean(refusal)}
        dims={false}
        {...props}
        className={`min-h-12 grow flex-row items-center gap-3 px-3 pt-1 ${note ? "pb-[1.375rem]" : "pb-1"}`}
      >
        {icon && (
          <View className={note ? "-mb-[1.125rem]" : ""}>
            <Icon name={icon} tone={refusal ? "faint" : tone} />
          </View>
        )}
        <Label
          variant={refusal ? "body" : "label"}
          tone={refusal ? "soft" : tone}
          className="shrink"
        >
          {label}
        </Label>
        {value && (
          <>
            <Label numberOfLines={1} className="flex-1 text-right">
              {value}
            </Label>
            <Icon name="chevron-down" size={18} tone="soft" />
          </>
        )}
      </Tappable>
      {note && (
        <View
          className={`pointer-events-none -mt-[1.375rem] pr-3 pb-1 ${icon ? "pl-[46px]" : "pl-3"}`}
        >
          <Label id={noteId} variant="caption" tone="soft">
            {note}
          </Label>
        </View>
      )}
    </View>
  );
}
