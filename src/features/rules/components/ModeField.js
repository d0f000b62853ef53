import { Segments } from "../../../components/index.js";

export const MODE_NAMES = { quick: "Quick", detailed: "Detailed" };
const MODE_HINTS = {
  quick: "Only the score. No player names.",
  detailed: "A full scorecard, with every batter and bowler.",
};

/** Quick or Detailed. Props: value, onChange. */
export default function ModeField({ value, onChange }) {
  return (
    <Segments label="Mode" options={MODE_NAMES} hint={MODE_HINTS[value]} {...{ value, onChange }} />
  );
}
