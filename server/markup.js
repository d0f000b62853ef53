import escapeHtml from "escape-html";
import { isolateRtl } from "../core/text/bidi.js";

export const asText = (words) => escapeHtml(isolateRtl(words));
export const text = (style, words) => `<p class="${style}">${asText(words)}</p>`;
export const row = (...cells) => `<div class="pair">${cells.join("")}</div>`;
export const panel = (lines) => `<div class="panel">${lines.join("")}</div>`;
