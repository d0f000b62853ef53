import { captureRef } from "react-native-view-shot";

// A phone has nothing to download first.
export const prepareImages = () => {};

/** A view as a PNG, in base64. The default way on iOS can give a blank for a very tall view. */
export const imageOf = (view) => captureRef(view, { result: "base64", useRenderInContext: true });
