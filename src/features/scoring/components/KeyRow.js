import { View } from "react-native";

export default function KeyRow({ children }) {
  return <View className="flex-row gap-1.5">{children}</View>;
}
