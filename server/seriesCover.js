// What a series' link shows before any script has loaded.
import { scoresOf } from "../core/cricket/index.js";
import { hasEnded } from "../core/digest/digest.js";
import { cutShort } from "../core/live/drawable.js";
import { outcomeText } from "../core/series/schedule.js";
import { readRow } from "../core/series/sharedView.js";
import { panel, row, text } from "./markup.js";

// A series of 300 matches is about 250 KB. Past this, the app asks for it.
const MOST_SERVED = 384 * 1024;

const scoresText = (digest) =>
  scoresOf(digest)
    .map(({ name, score }) => [name, score].filter(Boolean).join(" "))
    .join(" v ");

const matchMarkup = (digest) =>
  panel([
    text("caption", hasEnded(digest) ? "Result" : "In play"),
    ...scoresOf(digest).map(({ name, score }) =>
      row(text("side", name), text("title total", score ?? ""))
    ),
    outcomeText(digest) ? text("side chase", outcomeText(digest)) : "",
  ]);

/**
 * Takes what a read of a series returned, and gives the parts of watchPage.js. It reads only the
 * plan's name and a few rows, however many there are and whatever is in them.
 */
export function seriesCover({ glance, json }) {
  const { code, plan, rows } = glance();
  const given = JSON.parse(plan).plan?.name;
  if (typeof given !== "string") return null;
  const name = cutShort(given);
  const digests = rows
    .flatMap((each) => readRow(JSON.parse(each))?.digest ?? [])
    .map(({ teams: { A, B }, ...digest }) => ({
      ...digest,
      teams: { A: cutShort(A), B: cutShort(B) },
    }));
  const lineOf = (digest) => (digest.result ? outcomeText(digest) : scoresText(digest));
  return {
    code,
    kind: "series",
    heading: name,
    title: name,
    about: digests.map(lineOf).join(" · ") || "Follow its matches and its table live.",
    markup: digests.map(matchMarkup).join("") || panel([text("side", "No match has started yet")]),
    json: json.length <= MOST_SERVED ? json : null,
  };
}
