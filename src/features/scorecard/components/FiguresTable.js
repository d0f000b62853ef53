import { View, useWindowDimensions } from "react-native";
import { Label, Tappable, useTextScale } from "../../../components/index.js";

// In px, at the default text size.
const GLYPH_WIDTHS = { ".": 4, 1: 6, M: 12, W: 14 };
const DIGIT_WIDTH = 9.8;
const WIDEST_LETTER = 12;
const COLUMN_GAP = 10;
// What a narrow column grows to, while names keep NAME_WIDTH.
const EVEN_COLUMN = 34;
const NAME_WIDTH = 116;
// The screen's gutters, and the card's border and padding.
const MARGINS = 58;
const PADDING = 12;
const BADGED_ROW = 48;

/** A table's `room` in a screen, or a column of one, that is this wide. */
export const roomIn = (width) => width - MARGINS;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const widthOf = (figure) =>
  sum([...String(figure)].map((glyph) => GLYPH_WIDTHS[glyph] ?? DIGIT_WIDTH));

/** Widens the narrow columns towards `even`, by `spare` in all at most. */
function evenedOut(widths, even, spare) {
  const wants = widths.map((width) => Math.max(even - width, 0));
  const share = spare > 0 ? Math.min(spare / sum(wants), 1) : 0;
  return widths.map((width, index) => width + Math.floor(wants[index] * share));
}

const longestWord = (name) => Math.max(...name.split(" ").map((word) => word.length));

/**
 * Names with their figures. A figure never wraps. A name that has no room beside the columns
 * takes a line of its own, and where the columns alone do not fit, each figure carries its heading.
 * - heading, columns (their headings), and `lead`, the column that stands out
 * - lines: `{ id, name, note, figures }`, with `press`, props for Tappable, if it can be tapped
 *   One can have a `badge` before it, in `badgeWidth`, and stand out for the reason in its `mark`
 * - room: the width inside its padding, where that is not the screen's
 */
export default function FiguresTable({
  heading,
  columns,
  lead = columns[0],
  lines,
  room,
  badgeWidth = 0,
}) {
  const scale = useTextScale();
  const screen = useWindowDimensions();
  const least = columns.map((column, index) => {
    const texts = [column, ...lines.map(({ figures }) => figures[index])];
    return Math.ceil((Math.max(...texts.map(widthOf)) + COLUMN_GAP) * scale);
  });
  const whole = (room ?? roomIn(screen.width)) - badgeWidth;
  const wordWidth = (name = "") => longestWord(name) * WIDEST_LETTER * scale;
  const forNames = Math.max(NAME_WIDTH * scale, ...lines.map(({ name }) => wordWidth(name)));
  const widths = evenedOut(least, EVEN_COLUMN * scale, whole - sum(least) - forNames);
  const nameRoom = whole - sum(widths);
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
      {lines.map(({ id, name = "", note, figures, press, badge, mark }) => (
        <View
          key={id}
          role="row"
          className={`flex-row flex-wrap content-center border-t border-line px-3 py-2 ${press ? "min-h-12" : ""} ${badge ? "items-center" : ""} ${mark ? "bg-tint" : ""}`}
          style={badge && { paddingLeft: PADDING + badgeWidth, minHeight: BADGED_ROW }}
        >
          {badge && (
            <View
              role="cell"
              accessible={Boolean(mark)}
              aria-label={mark}
              className={`absolute inset-y-0 left-0 justify-center border-l-4 pl-2 ${mark ? "border-primary" : "border-transparent"}`}
            >
              {badge}
            </View>
          )}
          <Label
            role="cell"
            variant="label"
            className={wordWidth(name) <= nameRoom ? "flex-1" : "shrink"}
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
