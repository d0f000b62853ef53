export const LIMITS = {
  name: { min: 1, max: 30, unit: "characters" },
  overs: { min: 1, max: 50, unit: "overs" },
  players: { min: 2, max: 11, unit: "players" },
  side: { min: 2, max: 16, unit: "players a side" },
  target: { min: 1, max: 9999, unit: "runs" },
  penalty: { min: 1, max: 99, unit: "runs" },
  runs: { min: 0, max: 9, unit: "runs from one ball" },
  declared: { min: 1, max: 3, unit: "declared runs" },
};

export const isWithin = (value, { min, max }) =>
  Number.isInteger(value) && value >= min && value <= max;

export const limitText = ({ min, max, unit }) => `${min}–${max} ${unit}.`;
