import { barsOf, countText, oversSpanned } from "../../../../core/cricket/reading.js";
import Chart, { WicketDot, percent } from "./Chart.js";
import { Rect } from "./svg";

// In per cent of the chart.
const WIDEST_BAR = 14;
const DOT_SPACING = 8;
// As many as fit. The description has the full count.
const MOST_DOTS = 11;

const describeOver = ({ number, runs, wickets }) =>
  `Over ${number}: ${countText(runs, "run")}${wickets > 0 ? `, ${countText(wickets, "wicket")}` : ""}.`;

/** An innings' runs in each over, on a scale that both innings share. Props: card, board. */
export default function OverBars({ card, board }) {
  const bars = barsOf(card);

  function draw({ x, y, paints }) {
    const width = Math.min((x(1) - x(0)) * 0.7, WIDEST_BAR);
    const dotsOn = ({ number, runs, wickets }) => {
      const dots = Math.min(wickets, MOST_DOTS);
      // They stand on the bar, and sink into it where there is no room above.
      const lowest = Math.max(y(Math.max(runs, 0)), dots * DOT_SPACING + 1) - DOT_SPACING / 2;
      return Array.from({ length: dots }, (_, index) => (
        <WicketDot
          key={index}
          x={x(number - 0.5)}
          y={lowest - index * DOT_SPACING}
          paints={paints}
        />
      ));
    };
    return (
      <>
        {bars.map(({ number, runs }) => (
          <Rect
            key={number}
            x={percent(x(number - 0.5) - width / 2)}
            y={percent(y(Math.max(runs, 0)))}
            width={percent(width)}
            height={percent(Math.abs(y(runs) - y(0)))}
            fill={paints.sides[card.number - 1]}
          />
        ))}
        {bars.map(dotsOn)}
      </>
    );
  }
  return (
    <Chart
      centred
      overs={oversSpanned(board)}
      values={board.innings.flatMap(barsOf).map(({ runs }) => runs)}
      height={120}
      description={["Runs per over.", ...bars.map(describeOver)].join(" ")}
      draw={draw}
    />
  );
}
