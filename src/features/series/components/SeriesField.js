import { View } from "react-native";
import { nameKey } from "../../../../core/cricket/index.js";
import { filingFromFormat2, readFiling } from "../../../../core/series/filing.js";
import { Chip, ChipRow, Field } from "../../../components/index.js";
import { useSeriesList } from "../../../hooks/useSeriesList.js";

const MOST_OFFERED = 8;
const KNOCKOUTS = ["Semi-final", "Final"];

function FieldWithOffers({ names, value, onChangeText, ...field }) {
  const typed = nameKey(value);
  const isChosen = names.some((name) => nameKey(name) === typed);
  const offers = isChosen ? [] : names.filter((name) => nameKey(name).includes(typed));
  return (
    <View className="gap-2">
      <Field value={value} onChangeText={onChangeText} {...field} />
      {offers.length > 0 && (
        <ChipRow label="Suggestions">
          {offers.slice(0, MOST_OFFERED).map((name) => (
            <Chip key={name} label={name} className="max-w-68" onPress={() => onChangeText(name)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

/** A match's series. Props: filing, as typed or null, and onChange(filing). */
export default function SeriesField({ filing, onChange: onFiled }) {
  const known = useSeriesList().map(({ name }) => name);
  const { name: series, label: knockout } = filing ?? {};
  const errors = { series: readFiling(filing).error };
  const onChange = (typed) => onFiled(filingFromFormat2(typed).filing);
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
