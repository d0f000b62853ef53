export { createServices as createFirstServices } from "./createServices.js";
