import Icon from "./Icon.js";
import Label from "./Label.js";
import Tappable from "./Tappable.js";

const VARIANTS = {
  primary: { box: "bg-primary", tone: "onPrimary" },
  outline: { box: "border border-edge bg-card", tone: "ink" },
  danger: { box: "bg-wicket-key", tone: "onWicketKey" },
};

/**
 * A filled or outlined button. Other props go to Tappable.
 * - label: its text
 * - icon: an Ionicon's name, drawn before the text
 * - variant: "primary", "outline" or "danger"
 */
export default function Button({ label, icon, variant = "primary", className = "", ...props }) {
  const { box, tone } = VARIANTS[variant];
  return (
    <Tappable
      label={label}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-3 py-2 ${box} ${className}`}
      {...props}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Label variant="heading" tone={tone} className="shrink text-center">
        {label}
      </Label>
    </Tappable>
  );
}
