import { IconButton } from "../../../components/index.js";

/** Opens the match's menu. Props: flow, and MenuStep's onResume on a screen that has no pad. */
export default function MenuButton({ flow, onResume }) {
  const open = () => flow.open({ name: "menu", onResume });
  return <IconButton icon="ellipsis-vertical" label="Menu" instant onPress={open} />;
}
