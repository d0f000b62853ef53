// Reads one line of a pasted list: how it is marked, and its text with the clutter taken off.
import { readNumber } from "../cricket/fields.js";

const SENDER = /^(?:\[[^\]]*\d[:.]\d\d[^\]]*\]|[\d/.]+,? \d+:\d\d[^-]{0,6}-) [^:]*:/;
const BRACKETS = /[([{（][^([{（)\]}）]*[)\]}）]/g;
const PHONE_NUMBER = /(?::\s*)?\+?\p{Nd}(?:[ -]?\p{Nd}){8,}/gu;
const EMOJI = /\u200d?[\p{So}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}\ufe0f\u20e3]/gu;
const EDGES = /^[\s"“”*_~`@\-–—•·◦‣⁃>+†:.,]+|[\s"“”*_~`\-–—†:：,]+$/gu;
const ROLE =
  /(?:\s[-–—]|:|,(?! ?c$))\s*(?:(?:v?c|wk|capt(?:ain)?|keeper|bat(?:ter|sman)|bowler|all.?rounder)[\s.&/]*)+$/i;

const NUMBER =
  /^[([#]?(\p{Nd}{1,2})(?:\s*([.)\]:\-–—।۔．、）]+)(?!\p{Nd})|(?=[\s,;]|\p{Lu}\p{Ll}|$))/u;
const OTHER_NUMBER = /^(?:\p{No}|\(?[a-z]\))/u;
const BULLET = /^(?:\*\s|\*(?!.*\*)|[-–—•·◦‣⁃●○▪■➤→>])/u;
const SET_OFF = /^[*_\p{So}].*[*_\p{So}\ufe0f]$/u;
const STRUCK = /~[^\s~](?:[^~]*[^\s~,])?~/g;
const CROSS = /[❌✖✗✘❎🚫\u0336]/u;
const TIME_OR_DATE =
  /\d:\d\d|\d\s*[ap]\.?m\b|\d\/\d|\d(?:st|nd|rd|th)? (?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:\b|uary|ruary|ch|il|e\b|y\b|ust|tember|ober|ember)/i;
const LINK_OR_PLACE = /https?:|www\.|\.\w{2,3}\/|[📍📌⏰📅🗓]/iu;

export const hasLetter = (text) => /\p{L}/u.test(text);
export const bareName = (text) => text.replace(EMOJI, " ").replace(/\s+/g, " ").replace(EDGES, "");
export const isTime = (text) => TIME_OR_DATE.test(text);

/** "1️⃣1️⃣" as "11." */
const withPlainNumber = (line) =>
  line.replace(
    /^(?:\d\ufe0f?\u20e3|🔟)+/u,
    (keys) => `${keys.replace("🔟", "10").replace(/\D/g, "")}. `
  );

function numberOf(text) {
  const [mark, digits, stop] = NUMBER.exec(text) ?? OTHER_NUMBER.exec(text) ?? [""];
  const isLoose = Boolean(digits) && !stop;
  if (!mark || (isLoose && isTime(text.replace(BRACKETS, "")))) return { mark: "" };
  return { mark, isLoose, number: digits && readNumber(digits, { min: 0, max: 99 }).value };
}

/**
 * - text: what it says, past any number or bullet. It may hold commas and a colon
 * - isNumbered, number: `isLoose` when no stop follows the number, as in "11 players"
 * - isBulleted, isSetOff: the second for bold type, or emoji at both ends
 * - isCrossedOff, isAside: the second for a link or a place
 */
export function readLine(raw) {
  const whole = raw.trim().replace(SENDER, "").trim();
  // "~Dev~ Amit" is Amit in Dev's place.
  const standing = whole.replace(STRUCK, "");
  const isStruck = standing !== whole && !hasLetter(standing.replace(BRACKETS, ""));
  const plain = withPlainNumber((isStruck ? whole : standing).replace(/[*~`]/g, ""));
  const start = plain.replace(EMOJI, " ").replace(/^[\s_"]+/, "");
  const { mark, ...numbering } = numberOf(start);
  const text = start.slice(mark.length).replace(BRACKETS, " ").replace(PHONE_NUMBER, "");
  return {
    text: text.trim().replace(ROLE, ""),
    isNumbered: mark !== "",
    ...numbering,
    isBulleted: BULLET.test(whole),
    isSetOff: SET_OFF.test(whole),
    isCrossedOff: isStruck || CROSS.test(whole),
    isAside: LINK_OR_PLACE.test(whole),
  };
}
