import { Text } from "react-native";

/** Browsers announce through a live region. */
export default function Announcement({ text }) {
  return (
    <Text role="status" className="absolute size-px overflow-hidden opacity-0">
      {text}
    </Text>
  );
}
