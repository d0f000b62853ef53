import { Text } from "react-native";

/** Browsers announce through a live region. Wrapped, its every letter would be laid out as a line. */
export default function Announcement({ text }) {
  return (
    <Text role="status" numberOfLines={1} className="absolute size-px overflow-hidden opacity-0">
      {text}
    </Text>
  );
}
