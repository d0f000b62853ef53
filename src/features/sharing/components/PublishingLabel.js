import { Label } from "../../../components/index.js";
import { usePublishing } from "../hooks/usePublishing.js";

/** How publishing is going, in two words. Props: id. */
export default function PublishingLabel({ id }) {
  const { active, codeChanged } = usePublishing(id);
  const text = codeChanged ? "Code changed" : `Sharing ${active ? "active" : "pending"}`;
  return (
    <Label variant="small" tone={active && !codeChanged ? "primary" : "caution"} numberOfLines={1}>
      {text}
    </Label>
  );
}
