export { Circle, Line, Rect, Svg } from "react-native-svg";
export { useCSSVariable as usePaints } from "uniwind";
