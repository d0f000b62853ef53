export { default as SendFileButton } from "./components/SendFileButton.js";
export { default as SendImageButton } from "./components/SendImageButton.js";
