// Apart from the other components, so that a viewer's first visit does not download them.
export { default as Chip, ChipRow, RadioChips } from "./Chip.js";
export { default as Confirmation } from "./Confirmation.js";
export { default as Field } from "./Field.js";
export { default as RenamePage } from "./RenamePage.js";
export { default as Toggle } from "./Toggle.js";
