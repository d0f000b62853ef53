// In a browser gesture-handler needs no root, so a viewer does not download it.
export { View as default } from "react-native";
