// The registry of matches, and around it the rules of a shared series. A series is a record like a
// match's, which its organiser writes. Each of its matches keeps its own record and writer, and
// lends the series one row. See docs/developers/server-api.md.
import { hasPassed, latestState } from "../record/history.js";
import { behind, createRegistry } from "./registry.js";
import { failure, isStrongSecret, weakSecret } from "./replies.js";
import { MOST_MATCHES, readSeriesParts } from "./seriesParts.js";
import { createSeriesViews } from "./seriesViews.js";

const MOST_TAKE_OVERS = 8;
// Or one write could leave no higher seq for the organiser to put the match back with.
const LONGEST_LEAP = 1_000_000;

const REFUSALS = {
  stopped: "This series is no longer shared.",
  oldLink: "The scorers' link has been replaced.",
  takenOut: "The organiser took this match out of the series.",
  duplicate: "Another phone scores this match in the series.",
  full: `A shared series holds up to ${MOST_MATCHES} matches.`,
};
const ENDED = failure(403, "This match has ended. Only the organiser can take it over.");
const TAKEN_TOO_OFTEN = failure(409, "This match has changed hands too often. Ask the organiser.");
const NOT_ORGANISER = failure(404, "This link is wrong, or was replaced.");

const keptLogsOf = (record) => JSON.parse(record.keptLogs ?? "[]");
const keeping = (record, link) =>
  JSON.stringify([...keptLogsOf(record), ...(record.log ? [{ link, log: record.log }] : [])]);

/** Viewers see a match's latest state, so only an earlier one shows that a phone has a copy of it. */
const isKin = (history, held) =>
  held.slice(0, -1).some(([line]) => history.some(([other]) => other === line));

/**
 * Takes what `createRegistry` does, and:
 * - series: `get`, `set` and `delete` by code, of `{ keyHash, link, rev, settled, takenOut }`
 * - members: the same by a match's code, with `of(series)` and `figuresOf(series, since)` for lists
 * - atomically(work): stores all that it writes, or nothing
 * - texts: if given, a cache with `get` and `set`, for each series' `{ rev, text }`
 */
