import {
  oversSpanned,
  scoreLine,
  scoreText,
  ticksFor,
  wormOf,
} from "../../../../core/cricket/reading.js";
import { Label, Panel } from "../../../components/index.js";
import Chart, { SIDE_SWATCHES, WicketDot, percent } from "./Chart.js";
import { Line } from "./svg";

// They differ in more than colour, and where the two run together both still show.
const THICKNESS = [4.5, 2.5];

function describeInnings(card, { teams }) {
  const stops = ticksFor([card.overByOver.length]);
  const along = card.overByOver
    .slice(0, -1)
    .filter(({ number }) => stops.includes(number))
    .map(
      ({ number, total, wickets }) => `${scoreText({ runs: total, wickets })} after over ${number}`
    );
  return `${teams[card.team]}: ${[...along, scoreLine(card)].join(", ")}.`;
}

/** Both innings' totals as they grew, with the wickets marked. Props: board. */
export default function Worm({ board }) {
  const { innings, teams } = board;
  if (innings.every(({ legalBalls }) => legalBalls === 0)) return null;
  const worms = innings.map(wormOf);

  const draw = ({ x, y, paints }) => (
    <>
      {worms.map((points, side) =>
        points
          .slice(1)
          .map((to, from) => (
            <Line
              key={from}
              x1={percent(x(points[from].overs))}
              y1={percent(y(points[from].runs))}
              x2={percent(x(to.overs))}
              y2={percent(y(to.runs))}
              stroke={paints.sides[side]}
              strokeWidth={THICKNESS[side]}
              strokeLinecap="round"
            />
          ))
      )}
      {worms
        .flat()
        .map(
          ({ overs, runs, wicket }, index) =>
            wicket && <WicketDot key={index} x={x(overs)} y={y(runs)} paints={paints} />
        )}
    </>
  );
  return (
    <Panel className="px-3 py-2">
      <Label variant="label">Worm</Label>
      <Chart
        overs={oversSpanned(board)}
        values={worms.flat().map(({ runs }) => runs)}
        height={160}
        description={["Worm.", ...innings.map((card) => describeInnings(card, board))].join(" ")}
        keys={innings.map(({ team }, side) => ({ name: teams[team], swatch: SIDE_SWATCHES[side] }))}
        draw={draw}
      />
    </Panel>
  );
}
