import { existsSync, mkdirSync } from "node:fs";
import { dirname, join, resolve } from "node:path";
import Database from "better-sqlite3";

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** The schema's version is the number of these that have run. Only append. */
const MIGRATIONS = [
  `CREATE TABLE records (
     code TEXT PRIMARY KEY,
     tokenHash TEXT NOT NULL,
     publisherId TEXT NOT NULL,
     seq INTEGER NOT NULL,
     deleted INTEGER NOT NULL,
     writtenAt INTEGER NOT NULL,
     json TEXT NOT NULL
   ) STRICT;
   CREATE INDEX records_by_age ON records (writtenAt);`,
  `ALTER TABLE records ADD COLUMN changedAt INTEGER NOT NULL DEFAULT 0;
   UPDATE records SET changedAt = writtenAt;
   CREATE TABLE deletions (
     code TEXT NOT NULL,
     tokenHash TEXT NOT NULL,
     writtenAt INTEGER NOT NULL,
     PRIMARY KEY (code, tokenHash)
   ) STRICT, WITHOUT ROWID;`,
];

function migrate(db) {
  const version = db.pragma("user_version", { simple: true });
  if (version > MIGRATIONS.length) throw new Error("its database is from a newer release");
  MIGRATIONS.slice(version).forEach((migration) => db.exec(migration));
  db.pragma(`user_version = ${MIGRATIONS.length}`);
}

// Node 20's recursive mkdir never returns where a parent exists but takes no folders, as in /proc.
function makeFolder(path) {
  if (existsSync(path)) return;
  if (dirname(path) !== path) makeFolder(dirname(path));
  mkdirSync(path);
}

/** The live records, in SQLite. A `set` that has returned is on disk. */
export function openRecordStore(dataDir, now = Date.now) {
  makeFolder(resolve(dataDir));
  const db = new Database(join(dataDir, "matches.sqlite"));
  db.pragma("journal_mode = WAL");
  db.pragma("synchronous = FULL");
  db.pragma("secure_delete = ON");
  db.transaction(migrate)(db);

  const select = db.prepare("SELECT * FROM records WHERE code = ? AND writtenAt > ?");
  const expire = db.prepare("DELETE FROM records WHERE writtenAt <= ?");
  const upsert = db.prepare(
    `REPLACE INTO records (code, tokenHash, publisherId, seq, deleted, writtenAt, changedAt, json)
     VALUES (@code, @tokenHash, @publisherId, @seq, @deleted, @writtenAt, @changedAt, @json)`
  );
  const addDeletion = db.prepare("REPLACE INTO deletions VALUES (?, ?, ?)");
  const findDeletion = db.prepare(
    "SELECT 1 FROM deletions WHERE code = ? AND tokenHash = coalesce(?, tokenHash)"
  );
  return {
    deletions: {
      add: (code, tokenHash) => addDeletion.run(code, tokenHash, now()),
      has: (code, tokenHash = null) => Boolean(findDeletion.get(code, tokenHash)),
    },
    get: (code) => select.get(code, now() - RETENTION_MS),
    set: (code, record) =>
      upsert.run({ ...record, code, deleted: Number(record.deleted), writtenAt: now() }),
    sweep: () => expire.run(now() - RETENTION_MS).changes,
    close: () => db.close(),
  };
}
