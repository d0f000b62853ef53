// react-native-view-shot uses the same renderer here, but passes on none of the options below.

const SHARPNESS = 2;
// Half of the largest canvas that Safari on a phone will draw.
const MOST_PIXELS = 8e6;
const DIRECTION_CHANGES = /([\u200e\u2068\u2069]+|[\u0660-\u0669\u06f0-\u06f9]+)/;
const JOINED_LETTERS = /[\u0600-\u0dff]/;

// The renderer finds a font's baseline with an image, which Tailwind would make a block.
document.head.insertAdjacentHTML(
  "beforeend",
  "<style>body > div > img { display: inline }</style>"
);

/** No first visit should wait for the renderer, but it must be here before the network goes. */
export const prepareImages = () => void import("html2canvas").catch(() => {});

/**
 * The renderer paints a shadow over its card. It also draws a word that changes direction letter by
 * letter, which unjoins Arabic: digits, and the fences round a name, need text nodes of their own.
 * With no Intl.Segmenter, as in Firefox before 125, it does the same to any word that may be broken.
 */
function simplify(copy) {
  for (const node of copy.querySelectorAll("*")) {
    node.style.boxShadow = "none";
    const parts = node.childElementCount === 0 ? node.textContent.split(DIRECTION_CHANGES) : [];
    if (parts.some((part) => JOINED_LETTERS.test(part))) node.style.overflowWrap = "normal";
    if (parts.length > 1) node.replaceChildren(...parts);
  }
}

/** The renderer's own copy of a chart would take hundreds of styles for each of its shapes. */
function copyShapes(element, copy) {
  const charts = copy.querySelectorAll("svg");
  element.querySelectorAll("svg").forEach(({ children }, index) => {
    for (const shape of children) {
      const { fill, stroke } = getComputedStyle(shape);
      Object.assign(charts[index].appendChild(shape.cloneNode(true)).style, { fill, stroke });
    }
  });
}

export async function imageOf(element) {
  const { default: html2canvas } = await import("html2canvas");
  const isNeeded = (node) =>
    node.contains(element) || element.contains(node) || document.head.contains(node);
  const canvas = await html2canvas(element, {
    scale: Math.min(
      SHARPNESS,
      Math.sqrt(MOST_PIXELS / (element.offsetWidth * element.offsetHeight))
    ),
    ignoreElements: (node) => !isNeeded(node) || Boolean(node.ownerSVGElement),
    onclone(_document, copy) {
      simplify(copy);
      copyShapes(element, copy);
    },
    logging: false,
  });
  return canvas.toDataURL().split(",")[1];
}
