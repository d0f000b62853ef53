import { View, useWindowDimensions } from "react-native";
import { Label, Tappable, useTextScale } from "../../../components/index.js";

// In px, at the default text size.
const GLYPH_WIDTHS = { ".": 4, 1: 6, M: 12, W: 14 };
const DIGIT_WIDTH = 9.8;
const WIDEST_LETTER = 12;
const COLUMN_GAP = 10;
// The screen's gutters, and the card's border and padding.
const MARGINS = 58;

const widthOf = (figure) =>
  [...String(figure)].reduce((sum, glyph) => sum + (GLYPH_WIDTHS[glyph] ?? DIGIT_WIDTH), 0);

const longestWord = (name) => Math.max(...name.split(" ").map((word) => word.length));

/**
 * Names with their figures. Columns are as wide as their text. A name that has no room beside them
 * takes a line of its own, and where the columns alone do not fit, each figure carries its heading.
 * - heading, columns (their headings), and `lead`, the column that stands out
 * - lines: `{ id, name, note, figures }`, with `press`, props for Tappable, if it can be tapped
 * - room: the width inside its padding, where that is not the screen's
 */
export default function FiguresTable({ heading, columns, lead = columns[0], lines, room }) {
  const scale = useTextScale();
  const screen = useWindowDimensions();
  const widths = columns.map((column, index) => {
    const texts = [column, ...lines.map(({ figures }) => figures[index])];
    return Math.ceil(Math.max(...texts.map(widthOf)) * scale) + COLUMN_GAP;
  });
  const nameRoom = widths.reduce((left, width) => left - width, room ?? screen.width - MARGINS);
  const fits = nameRoom >= 0;

  const cells = (figures) => (
    <View className={fits ? "ml-auto flex-row" : "w-full flex-row flex-wrap gap-x-4"}>
      {figures.map((figure, index) => (
        <Label
          key={index}
          role="cell"
          variant="label"
          tone={columns[index] === lead ? "ink" : "soft"}
          className="text-right"
          style={fits ? { width: widths[index] } : undefined}
        >
          {fits ? figure : `${columns[index]}\u00a0${figure}`}
        </Label>
      ))}
    </View>
  );
  const header = { role: "columnheader", variant: "small", tone: "soft" };
  return (
    <View role="table" aria-label={heading}>
      <View role="row" className="flex-row flex-wrap px-3 py-2">
        <Label {...header}>{heading}</Label>
        {fits && (
          <View className="ml-auto flex-row">
            {columns.map((column, index) => (
              <Label
                key={column}
                {...header}
                className="text-right"
                style={{ width: widths[index] }}
              >
                {column}
              </Label>
            ))}
          </View>
        )}
      </View>
      {lines.map(({ id, name = "", note, figures, press }) => (
        <View
          key={id}
          role="row"
          className={`flex-row flex-wrap content-center border-t border-line px-3 py-2 ${press ? "min-h-12" : ""}`}
        >
          <Label
            role="cell"
            variant="label"
            className={longestWord(name) * WIDEST_LETTER * scale <= nameRoom ? "flex-1" : "shrink"}
          >
            {name}
          </Label>
          {cells(figures)}
          {note && (
            <Label role="cell" variant="caption" tone="soft" className="w-full">
              {note}
            </Label>
          )}
          {press && (
            <View role="cell" className="absolute inset-0">
              <Tappable {...press} className="flex-1 active:bg-line" />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
