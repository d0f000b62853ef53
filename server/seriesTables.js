// The shared series and their matches' rows, as core/live/seriesRegistry.js asks for them.

const FLAGS = ["ended", "hasBall", "isSpare", "isDropped", "wasTaken"];
const LISTED = ["code", "series", "id", "link", "rev", "changedAt", "history", "digest", ...FLAGS];
const MEMBER = [...LISTED, "figures"];
const SERIES = ["code", "keyHash", "link", "rev", "settled", "takenOut"];

const flagsOf = (member, as) => Object.fromEntries(FLAGS.map((flag) => [flag, as(member[flag])]));

const readMember = (row) =>
  row && { ...row, ...flagsOf(row, Boolean), history: JSON.parse(row.history) };

export function seriesTables(db) {
  function table(name, columns) {
    const values = columns.map((column) => `@${column}`);
    const remove = db.prepare(`DELETE FROM ${name} WHERE code = ?`);
    return {
      select: db.prepare(`SELECT * FROM ${name} WHERE code = ?`),
      upsert: db.prepare(`REPLACE INTO ${name} (${columns}) VALUES (${values})`),
      remove: (code) => remove.run(code),
    };
  }
  const [series, members] = [table("series", SERIES), table("members", MEMBER)];
  const listed = db.prepare(`SELECT ${LISTED} FROM members WHERE series = ? ORDER BY id`);
  const figures = db.prepare(
    "SELECT code, rev, figures FROM members WHERE series = ? AND rev > ? AND figures NOT NULL"
  );

  return {
    series: {
      get(code) {
        const row = series.select.get(code);
        return row && { ...row, takenOut: JSON.parse(row.takenOut) };
      },
      set: (code, entry) =>
        series.upsert.run({ ...entry, code, takenOut: JSON.stringify(entry.takenOut) }),
      delete: series.remove,
    },
    members: {
      get: (code) => readMember(members.select.get(code)),
      set: (code, member) =>
        members.upsert.run({
          ...member,
          ...flagsOf(member, (flag) => Number(Boolean(flag))),
          code,
          history: JSON.stringify(member.history),
        }),
      delete: members.remove,
      of: (code) => listed.all(code).map(readMember),
      figuresOf: (code, since) => figures.all(code, since),
    },
  };
}
