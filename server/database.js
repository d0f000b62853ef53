import { existsSync, mkdirSync } from "node:fs";
import { dirname, join, resolve } from "node:path";
import Database from "better-sqlite3";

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
   ALTER TABLE records ADD COLUMN offerKeyHash TEXT;
   ALTER TABLE records ADD COLUMN offeredMatch TEXT;
   ALTER TABLE records ADD COLUMN handOvers TEXT;
   UPDATE records SET changedAt = writtenAt;
   CREATE TABLE deletions (
     code TEXT NOT NULL,
     tokenHash TEXT NOT NULL,
     writtenAt INTEGER NOT NULL,
     PRIMARY KEY (code, tokenHash)
   ) STRICT, WITHOUT ROWID;`,
  `ALTER TABLE records RENAME COLUMN offeredMatch TO log;
   ALTER TABLE records ADD COLUMN state TEXT;
   ALTER TABLE records ADD COLUMN keptLogs TEXT;
   CREATE TABLE series (
     code TEXT PRIMARY KEY,
     keyHash TEXT NOT NULL,
     link INTEGER NOT NULL,
     rev INTEGER NOT NULL,
     settled INTEGER NOT NULL,
     takenOut TEXT NOT NULL
   ) STRICT;
   CREATE TABLE members (
     code TEXT PRIMARY KEY,
     series TEXT NOT NULL,
     id TEXT NOT NULL,
     link INTEGER,
     rev INTEGER NOT NULL,
     changedAt INTEGER NOT NULL,
     ended INTEGER NOT NULL,
     hasBall INTEGER NOT NULL,
     isSpare INTEGER NOT NULL,
     isDropped INTEGER NOT NULL,
     wasTaken INTEGER NOT NULL,
     history TEXT NOT NULL,
     digest TEXT NOT NULL,
     figures TEXT
   ) STRICT;
   CREATE UNIQUE INDEX members_by_series ON members (series, id);`,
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

/**
 * The system frees this lock however the process ends. It is on a file of its own, so that a backup
 * can still read the matches.
 */
function lockFolder(dataDir) {
  const lock = new Database(join(dataDir, "server.lock"), { timeout: 0 });
  try {
    return lock.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
  } catch (error) {
    lock.close();
    throw error.code === "SQLITE_BUSY" ? new Error("another server is using it") : error;
  }
}

/** Opens the folder's database for this server alone, at the latest schema. */
export function openDatabase(dataDir) {
  makeFolder(resolve(dataDir));
  const lock = lockFolder(dataDir);
  let db;
  const close = () => [db, lock].forEach((file) => file?.close());
  try {
    db = new Database(join(dataDir, "matches.sqlite"));
    db.pragma("journal_mode = WAL");
    db.pragma("synchronous = FULL");
    db.pragma("secure_delete = ON");
    db.transaction(migrate)(db);
    // Waiting for a reader, such as a backup, would hold up every request.
    db.pragma("busy_timeout = 0");
    return { db, close };
  } catch (error) {
    close();
    throw error;
  }
}
