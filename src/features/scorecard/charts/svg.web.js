// A browser has all this itself, so a viewer's first visit need not fetch react-native-svg.
export const [Circle, Line, Rect, Svg] = ["circle", "line", "rect", "svg"];
export const usePaints = (variables) => variables.map((variable) => `var(${variable})`);
