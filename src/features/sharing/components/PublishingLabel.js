import { Label } from "../../../components/index.js";
import { usePublishing } from "../hooks/usePublishing.js";

const TEXTS = {
  active: "Sharing active",
  unacceptable: "Sharing failed",
  refused: "Sharing stopped",
  contested: "Sharing stopped",
};

const OUT_OF_SERIES = { oldLink: "Needs the new link", full: "Series is full" };

/** How publishing is going, in a few words, or nothing for a match that is not shared. Props: id. */
export default function PublishingLabel({ id }) {
  const { shared, state, membership, codeChanged } = usePublishing(id);
  if (!shared) return null;
  const trouble = codeChanged ? "Code changed" : OUT_OF_SERIES[membership];
  const tone = state === "active" && !trouble ? "primary" : "caution";
  return (
    <Label variant="small" tone={tone} numberOfLines={1}>
      {trouble ?? TEXTS[state] ?? "Sharing pending"}
    </Label>
  );
}
