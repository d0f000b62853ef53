import { Label, Tappable } from "../../../components/index.js";

const KINDS = {
  run: { box: "border border-key-line bg-run-key", variant: "bigKey", tone: "ink" },
  extra: { box: "border border-key-line bg-extra-key", variant: "key", tone: "ink" },
  tool: { box: "border border-key-line", variant: "key", tone: "ink" },
  wicket: { box: "border border-wicket-key bg-wicket-key", variant: "key", tone: "onWicketKey" },
};

/** A key of the pad or a sheet. Props: label, kind, and those of Tappable. */
export default function Key({ label, kind = "run", className = "", ...props }) {
  const { box, variant, tone } = KINDS[kind];
  return (
    <Tappable
      label={label}
      instant
      className={`min-h-12 flex-1 items-center justify-center rounded-xl ${box} ${className}`}
      {...props}
    >
      <Label variant={variant} tone={tone} numberOfLines={1}>
        {label}
      </Label>
    </Tappable>
  );
}
