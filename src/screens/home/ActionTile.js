import { Icon, Label, PANEL, Tappable } from "../../components/index.js";

/** One of Home's two action cards. Props: label, icon, main, and those of Tappable. */
export default function ActionTile({ label, icon, main = false, ...props }) {
  const box = main ? "rounded-2xl border border-primary bg-primary" : PANEL;
  return (
    <Tappable label={label} className={`grow gap-4 px-3 py-4 ${box}`} {...props}>
      <Icon name={icon} size={32} tone={main ? "onPrimary" : "primary"} />
      <Label variant="heading" tone={main ? "onPrimary" : "ink"}>
        {label}
      </Label>
    </Tappable>
  );
}
