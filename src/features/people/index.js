export { default as PersonChoices } from "./components/PersonChoices.js";
export { default as RememberedList, ForgetSheet } from "./components/RememberedList.js";
export { useCompany, useRemembered } from "./hooks/useRemembered.js";
export { lineupText } from "./text.js";
