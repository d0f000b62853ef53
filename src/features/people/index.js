export { default as NamePage } from "./components/NamePage.js";
export { default as PersonChoices } from "./components/PersonChoices.js";
export { default as RememberedList, ForgetSheet } from "./components/RememberedList.js";
export { WhoAreTheyPage, WhoIsItPage } from "./components/WhoPages.js";
export { useRemembered } from "./hooks/useRemembered.js";
export { useWhoIsWho } from "./hooks/useWhoIsWho.js";
export { lastPlayedText, lineupText, placeNote } from "./text.js";
