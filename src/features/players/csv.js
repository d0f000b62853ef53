import Papa from "papaparse";
import { ranked } from "../../../core/people/figures.js";
import { clubOf } from "./text.js";

// Without it, Excel reads the file in the computer's old code page.
const BYTE_ORDER_MARK = "\ufeff";
// A spreadsheet would run the first kind of name as a formula, and make a number or date of the second.
const NOT_READ_AS_TEXT = /^[=+\-@\t\r＝＋－＠]|^[\d\s.,:/%-]+$/;

const asNumber = (text) => text && Number(text);

// A best such as "3/12" would turn into a date, so each takes two columns.
const COLUMNS = {
  Matches: ({ matches }) => matches,
  Wins: ({ wins }) => wins,
  "Player of the match": ({ awards }) => awards,
  Innings: ({ innings }) => innings,
  Runs: ({ runs }) => runs,
  Balls: ({ balls }) => balls,
  Outs: ({ outs }) => outs,
  Fours: ({ fours }) => fours,
  Sixes: ({ sixes }) => sixes,
  "Best score": ({ bestInnings }) => bestInnings?.runs,
  "Best score not out": ({ bestInnings }) => bestInnings && (bestInnings.outs === 0 ? "Yes" : "No"),
  Average: ({ average }) => asNumber(average),
  "Strike rate": ({ strikeRate }) => asNumber(strikeRate),
  Overs: ({ overs }) => asNumber(overs),
  "Runs given": ({ conceded }) => conceded,
  Wickets: ({ wickets }) => wickets,
  "Best bowling wickets": ({ bestSpell }) => bestSpell?.wickets,
  "Best bowling runs": ({ bestSpell }) => bestSpell?.runs,
  Economy: ({ economy }) => asNumber(economy),
  Catches: ({ catches }) => catches,
  Stumpings: ({ stumpings }) => stumpings,
  "Run outs": ({ runOuts }) => runOuts,
};

export function playersCsv(players) {
  const data = ranked(players, "batting").map((player) => [
    player.name,
    clubOf(player),
    ...Object.values(COLUMNS).map((valueIn) => valueIn(player.figures)),
  ]);
  const fields = ["Name", "Team", ...Object.keys(COLUMNS)];
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: NOT_READ_AS_TEXT });
}
