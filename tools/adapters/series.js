import { digestOf } from "../../core/digest/digest.js";
import { summaryOf } from "../../core/series/summary.js";
import { tableOf } from "../../core/series/table.js";
import { playedWithPeople, playersAnswer } from "./players.js";

export function seriesAnswer({ plan, series }) {
  const matches = series.map(playedWithPeople);
  return { table: tableOf(matches.map(summaryOf)), ...playersAnswer(matches.map(digestOf), plan) };
}
