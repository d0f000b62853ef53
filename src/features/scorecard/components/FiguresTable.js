import { View } from "react-native";
import { Label, Tappable } from "../../../components/index.js";

// In rem, so that the columns widen with the text.
const WIDTHS = { narrow: "w-[1.75rem]", plain: "w-[2.25rem]", wide: "w-[3.75rem]" };

/** Props: heading, columns (heading to width), lines ({ id, name, note, figures }). */
export default function FiguresTable({ heading, columns, lines, innings, onPlayerPress }) {
  const widths = Object.values(columns);
  const cells = (texts, props) => (
    <View className="ml-auto flex-row">
      {texts.map((text, index) => (
        <Label key={index} {...props} className={`text-right ${WIDTHS[widths[index]]}`}>
          {text}
        </Label>
      ))}
    </View>
  );
  const header = { role: "columnheader", variant: "small", tone: "soft" };
  return (
    <View role="table" aria-label={heading}>
      <View role="row" className="flex-row flex-wrap px-3 py-2">
        <Label {...header}>{heading}</Label>
        {cells(Object.keys(columns), header)}
      </View>
      {lines.map(({ id, name, note, figures }) => (
        <View key={id} role="row" className="flex-row flex-wrap border-t border-line px-3 py-2">
          <Label role="cell" variant="label" className="min-w-[4.5rem] flex-1">
            {name}
          </Label>
          {cells(figures, { role: "cell", variant: "label" })}
          {note && (
            <Label role="cell" variant="caption" tone="soft" className="w-full">
              {note}
            </Label>
          )}
          {onPlayerPress && (
            <View role="cell" className="absolute inset-0">
              <Tappable
                testID={`line-${innings}-${id}`}
                label={`Correct ${name}`}
                onPress={() => onPlayerPress(id, innings)}
                className="flex-1"
              />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
