// Anyone can publish any snapshot, and a viewer draws a row or a mark for each item of its lists.
// These are counted before anything else is checked, since checking a long list is slow too.

/** In the whole match. The longest that the rules allow has 100 overs and 1,000 legal balls. */
const MOST = {
  cards: 22,
  overs: 200,
  marks: 3000,
  marksInAnOver: 500,
  lines: 800,
  extrasText: 400,
};

// Past any 30 letters that people write. A name is drawn on many lines, and a long text that keeps
// changing direction takes seconds to lay out.
const TOO_LONG = /^(.{120}).+$/su;

export const cutShort = (text) => text.replace(TOO_LONG, "$1…");

const itemsOf = (value) => (typeof value === "object" && value ? Object.values(value) : []);
const sizeOf = (lists) => lists.reduce((sum, list) => sum + itemsOf(list).length, 0);

// Each partnership is named from these lines, so a repeated batter would multiply the text.
const listsEachOnce = (lines) =>
  new Set(itemsOf(lines).map((line) => line?.id)).size === itemsOf(lines).length;

/** Whether the data, whatever its shape, is no longer than a match of cricket could make it. */
export function isDrawable(data) {
  const cards = [data?.innings, data?.superOvers].flatMap(itemsOf);
  if (cards.length > MOST.cards) return false;
  const all = (name) => cards.map((card) => card?.[name]);
  const overs = all("feed").flatMap(itemsOf);
  const lines = [
    data?.players,
    data?.rules,
    ...itemsOf(data?.sides),
    ...["batting", "bowling", "fall", "partnerships"].flatMap(all),
    ...all("partnerships")
      .flatMap(itemsOf)
      .map((partnership) => partnership?.batters),
  ];
  return (
    Math.max(overs.length, sizeOf(all("feedDetail"))) <= MOST.overs &&
    sizeOf(overs) <= MOST.marks &&
    overs.every((marks) => itemsOf(marks).length <= MOST.marksInAnOver) &&
    all("extras").every((extras = {}) => JSON.stringify(extras).length <= MOST.extrasText) &&
    [...all("batting"), ...all("bowling")].every(listsEachOnce) &&
    sizeOf(lines) <= MOST.lines
  );
}
