import { useId } from "react";
import { Label, Tappable } from "../../../components/index.js";

const KINDS = {
  run: { box: "border border-key-line bg-run-key", variant: "bigKey", tone: "ink" },
  extra: { box: "border border-key-line bg-extra-key", variant: "key", tone: "ink" },
  tool: { box: "border border-key-line", variant: "key", tone: "ink" },
  wicket: { box: "bg-wicket-key", variant: "key", tone: "onWicketKey" },
};

/** A key of the pad or a sheet. Props: label, kind, caption, and those of Tappable. */
export default function Key({ label, kind = "run", caption, ...props }) {
  const captionId = useId();
  const { box, variant, tone } = KINDS[kind];
  return (
    <Tappable
      label={label}
      aria-describedby={caption ? captionId : undefined}
      className={`min-h-12 flex-1 items-center justify-center rounded-xl ${box}`}
      {...props}
    >
      <Label variant={variant} tone={tone} numberOfLines={1}>
        {label}
      </Label>
      {caption && (
        <Label id={captionId} variant="mark" tone="soft" numberOfLines={1} className="px-1">
          {caption}
        </Label>
      )}
    </Tappable>
  );
}
