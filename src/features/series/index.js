export { default as SeriesField } from "./components/SeriesField.js";
