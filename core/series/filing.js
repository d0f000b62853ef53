// Where a match is filed. Filing is no change to what was scored.
import CRC32 from "crc-32";
import * as v from "valibot";
import { nameKey, readName } from "../cricket/fields.js";

/** The id of the final, in a draw and in a series that has no draw. */
export const FINAL = "final";
const OLD_SERIES = "old-";

const textOrNull = v.nullable(v.string());

/**
 * - series, name: the series' id, and its name for a device that lacks its plan
 * - fixture: the id of its fixture
 * - label: such as "Semi-final 1". A match that has one is left out of the table
 * - group: its group's letter
 * - seeds: in a knockout of the draw, the ids of all the teams that went through
 */
export const filingSchema = v.object({
  series: v.pipe(v.string(), v.minLength(1)),
  name: v.string(),
  fixture: textOrNull,
  label: textOrNull,
  group: textOrNull,
  seeds: v.nullable(v.array(textOrNull)),
});

export const filingFields = { filing: v.nullable(filingSchema) };

export const filingOf = ({ filing }) => ({ filing });

export const isFiled = ({ filing }) => filing !== null;

/** The filing of a match in a series, with no fixture or label unless `place` gives them. */
export const filingIn = ({ id, name }, place = {}) => ({
  series: id,
  name,
  fixture: null,
  label: null,
  group: null,
  seeds: null,
  ...place,
});

/** For the match after this one. */
export const filingAgain = (filing) => filing && filingIn({ id: filing.series, name: filing.name });

/** From the fields of a match that release 2.0.0 stored. One name gives one id on every device. */
export function filingFromFormat2({ series: name, knockout: label }) {
  if (!name) return { filing: null };
  const id = OLD_SERIES + (CRC32.str(nameKey(name)) >>> 0).toString(36);
  const fixture = label && nameKey(label) === "final" ? FINAL : null;
  return { filing: filingIn({ id, name }, { fixture, label: label ?? null }) };
}

export const isFromRelease2 = (seriesId) => seriesId.startsWith(OLD_SERIES);

/** Reads a filing whose name and label are as typed. Returns `{ value }` or `{ error }`. */
export function readFiling(typed) {
  if (!typed?.name?.trim()) return { value: null };
  const name = readName(typed.name);
  const label = typed.label?.trim() ? readName(typed.label) : { value: null };
  if (name.error || label.error) return { error: name.error ?? label.error };
  return { value: { ...typed, name: name.value, label: label.value } };
}

export const groupName = (letter) => `Group ${letter}`;

/** "Final", "Group A" or null. */
export const roundOf = (filing) =>
  filing?.label ?? (filing?.group ? groupName(filing.group) : null);

/** "Diwali Cup · Final", or null for a match in no series. */
export const filingText = (filing) =>
  filing && [filing.name, roundOf(filing)].filter(Boolean).join(" · ");
