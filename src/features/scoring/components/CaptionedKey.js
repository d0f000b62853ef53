import { useId } from "react";
import { View } from "react-native";
import { Label } from "../../../components/index.js";
import Key from "./Key.js";

/** A key with a line of small print laid over it. Props: caption (null for none), those of Key. */
export default function CaptionedKey({ caption, kind = "run", ...props }) {
  const captionId = useId();
  return (
    <View className="flex-1 flex-row">
      <Key
        kind={kind}
        aria-describedby={captionId}
        className={caption ? "pb-3.5" : ""}
        {...props}
      />
      <View
        className={`pointer-events-none absolute inset-0 items-center justify-center px-1 ${kind === "run" ? "pt-8" : "pt-4.5"}`}
      >
        <Label id={captionId} variant="mark" tone="soft" numberOfLines={1}>
          {caption}
        </Label>
      </View>
    </View>
  );
}
