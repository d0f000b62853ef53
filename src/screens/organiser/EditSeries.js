import { Placeholder, Screen } from "../../components/index.js";
import { PlanRows, SeriesLoadable, usePlanSheet, useSeries } from "../../features/series/index.js";

export default function EditSeries({ route }) {
  const series = useSeries(route.params.id);
  const { sheet, ask } = usePlanSheet(series);
  return (
    <Screen title="Edit series" sheet={sheet}>
      <SeriesLoadable series={series}>
        {series.isScorers ? (
          <Placeholder
            icon="lock-closed-outline"
            title="Only the organiser can change this series"
          />
        ) : (
          series.standings && <PlanRows series={series} ask={ask} />
        )}
      </SeriesLoadable>
    </Screen>
  );
}
