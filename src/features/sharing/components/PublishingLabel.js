import { Label } from "../../../components/index.js";
import { usePublishing } from "../hooks/usePublishing.js";

const TEXTS = {
  active: "Sharing active",
  unacceptable: "Sharing failed",
  refused: "Sharing stopped",
  contested: "Sharing stopped",
};

/** How publishing is going, in two words, or nothing for a match that is not shared. Props: id. */
export default function PublishingLabel({ id }) {
  const { shared, state, codeChanged } = usePublishing(id);
  if (!shared) return null;
  const tone = state === "active" && !codeChanged ? "primary" : "caution";
  return (
    <Label variant="small" tone={tone} numberOfLines={1}>
      {codeChanged ? "Code changed" : (TEXTS[state] ?? "Sharing pending")}
    </Label>
  );
}
