export { default as PasteSheet } from "./components/PasteSheet.js";
