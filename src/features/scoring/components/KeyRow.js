import { View } from "react-native";

export default function KeyRow({ className = "", children }) {
  return <View className={`flex-row gap-1.5 ${className}`}>{children}</View>;
}
