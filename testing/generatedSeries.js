import { v7 } from "uuid";
import { serialOf, teamOf } from "../core/cricket/index.js";
import { filingFromFormat2 } from "../core/series/filing.js";
import { NEW_DEVICE_STATE } from "../core/record/deviceState.js";
import { generatedMatch } from "./generatedMatch.js";

const HOUR_MS = 3_600_000;
const TEAMS = [
  "Shivaji Park Residency Wing A",
  "Shivaji Park Residency Wing B",
  "Lions",
  "गली टाइगर्स",
];
const NAMES = "Ravi Amit Asha Imran Meera Karthik Zoë Sunil Farah Dev Gurpreet".split(" ");

/** Finished matches among four teams of named people, an hour apart and oldest first. */
export const generatedSeries = ({ count, overs, series = "Diwali Cup", wickets, endsInFinal }) =>
  Array.from({ length: count }, (_, index) => {
    const teams = { A: TEAMS[index % 4], B: TEAMS[(index + 1 + (Math.floor(index / 4) % 3)) % 4] };
    const createdAt = Date.UTC(2026, 10, 7, 9) + index * HOUR_MS;
    const { filing } = filingFromFormat2({
      series,
      knockout: endsInFinal && index === count - 1 ? "Final" : null,
    });
    const fields = { id: v7({ msecs: createdAt }), createdAt, updatedAt: createdAt, filing };
    const match = generatedMatch({ seed: index + 1, overs, teams, wickets, fields });
    const players = Object.keys(match.players).map((id) => {
      const team = TEAMS.indexOf(teams[teamOf(id)]);
      const name = NAMES[(serialOf(id) - 1 + team * 3) % NAMES.length];
      return [id, { name, person: `${team}/${name}` }];
    });
    return { ...match, device: NEW_DEVICE_STATE, players: Object.fromEntries(players) };
  });
