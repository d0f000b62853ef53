import { useWindowDimensions } from "react-native";
import { MOST_TEXT_GROWTH } from "../theme/text.js";

/** How much the reader's text size enlarges text: 1 by default. Multiply widths for text by it. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale, MOST_TEXT_GROWTH);
