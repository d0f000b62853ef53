export async function imageOf(element) {
  // It brings a whole renderer, which no first visit should wait for.
  const { captureRef } = await import("react-native-view-shot");
  return captureRef(element, { result: "base64" });
}
