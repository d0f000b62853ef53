import { Button, Placeholder, Row, Screen, ScrollBody } from "../../components/index.js";
import { SeriesChoices, SeriesLoadable } from "../../features/series/index.js";
import { useSeriesList } from "../../hooks/useSeriesList.js";

export default function SeriesList({ navigation }) {
  const series = useSeriesList({ settles: true });
  const footer = (
    <Button label="New series" icon="add" onPress={() => navigation.navigate("NewSeries")} />
  );
  return (
    <Screen title="Series and players">
      <ScrollBody footer={footer}>
        <Row
          label="Players"
          detail="Everyone's runs, wickets and catches"
          icon="people-outline"
          onPress={() => navigation.navigate("AllPlayers")}
        />
        <SeriesLoadable series={series}>
          <SeriesChoices {...series} onOpen={(id) => navigation.navigate("Series", { id })} />
          {series.list.length === 0 && (
            <Placeholder
              icon="trophy-outline"
              title="No series yet"
              hint="A series is a cup or your weekly games. It keeps the fixtures, the table and the awards."
            />
          )}
        </SeriesLoadable>
      </ScrollBody>
    </Screen>
  );
}
