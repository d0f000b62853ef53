import { IconButton } from "../../../components/index.js";

/** Opens the match's menu. Props: flow. */
export default function MenuButton({ flow }) {
  return (
    <IconButton icon="ellipsis-vertical" label="Menu" onPress={() => flow.open({ name: "menu" })} />
  );
}
