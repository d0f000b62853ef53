// What the server says of a shared series: all of it, or one row that changed.
import { dequal } from "dequal";
import { latestState } from "../record/history.js";

const AT_A_GLANCE = 4;

const rowHead = ({ code, id, rev, changedAt, history }) => ({
  code,
  id,
  rev,
  changedAt,
  state: latestState(history),
});

/** Stored texts are put into a reply as they are, and never parsed. */
const withText = (head, field, text) => `${JSON.stringify(head).slice(0, -1)},"${field}":${text}}`;

const listText = (items) => `[${items.join()}]`;

function changedFields(was, now) {
  const old = JSON.parse(was ?? "{}");
  const fields = Object.entries(JSON.parse(now));
  return Object.fromEntries(fields.filter(([name, value]) => !dequal(value, old[name])));
}

export function createSeriesViews({ records, series, members, now, texts }) {
  /** A crowd arrives together, and each of them needs the same text. */
  function textOf(code) {
    const { rev } = series.get(code);
    const held = texts?.get(code);
    if (held?.rev === rev) return held.text;
    const text = putTogether(code);
    texts?.set(code, { rev, text });
    return text;
  }

  function putTogether(code) {
    const { rev, settled } = series.get(code);
    const { publisherId, json } = records.get(code);
    const rows = members
      .of(code)
      .filter(({ isDropped }) => !isDropped)
      .map((member) => withText(rowHead(member), "digest", member.digest));
    const head = { kind: "series", matchId: code, code, publisherId, seq: rev, settled };
    return `${withText(head, "series", json).slice(0, -1)},"rows":${listText(rows)}}`;
  }

  /** The `plan` and the few `rows` that matter most, as text: those in play, then the latest. */
  function glanceAt(code) {
    const rows = members
      .of(code)
      .filter(({ isDropped, hasBall, ended }) => !isDropped && (hasBall || ended))
      .sort((one, other) => one.ended - other.ended || other.changedAt - one.changedAt)
      .slice(0, AT_A_GLANCE)
      .map((member) => withText(rowHead(member), "digest", member.digest));
    return { code, plan: records.get(code).json, rows };
  }

  /** Its `json` is made only if someone needs it, since most viewers need only the `patch`. */
  const read = (code, patch) => ({
    status: 200,
    ageMs: Math.max(now() - series.get(code).rev, 0),
    isSeries: true,
    patch,
    glance: () => glanceAt(code),
    get json() {
      return textOf(code);
    },
  });

  return {
    read: (code) => read(code),

    /** For those who hold the series as it was at `after`, when this member `was` otherwise. */
    rowChanged(code, was, after) {
      const member = members.get(code);
      const digest = changedFields(was?.isDropped ? null : was?.digest, member.digest);
      const { rev: seq, settled } = series.get(member.series);
      const row = { ...rowHead(member), digest };
      return read(member.series, JSON.stringify({ type: "row", after, seq, settled, row }));
    },

    /** The players' lines of each ended match that has changed since that revision. */
    figures(code, since) {
      const items = members
        .figuresOf(code, since)
        .map(({ code: match, rev, figures }) => withText({ code: match, rev }, "places", figures));
      return { status: 200, isSeries: true, json: listText(items) };
    },

    /** For the organiser: the link with which each match was started or taken, and what is kept. */
    members(code) {
      const items = members.of(code).map((member) => {
        const { link, isDropped } = member;
        const head = { ...rowHead(member), link, isDropped, wasTaken: Boolean(member.wasTaken) };
        return withText(head, "digest", member.digest);
      });
      return { status: 200, isSeries: true, json: listText(items) };
    },
  };
}
