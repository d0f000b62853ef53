import { useId } from "react";
import { View } from "react-native";
import { Label } from "../../../components/index.js";
import Key from "./Key.js";

/** Undo, with what it would take back laid over it. Props: target (null for nothing), onPress. */
export default function UndoKey({ target, onPress }) {
  const targetId = useId();
  return (
    <View className="flex-1 flex-row">
      <Key
        label="Undo"
        kind="tool"
        hint={target ? `Takes back: ${target}` : undefined}
        aria-describedby={targetId}
        disabled={!target}
        className={target ? "pb-3.5" : ""}
        onPress={onPress}
      />
      <View className="pointer-events-none absolute inset-0 items-center justify-center px-1 pt-4.5">
        <Label id={targetId} variant="mark" tone="soft" numberOfLines={1}>
          {target}
        </Label>
      </View>
    </View>
  );
}
