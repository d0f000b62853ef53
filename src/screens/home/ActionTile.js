import { Icon, Label, PANEL, Tappable } from "../../components/index.js";

/** One of Home's two action cards. Props: label, hint, icon, main, onPress. */
export default function ActionTile({ label, hint, icon, main = false, onPress }) {
  const toneOr = (tone) => (main ? "onPrimary" : tone);
  return (
    <Tappable
      label={label}
      hint={hint}
      onPress={onPress}
      className={`flex-1 p-3 ${main ? "rounded-2xl border border-primary bg-primary" : PANEL}`}
    >
      <Icon name={icon} size={32} tone={toneOr("primary")} />
      <Label variant="heading" tone={toneOr("ink")} className="mt-3">
        {label}
      </Label>
      <Label variant="caption" tone={toneOr("soft")}>
        {hint}
      </Label>
    </Tappable>
  );
}