export function createSeriesRegistry({ series, members, atomically, onChange, texts, ...parts }) {
  const { records, hash, now } = parts;
  const views = createSeriesViews({ records, series, members, now, texts });
  const changes = new Map();
  const registry = createRegistry({
    ...parts,
    onChange: (code, reply) => changes.set(code, reply),
  });

  /** Viewers hear of a change only once it is stored. */
  const together =
    (call) =>
    (...args) => {
      changes.clear();
      const reply = atomically(() => call(...args));
      changes.forEach((change, code) => onChange(code, change));
      return reply;
    };

  function roleIn(code, key) {
    const entry = typeof key === "string" && series.get(code);
    if (!entry) return null;
    if (records.get(code).tokenHash === hash(key)) return "organiser";
    return entry.keyHash === hash(key) ? "scorer" : null;
  }
  const linkUsed = (code, role) => (role === "scorer" ? series.get(code).link : null);

  /** Revisions follow the clock where they can, so that they still rise after the data is lost. */
  function revise(code, fields, { settles = true } = {}) {
    const entry = { ...series.get(code), ...fields };
    const rev = Math.max((entry.rev ?? 0) + 1, now());
    series.set(code, { ...entry, rev, settled: settles ? rev : entry.settled });
    changes.set(code, views.read(code));
    return rev;
  }

  function eraseMember({ code }) {
    members.delete(code);
    registry.erase(code);
  }

  function storePlan(code, { key, link, takenOut }) {
    const isNewLink = !(series.get(code)?.link >= link);
    members.of(code).forEach((member) => takenOut.includes(member.id) && eraseMember(member));
    revise(code, { takenOut, ...(isNewLink && { link, keyHash: hash(key) }) });
  }

  function storeRow(code, { history, member: sent }, enrolment) {
    const was = members.get(code);
    const member = {
      ...was,
      ...enrolment,
      history,
      digest: JSON.stringify(sent.digest),
      figures: sent.figures ? JSON.stringify(sent.figures) : null,
      changedAt: records.get(code).changedAt,
      ended: sent.ended,
      hasBall: sent.hasBall || Boolean((was ?? enrolment.replaces)?.hasBall),
      isSpare: sent.isSpare,
      isDropped: false,
    };
    const isBall = was && !was.isDropped && !was.ended && !sent.ended;
    const after = series.get(member.series).rev;
    members.set(code, { ...member, rev: revise(member.series, {}, { settles: !isBall }) });
    if (!enrolment?.replaces) changes.set(member.series, views.rowChanged(code, was, after));
  }

  /** `{ enrolment }` for a match that may join, a `refusal` of its write, or why it stays out. */
  function admit(id, { history, member: { series: code, key, isSpare } }) {
    const plan = records.get(code);
    if (!plan) return { membership: "unknown" };
    if (plan.deleted) return { membership: "stopped" };
    const role = roleIn(code, key);
    if (!role) return { membership: "oldLink" };
    if (series.get(code).takenOut.includes(id)) return { membership: "takenOut" };
    const enrolment = { series: code, id, link: linkUsed(code, role) };
    const all = members.of(code);
    const held = all.find((member) => member.id === id);
    if (!held) return all.length < MOST_MATCHES ? { enrolment } : { membership: "full" };

    // A spare stands in for a match only until its scorer brings it.
    const givesWay = held.isSpare && (held.isDropped || !isSpare) && isKin(history, held.history);
    if (!givesWay) return { membership: "duplicate", memberCode: held.code };
    const record = records.get(held.code);
    if (!hasPassed(history, latestState(held.history))) return { refusal: behind(record, now()) };
    return { enrolment: { ...enrolment, replaces: held, wasTaken: role === "scorer" } };
  }

  function takePlaceOf(code, { replaces: held, link }) {
    const keptLogs = keeping(records.get(held.code), link);
    records.set(code, { ...records.get(code), keptLogs });
    eraseMember(held);
  }

  function writeMember(code, snapshot, scorer, call) {
    const before = records.get(code);
    if (before?.deleted) return call();
    const isMember = Boolean(members.get(code));
    const { enrolment, refusal, ...standing } = isMember ? {} : admit(snapshot.matchId, scorer);
    if (refusal) return refusal;
    // While its series is lost, a match goes on for its own viewers.
    if (!before && REFUSALS[standing.membership])
      return failure(422, REFUSALS[standing.membership], standing);
    const reply = call();
    if (reply.status >= 300) return reply;
    const isNews = reply.stored && (enrolment || (isMember && snapshot.seq > before.seq));
    if (isNews && enrolment?.replaces) takePlaceOf(code, enrolment);
    if (isNews) storeRow(code, scorer, enrolment);
    const told = members.get(code) ? { membership: "joined" } : standing;
    return { ...reply, body: { ...reply.body, ...told } };
  }

  /** `snapshot` is the body, or its part, that may bring a series' or a member's fields. */
  function write(snapshot, token, call) {
    const { refusal, scorer } = readSeriesParts(snapshot);
    if (refusal) return refusal;
    const code = scorer && snapshot.code;
    // The registry refuses a stranger before anything here could tell what the code is.
    if (!code || (records.get(code) && !registry.isPublisher(code, token))) return call();
    const isMember = Boolean(members.get(code));
    if (isMember && snapshot.seq > records.get(code).seq + LONGEST_LEAP)
      return failure(400, "seq: too far ahead of the stored one");
    const isSeries = !isMember && (series.get(code) || scorer.series);
    if (!isSeries) return scorer.member ? writeMember(code, snapshot, scorer, call) : call();
    if (!scorer.series) return failure(400, "scorer.series: a series' write must have it");
    const reply = call();
    if (reply.stored) storePlan(code, scorer.series);
    return reply;
  }

  /** A PUT of another code's snapshot, or to an unknown code, is the registry's to refuse. */
  const ofRecord = (code, snapshot) => snapshot?.code === code && records.get(code) && snapshot;

  function removeSeries(code, token) {
    members.of(code).forEach(eraseMember);
    series.delete(code);
    return registry.remove(code, token);
  }

  /** Its scorer deletes only their own copy. One that is in play leaves its fixture free. */
  function removeMember(member) {
    if (member.hasBall) {
      records.set(member.code, { ...records.get(member.code), tokenHash: "", offerKeyHash: null });
      members.set(member.code, { ...member, isSpare: true, isDropped: !member.ended });
    } else eraseMember(member);
    revise(member.series);
    return { status: 204 };
  }

  /** The role that a series' key has over this match, if it has any. */
  function roleOver(code, key) {
    const member = members.get(code);
    return member ? roleIn(member.series, key) : null;
  }

  function offered(code, role) {
    const record = records.get(code);
    const forOrganiser = role === "organiser" && {
      state: latestState(members.get(code).history),
      kept: keptLogsOf(record),
    };
    const ageMs = Math.max(now() - record.changedAt, 0);
    return { status: 200, body: { match: record.log, ...forOrganiser }, ageMs };
  }

  function takeOverMember(code, publishToken, role) {
    const [member, record] = [members.get(code), records.get(code)];
    // The reply may have been lost.
    if (record.tokenHash === hash(publishToken)) return offered(code, role);
    const link = linkUsed(member.series, role);
    const earlier = keptLogsOf(record).filter((kept) => kept.link === link);
    if (role === "scorer" && member.ended) return ENDED;
    if (role === "scorer" && earlier.length >= MOST_TAKE_OVERS) return TAKEN_TOO_OFTEN;
    const keptLogs = role === "scorer" ? keeping(record, link) : record.keptLogs;
    registry.transfer(code, { ...record, keptLogs, offerKeyHash: null }, publishToken);
    members.set(code, { ...member, link, isSpare: false, wasTaken: role === "scorer" });
    return offered(code, role);
  }

  function takeOver(code, body, key) {
    const role = roleOver(code, key) ?? roleIn(code, key);
    if (!role) return registry.takeOver(code, body, key);
    if (!isStrongSecret(body?.publishToken)) return weakSecret("publishToken");
    if (members.get(code)) return takeOverMember(code, body.publishToken, role);
    if (role !== "organiser") return NOT_ORGANISER;
    records.set(code, { ...records.get(code), tokenHash: hash(body.publishToken) });
    return { status: 200, body: {} };
  }

  return {
    isPublisher: registry.isPublisher,
    isMember: (code) => Boolean(members.get(code)),
    roleIn,

    read: (code) => (series.get(code) ? views.read(code) : registry.read(code)),
    figures: (code, since) => (series.get(code) ? views.figures(code, since) : NOT_ORGANISER),
    members: (code, token) =>
      roleIn(code, token) === "organiser" ? views.members(code) : NOT_ORGANISER,

    check(code, key) {
      const role = roleIn(code, key);
      const reply = registry.check(code, key);
      if (!role) return reply;
      const { settled, link } = series.get(code);
      return { status: 200, body: { ...(role === "organiser" && reply.body), settled, link } };
    },

    readOffer(code, key) {
      const inSeries = roleIn(code, key);
      const match = inSeries === "organiser" ? records.get(code).log : undefined;
      if (inSeries)
        return { status: 200, body: { role: inSeries, link: series.get(code).link, match } };
      const role = roleOver(code, key);
      if (!role) return registry.readOffer(code, key);
      return role === "scorer" && members.get(code).ended ? ENDED : offered(code, role);
    },

    create: together((body, token, options) =>
      write(body, token, () => registry.create(body, token, options))
    ),
    update: together((code, body, token, options) =>
      write(ofRecord(code, body), token, () => registry.update(code, body, token, options))
    ),
    offer: together((code, body, token, options) =>
      write(ofRecord(code, body?.snapshot), token, () => registry.offer(code, body, token, options))
    ),
    takeOver: together(takeOver),

    remove: together((code, token) => {
      if (!registry.isPublisher(code, token)) return registry.remove(code, token);
      if (series.get(code)) return removeSeries(code, token);
      return members.get(code) ? removeMember(members.get(code)) : registry.remove(code, token);
    }),
  };
}
