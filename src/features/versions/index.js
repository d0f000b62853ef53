export { default as VersionChooser } from "./components/VersionChooser.js";
