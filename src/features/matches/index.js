export { default as DeleteSheet } from "./components/DeleteSheet.js";
export { withMatch } from "./components/withMatch.js";
export { default as MatchList } from "./components/MatchList.js";
export { default as SaveNotices } from "./components/SaveNotices.js";
export { default as TeamScores, TeamLine } from "./components/TeamScores.js";
export { matchesText, seriesSizeText } from "./text.js";
export { default as StorageNotice } from "./components/StorageNotice.js";
export { canInstall, isInstalledWebApp } from "./installing";
