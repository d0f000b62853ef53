import { View } from "react-native";
import { spellingKey, readSeries } from "../../../../core/series/names.js";
import { Field, Label, Tappable } from "../../../components/index.js";
import { useSeriesList } from "../../../hooks/useSeriesList.js";

const MOST_OFFERED = 3;
const KNOCKOUTS = ["Semi-final", "Final"];

function FieldWithOffers({ names, value, onChangeText, ...field }) {
  const typed = spellingKey(value);
  const isChosen = names.some((name) => spellingKey(name) === typed);
  const offers = isChosen ? [] : names.filter((name) => spellingKey(name).includes(typed));
  return (
    <View className="gap-2">
      <Field value={value} onChangeText={onChangeText} {...field} />
      {offers.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {offers.slice(0, MOST_OFFERED).map((name) => (
            <Tappable
              key={name}
              label={name}
              onPress={() => onChangeText(name)}
              className="min-h-11 max-w-full justify-center rounded-full border border-edge px-3"
            >
              <Label variant="small">{name}</Label>
            </Tappable>
          ))}
        </View>
      )}
    </View>
  );
}

/**
 * A match's series and, once it has one, its knockout label.
 * - series, knockout: as typed, or null. `readSeries` turns them into a match's fields
 * - onChange: gets `{ series, knockout }`
 */
export default function SeriesField({ series, knockout, onChange }) {
  const known = useSeriesList().map(({ name }) => name);
  const { errors } = readSeries({ series, knockout });
  return (
    <View className="gap-4">
      <FieldWithOffers
        label="Series (optional)"
        names={known}
        value={series ?? ""}
        error={errors?.series}
        onChangeText={(text) => onChange({ series: text, knockout })}
      />
      {Boolean(series?.trim()) && (
        <FieldWithOffers
          label="Knockout round (optional)"
          names={KNOCKOUTS}
          value={knockout ?? ""}
          error={errors?.knockout}
          onChangeText={(text) => onChange({ series, knockout: text })}
        />
      )}
    </View>
  );
}
