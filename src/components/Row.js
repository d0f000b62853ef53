import { useId } from "react";
import { View } from "react-native";
import Icon from "./Icon.js";
import Label from "./Label.js";
import Tappable from "./Tappable.js";

/**
 * A bordered choice, as in a sheet. Props: label, detail, value (shown on the right), icon, tone, onPress, and `refusal`,
 * which disables it and shows why.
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
  const detailId = useId();
  const note = refusal?.message ?? detail;
  return (
    <Tappable
      label={label}
      hint={note ?? value}
      aria-describedby={note || value ? detailId : undefined}
      disabled={Boolean(refusal)}
      dims={false}
      className={`min-h-12 flex-row items-center gap-3 rounded-xl border px-3 py-1 ${refusal ? "border-dashed border-key-line" : "border-key-line bg-run-key"} ${className}`}
      {...props}
    >
      {icon && <Icon name={icon} tone={refusal ? "faint" : tone} />}
      <View className={value ? "" : "flex-1"}>
        <Label variant={refusal ? "body" : "label"} tone={refusal ? "soft" : tone}>
          {label}
        </Label>
        {note && (
          <Label id={detailId} variant="caption" tone="soft">
            {note}
          </Label>
        )}
      </View>
      {value && (
        <>
          <Label id={detailId} numberOfLines={1} className="flex-1 text-right">
            {value}
          </Label>
          <Icon name="chevron-down" size={18} tone="soft" />
        </>
      )}
    </Tappable>
  );
}
