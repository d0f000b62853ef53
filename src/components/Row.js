import { useId } from "react";
import { View } from "react-native";
import { LARGE_TEXT } from "../theme/text.js";
import Icon from "./Icon.js";
import Label from "./Label.js";
import Tappable from "./Tappable.js";
import { useTextScale } from "./useTextScale";

// A note that wraps runs on below the button, whose touch area then reaches to the row's edge.
// On a phone, only the row's clipping stops it there.
const TO_THE_EDGE = { bottom: 200 };
const UNDER_NOTE = "pb-[1.375rem] web:static web:after:absolute web:after:inset-0";

/**
 * A bordered choice, as in a sheet. Other props go to Tappable.
 * - label, icon, tone: its name, the Ionicon before it, and their colour. Large text takes the
 *   icon's room
 * - detail: a line below. It lies over the button, so that the button's text is just its name.
 * - value: what is chosen now, shown on the right
 * - refusal: disables it, and shows the refusal's message as its detail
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
  const large = useTextScale() >= LARGE_TEXT;
  const hasIcon = Boolean(icon) && !large;
  const glyph = hasIcon && <Icon name={icon} tone={refusal ? "faint" : tone} />;
  const name = (
    <Label
      variant={refusal ? "body" : "label"}
      tone={refusal ? "soft" : tone}
      className={value ? "max-w-full" : "shrink"}
    >
      {label}
    </Label>
  );
  return (
    <View
      className={`rounded-xl border border-key-line native:overflow-hidden ${refusal ? "border-dashed" : "bg-run-key"} ${className}`}
    >
      <Tappable
        label={value ? `${label}: ${value}` : label}
        hint={note}
        aria-describedby={note ? noteId : undefined}
        disabled={Boolean(refusal)}
        dims={false}
        // A gesture has rules of its own for that edge.
        hitSlop={note && !props.instant ? TO_THE_EDGE : undefined}
        {...props}
        className={`min-h-12 grow flex-row items-center gap-3 px-3 pt-1 ${note ? UNDER_NOTE : "pb-1"}`}
      >
        {glyph && note ? <View className="-mb-[1.125rem]">{glyph}</View> : glyph}
        {value ? (
          <>
            <View className="shrink grow flex-row flex-wrap items-center justify-between gap-x-3">
              {name}
              <Label className="max-w-full">{value}</Label>
            </View>
            <Icon name="chevron-down" size={18} tone="soft" />
          </>
        ) : (
          name
        )}
      </Tappable>
      {note && (
        <View
          className={`pointer-events-none -mt-[1.375rem] pr-3 pb-1 ${hasIcon ? "pl-[46px]" : "pl-3"}`}
        >
          <Label id={noteId} variant="caption" tone="soft">
            {note}
          </Label>
        </View>
      )}
    </View>
  );
}
