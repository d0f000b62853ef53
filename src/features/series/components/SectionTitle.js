import { Label } from "../../../components/index.js";

/** Heads a part of a list or a form. */
export default function SectionTitle({ children }) {
  return (
    <Label role="heading" aria-level={2} variant="heading" className="pt-1">
      {children}
    </Label>
  );
}
