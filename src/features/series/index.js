export { default as SeriesField } from "./components/SeriesField.js";
export { default as SeriesTabs } from "./components/SeriesTabs.js";
export { default as ShareSeriesSheet } from "./components/ShareSeriesSheet.js";
export { useSeries } from "./hooks/useSeries.js";
