const DIRECTION_CHANGES = /([\u200e\u2068\u2069]+|[\u0660-\u0669\u06f0-\u06f9]+)/;

/**
 * The renderer draws a word that changes direction letter by letter, which unjoins Arabic. The
 * fences round such a name count as part of the word, and so do digits, unless their nodes differ.
 */
function separateDirections(element) {
  for (const leaf of element.querySelectorAll("*")) {
    const parts = leaf.childElementCount === 0 ? leaf.textContent.split(DIRECTION_CHANGES) : [];
    if (parts.length > 1) leaf.replaceChildren(...parts);
  }
}

export async function imageOf(element) {
  // It brings a whole renderer, which no first visit should wait for.
  const { captureRef } = await import("react-native-view-shot");
  separateDirections(element);
  return captureRef(element, { result: "base64" });
}
