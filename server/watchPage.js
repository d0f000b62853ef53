// The page for a shared link: the app's page, with the score in it before any script has loaded.
import { readFileSync } from "node:fs";
import { watchPath } from "../core/live/code.js";
import { asText, text } from "./markup.js";
import { matchCover } from "./matchCover.js";
import { seriesCover } from "./seriesCover.js";

const STYLE = readFileSync(new URL("watchPage.css", import.meta.url), "utf8");

/** The addresses under a code (src/navigation/linking.js) that look nothing like the cover. */
const OTHER_VIEWS = ["scoreboard", "overlay", "big-screen", "players"];

const coverMarkup = ({
  kind,
  heading,
  code,
  markup,
}) => `<div id="served-score" class="${kind}"><main>
<header><h1>${asText(heading)}</h1>${text("caption", `Code ${code}`)}</header>
<section>${text("status", "Connecting…")}
${markup}
<a class="renew" href="">Get the latest score</a></section></main></div>`;

// With no "<" in it, nothing in a snapshot can end the script.
const snapshotMarkup = (json, ageMs) =>
  `<script type="application/json" id="served-snapshot">{"ageMs":${ageMs},"data":${json.replaceAll("<", "\\u003c")}}</script>`;

// WhatsApp wants a whole address, and an image at least 300 px wide and under 600 KB.
const linkTags = (origin, code) => ({
  url: origin + watchPath(code),
  image: `${origin}/icons/512.png`,
  "image:width": "512",
  "image:height": "512",
});

function previewTags({ title, about, code }, origin) {
  const tags = {
    title,
    description: about,
    type: "website",
    site_name: "Live Cricket Scoring",
    ...(origin && linkTags(origin, code)),
  };
  return Object.entries(tags)
    .map(([name, content]) => `<meta property="og:${name}" content="${asText(content)}">`)
    .concat('<meta name="twitter:card" content="summary">')
    .join("");
}

/**
 * Takes the app's page and what a read of the code returned. `origin` is the server's address if
 * known, and `view` the part of the link's path after its code.
 */
export function watchPage(page, found, { origin, view } = {}) {
  const cover = found.json && (found.isSeries ? seriesCover : matchCover)(found);
  if (!cover) return page;
  const named = `<title>${asText(cover.title)}</title>${previewTags(cover, origin)}`;
  // Outside #root, which React empties long before it has anything to show.
  const covering = coverMarkup(cover) + (cover.json ? snapshotMarkup(cover.json, found.ageMs) : "");
  const [head, body] = OTHER_VIEWS.includes(view)
    ? [named, ""]
    : [`${named}<style>${STYLE}</style>`, covering];
  // Functions, so that a "$&" in a name is not a pattern.
  return page
    .replace('<div id="root">', (root) => body + root)
    .replace(/<title>.*?<\/title>/, () => head);
}
