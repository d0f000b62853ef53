import { openDatabase } from "./database.js";
import { seriesTables } from "./seriesTables.js";

const DAY_MS = 24 * 60 * 60 * 1000;
const RETENTION_MS = 30 * DAY_MS;
// Long enough for an off-season. A series' revision is the time of the last write to any part of it.
const SERIES_RETENTION_MS = 400 * DAY_MS;
const IN_A_SERIES = "(code IN (SELECT code FROM series) OR code IN (SELECT code FROM members))";
const SCRUB_RETRY_MS = 1000;

export const MEGABYTE = 1024 * 1024;
/** More than the snapshot and log of a whole 50-over match. Every match counts as at least this. */
export const ORDINARY_BYTES = 48 * 1024;
const DELETED_BYTES = 1024;

const TEXT_BYTES = "octet_length(json) + ifnull(octet_length(log), 0)";
const ROOM = `iif(deleted, ${DELETED_BYTES}, max(${TEXT_BYTES}, ${ORDINARY_BYTES}))
  + ifnull(octet_length(handOvers), 0) + ifnull(octet_length(keptLogs), 0)`;

/** Every column, with what it holds when a record leaves it out. */
const BLANK = {
  code: "",
  tokenHash: "",
  publisherId: "",
  seq: 0,
  deleted: 0,
  writtenAt: 0,
  changedAt: 0,
  json: "",
  offerKeyHash: null,
  log: null,
  state: null,
  handOvers: null,
  keptLogs: null,
};
const COLUMNS = Object.keys(BLANK);

/** The live records, in SQLite. A `set` that has returned is on disk. */
export function openRecordStore(dataDir, now = Date.now) {
  const { db, close } = openDatabase(dataDir);
  const select = db.prepare(
    `SELECT * FROM records WHERE code = ? AND (writtenAt > ? OR ${IN_A_SERIES})`
  );
  const upsert = db.prepare(
    `REPLACE INTO records (${COLUMNS}) VALUES (${COLUMNS.map((column) => `@${column}`)})`
  );
  const addDeletion = db.prepare("INSERT INTO deletions VALUES (?, ?, ?)");
  const findDeletion = db.prepare("SELECT 1 FROM deletions WHERE code = ? AND tokenHash = ?");
  const findAnyDeletion = db.prepare("SELECT 1 FROM deletions WHERE code = ?");
  const roomOf = db.prepare(`SELECT total(${ROOM}) FROM records WHERE code = ?`).pluck();
  const roomOfAll = db
    .prepare(
      `SELECT total(${ROOM}) + (SELECT count(*) FROM deletions) * ${DELETED_BYTES} FROM records`
    )
    .pluck();
  let bytes = 0;
  let scrubRetry;
  let isScrubDue = false;

  /** Moves the write-ahead log into the database. Returns false if a reader is in the way. */
  const emptyLog = () => !db.pragma("wal_checkpoint(TRUNCATE)", { simple: true });

  /** secure_delete blanks the database, but the log keeps every recent version of a record. */
  function scrub() {
    clearTimeout(scrubRetry);
    try {
      if (emptyLog()) return;
    } catch {
      // A full disk, which the health check reports.
    }
    scrubRetry = setTimeout(scrub, SCRUB_RETRY_MS).unref();
  }

  function scrubIfDue() {
    if (!isScrubDue || db.inTransaction) return;
    isScrubDue = false;
    scrub();
  }

  const inTransaction = db.transaction((work) => work());

  function forgetOldSeries() {
    const old = "SELECT code FROM series WHERE rev <= @before";
    const before = now() - SERIES_RETENTION_MS;
    db.prepare(`DELETE FROM members WHERE series IN (${old})`).run({ before });
    db.prepare(`DELETE FROM series WHERE code IN (${old})`).run({ before });
  }

  return {
    ...seriesTables(db),
    file: db.name,

    atomically(work) {
      const result = inTransaction(work);
      scrubIfDue();
      return result;
    },

    /** The room taken, as counted at the last sweep and kept up since. */
    bytes: () => bytes,

    get: (code) => select.get(code, now() - RETENTION_MS),

    set(code, record) {
      const before = roomOf.get(code);
      upsert.run({ ...BLANK, ...record, code, deleted: Number(record.deleted), writtenAt: now() });
      bytes += roomOf.get(code) - before;
      isScrubDue ||= Boolean(record.deleted);
      scrubIfDue();
    },

    deletions: {
      add(code, tokenHash) {
        addDeletion.run(code, tokenHash, now());
        bytes += DELETED_BYTES;
      },
      has: (code, tokenHash) =>
        Boolean(tokenHash ? findDeletion.get(code, tokenHash) : findAnyDeletion.get(code)),
    },

    /** Erases what has expired, and returns how many records that was. */
    sweep() {
      inTransaction(forgetOldSeries);
      const [expired] = [`records WHERE NOT ${IN_A_SERIES} AND`, "deletions WHERE"].map((rows) =>
        db.prepare(`DELETE FROM ${rows} writtenAt <= ?`).run(now() - RETENTION_MS)
      );
      bytes = roomOfAll.get();
      scrub();
      return expired.changes;
    },

    /** Throws unless one more match could be written now. */
    tryWriting() {
      // An empty log has to grow, so room that it took earlier cannot hide a full disk.
      emptyLog();
      upsert.run({ ...BLANK, json: " ".repeat(ORDINARY_BYTES) });
      db.exec("DELETE FROM records WHERE code = ''");
    },

    close() {
      clearTimeout(scrubRetry);
      close();
    },
  };
}
