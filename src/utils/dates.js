const PARTS = { day: "numeric", month: "short", hour: "numeric", minute: "2-digit" };
const THIS_YEAR = new Intl.DateTimeFormat(undefined, PARTS);
const OTHER_YEARS = new Intl.DateTimeFormat(undefined, { ...PARTS, year: "numeric" });

const DAY = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short", year: "numeric" });

export const dayOf = (time) => DAY.format(time);

export function dayAndTime(time) {
  const isThisYear = new Date(time).getFullYear() === new Date().getFullYear();
  return (isThisYear ? THIS_YEAR : OTHER_YEARS).format(time);
}
