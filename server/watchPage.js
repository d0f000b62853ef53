// The page for a shared link: the app's page, with the score in it before any script has loaded.
import { readFileSync } from "node:fs";
import escapeHtml from "escape-html";
import {
  cardsOf,
  doubleText,
  fixtureText,
  headlineOf,
  latestCard,
  needText,
  occasionText,
  oversText,
  playerOfTheMatchText,
  revisionText,
  scoreLine,
  scoreText,
  targetInForce,
} from "../core/cricket/index.js";
import { watchPath } from "../core/live/code.js";
import { readSnapshot } from "../core/live/snapshotSchema.js";
import { sideText, totalsText } from "../core/live/totals.js";
import { isolateRtl } from "../core/text/bidi.js";

const MAX_SNAPSHOT_LENGTH = 64 * 1024;
const MAX_TOTALS_LENGTH = 8 * 1024;
const MAX_CARDS = 20;

const STYLE = readFileSync(new URL("watchPage.css", import.meta.url), "utf8");

const isFewCards = (cards) =>
  Array.isArray(cards) && cards.length <= MAX_CARDS && cards.every((card) => card?.team);

const withoutLists = (card) =>
  Object.fromEntries(
    Object.entries(card).map(([name, value]) => [name, Array.isArray(value) ? [] : value])
  );

/**
 * The board with its totals alone, or nothing if there is no score to show. Anyone can store any
 * snapshot, and checking the long lists of a hostile one would hold up the server.
 */
function totalsIn(json) {
  if (json.length > MAX_SNAPSHOT_LENGTH) return null;
  const { balls, sides, innings, superOvers = [], ...rest } = JSON.parse(json);
  if (![innings, superOvers].every(isFewCards)) return null;
  const totals = {
    ...rest,
    players: {},
    innings: innings.map(withoutLists),
    superOvers: superOvers.map(withoutLists),
  };
  const checked = [totals.innings, totals.superOvers, totals.rules];
  if (JSON.stringify(checked).length > MAX_TOTALS_LENGTH) return null;
  const board = readSnapshot(totals);
  return board?.state === "abandoned" ? null : board;
}

const asText = (words) => escapeHtml(isolateRtl(words));
const text = (style, words) => `<p class="${style}">${asText(words)}</p>`;
const row = (...cells) => `<div class="pair">${cells.join("")}</div>`;

const bonusRow = ({ bonus }) =>
  bonus > 0 ? row(text("caption", "Double runs"), text("caption", String(bonus))) : "";

function scoreMarkup(board) {
  const card = latestCard(board);
  if (board.result) {
    const totals = cardsOf(board).map(
      (each) =>
        row(text("side", sideText(board, each)), text("title total", scoreLine(each))) +
        bonusRow(each)
    );
    const revision = revisionText(board);
    return [
      text("title result", board.result),
      ...totals,
      // The app adds the day, since only the reader's phone knows its time zone.
      ...[revision, occasionText(board), playerOfTheMatchText(board)]
        .filter(Boolean)
        .map((note) => text("caption", note)),
    ];
  }
  if (!card) return [text("side", "At the toss")];
  const target = targetInForce(board);
  const overs = `${oversText(card.legalBalls, card.ballsPerOver)} / ${card.overs} ov`;
  return [
    text("side", sideText(board, card)),
    row(text("score", scoreText(card)), text("overs", overs)),
    target === null ? "" : text("chase", needText(board) ?? `Target ${target}`),
    bonusRow(card),
    board.double ? text("chase", doubleText(board)) : "",
  ];
}

const coverMarkup = (board) => `<div id="served-score"><main>
<header><h1>Live View</h1>${text("caption", `Code ${board.code}`)}</header>
<section>${text("status", "Connecting…")}
${board.nextCode ? `<a href="${watchPath(board.nextCode)}">Watch the next match</a>` : ""}
<div class="panel">${scoreMarkup(board).join("")}</div>
<a class="renew" href="">Get the latest score</a></section></main></div>`;

// WhatsApp wants a whole address, and an image at least 300 px wide and under 600 KB.
const linkTags = (origin, code) => ({
  url: origin + watchPath(code),
  image: `${origin}/icons/512.png`,
  "image:width": "512",
  "image:height": "512",
});

function previewTags(board, origin) {
  const about = board.result
    ? totalsText(board)
    : `Follow ${fixtureText(board.teams)} ball by ball.`;
  const tags = {
    title: headlineOf(board),
    description: about,
    type: "website",
    site_name: "Live Cricket Scoring",
    ...(origin && linkTags(origin, board.code)),
  };
  return Object.entries(tags)
    .map(([name, content]) => `<meta property="og:${name}" content="${asText(content)}">`)
    .concat('<meta name="twitter:card" content="summary">')
    .join("");
}

/** Takes the app's page, what a read of the code returned, and the server's address if known. */
export function watchPage(page, { json, ageMs }, origin) {
  const board = json && totalsIn(json);
  if (!board) return page;
  // With no "<" in it, nothing in a snapshot can end the script.
  const served = `{"ageMs":${ageMs},"data":${json.replaceAll("<", "\\u003c")}}`;
  const head = `<title>${asText(headlineOf(board))}</title>${previewTags(board, origin)}<style>${STYLE}</style>`;
  // Outside #root, which React empties long before it has anything to show.
  const body = `${coverMarkup(board)}<script type="application/json" id="served-snapshot">${served}</script>`;
  // Functions, so that a "$&" in a name is not a pattern.
  return page
    .replace('<div id="root">', (root) => body + root)
    .replace(/<title>.*?<\/title>/, () => head);
}
