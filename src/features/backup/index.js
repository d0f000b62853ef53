export { default as BackupPanel } from "./components/BackupPanel.js";
export { default as SendMatchButton } from "./components/SendMatchButton.js";
export { default as SaveBackupButton } from "./components/SaveBackupButton.js";
