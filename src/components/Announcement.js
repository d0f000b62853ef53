import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Reads `text` out through the screen reader whenever it changes. */
export default function Announcement({ text }) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return null;
}
