import Icon from "./Icon.js";
import Tappable from "./Tappable.js";

/** Props: icon, tone, and those of Tappable. */
export default function IconButton({ icon, tone = "ink", ...props }) {
  return (
    <Tappable className="size-12 items-center justify-center" {...props}>
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
}
