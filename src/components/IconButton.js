import Icon from "./Icon.js";
import Tappable from "./Tappable.js";

/**
 * An icon with a thumb-sized target. Other props go to Tappable, which needs a `label`.
 * - icon, tone: Icon's name and tone
 */
export default function IconButton({ icon, tone = "ink", ...props }) {
  return (
    <Tappable className="size-12 items-center justify-center" {...props}>
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
}
