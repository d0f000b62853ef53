import { NewSeriesForm } from "../../features/series/index.js";

export default function NewSeries({ navigation }) {
  return <NewSeriesForm onCreated={(id) => navigation.replace("Series", { id })} />;
}
