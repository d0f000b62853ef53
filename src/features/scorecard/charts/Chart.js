import { View } from "react-native";
import { ticksFor } from "../../../../core/cricket/reading.js";
import { Label, useTextScale } from "../../../components/index.js";
import { Circle, Line, Svg, usePaints } from "./svg";

const PAINTS = ["primary", "second-side", "danger", "card", "line", "edge"].map(
  (token) => `--color-${token}`
);
/** The first two paints again, for the key. */
export const SIDE_SWATCHES = ["h-1.5 w-4 bg-primary", "h-1 w-4 bg-second-side"];
const WICKET_KEY = { name: "Wicket", swatch: "size-2.5 bg-danger" };

// In per cent, so that nothing need be measured first. They leave room for a wicket at the edge.
const [LEFT, RIGHT, TOP, BOTTOM] = [3, 96, 8, 94];
const DIGIT_WIDTH = 8.5;
const LINE_HEIGHT = 16;
const TICK_WIDTH = 24;

export const percent = (share) => `${share.toFixed(2)}%`;

/** Props: x and y, in per cent, and the `paints` that Chart gives. */
export const WicketDot = ({ x, y, paints }) => (
  <Circle
    cx={percent(x)}
    cy={percent(y)}
    r={4.5}
    fill={paints.wicket}
    stroke={paints.card}
    strokeWidth={1.5}
  />
);

/**
 * Runs against overs. Props:
 * - overs, and `values`: every number of runs that must fit
 * - height, description (its text alternative), keys (`{ name, swatch }` for each side)
 * - centred: an over is numbered under its middle, and not its end
 * - draw({ x, y, paints }): its shapes. `x` and `y` turn overs and runs into per cent
 */
export default function Chart({ overs, values, height, description, keys = [], centred, draw }) {
  const scale = useTextScale();
  const [first, second, wicket, card, line, edge] = usePaints(PAINTS);
  const runTicks = ticksFor(values);
  const overTicks = ticksFor([overs]).filter((tick) => tick > 0 && tick <= overs);
  const [low, high] = [runTicks[0], runTicks.at(-1)];
  const x = (over) => LEFT + ((RIGHT - LEFT) * over) / overs;
  const y = (runs) => BOTTOM - ((BOTTOM - TOP) * (runs - low)) / (high - low);
  const gutter = Math.max(`${low}`.length, `${high}`.length) * DIGIT_WIDTH * scale + 4;

  return (
    <View testID="chart" role="img" accessible aria-label={description}>
      <View className="flex-row" style={{ height: height * scale }}>
        <View style={{ width: gutter }}>
          {runTicks.map((tick) => (
            <Label
              key={tick}
              variant="small"
              tone="soft"
              className="absolute right-1"
              style={{ top: percent(y(tick)), marginTop: (-LINE_HEIGHT / 2) * scale }}
            >
              {tick}
            </Label>
          ))}
        </View>
        <View className="flex-1">
          <Svg width="100%" height="100%">
            {runTicks.map((tick) => (
              <Line
                key={tick}
                x1="0%"
                x2="100%"
                y1={percent(y(tick))}
                y2={percent(y(tick))}
                stroke={tick === 0 ? edge : line}
              />
            ))}
            {draw({ x, y, paints: { sides: [first, second], wicket, card } })}
          </Svg>
        </View>
      </View>
      <View style={{ height: LINE_HEIGHT * scale, marginLeft: gutter }}>
        {overTicks.map((tick) => (
          <Label
            key={tick}
            variant="small"
            tone="soft"
            className="absolute text-center"
            style={{
              left: percent(x(centred ? tick - 0.5 : tick)),
              width: TICK_WIDTH * scale,
              marginLeft: (-TICK_WIDTH / 2) * scale,
            }}
          >
            {tick}
          </Label>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3 pt-1">
        {[...keys, WICKET_KEY].map(({ name, swatch }) => (
          <View key={swatch} className="max-w-full flex-row items-center gap-1.5">
            <View className={`rounded-full ${swatch}`} />
            <Label variant="caption" tone="soft" className="shrink">
              {name}
            </Label>
          </View>
        ))}
        <Label variant="caption" tone="soft" className="ml-auto">
          Overs
        </Label>
      </View>
    </View>
  );
}
