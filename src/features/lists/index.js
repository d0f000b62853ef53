export { default as PasteSheet } from "./components/PasteSheet.js";
export { default as TickRow } from "./components/TickRow.js";
