// What travels beside a body, so that the bodies stay as release 1.0.0 knows them.
const whole = (text) => (/^\d{1,16}$/.test(text) ? Number(text) : undefined);

const seconds = (round) => ({
  write: (ms) => Math.max(round(ms / 1000), 0),
  read: (text) => (/^\d{1,9}$/.test(text) ? text * 1000 : undefined),
});

const HEADERS = {
  seq: { name: "snapshot-seq", read: whole },
  stored: { name: "snapshot-stored", read: (text) => (text ? text === "true" : undefined) },
  ageMs: { name: "snapshot-age", ...seconds(Math.floor) },
  retryAfterMs: { name: "retry-after", ...seconds(Math.ceil) },
};

export const HEADER_NAMES = Object.values(HEADERS).map(({ name }) => name);

export const toHeaders = (fields) =>
  Object.fromEntries(
    Object.entries(HEADERS)
      .filter(([field]) => fields[field] !== undefined)
      .map(([field, { name, write = String }]) => [name, String(write(fields[field]))])
  );

/** The fields whose headers are present and readable. `get(name)` gives a header's text. */
export const fromHeaders = (get) =>
  Object.fromEntries(
    Object.entries(HEADERS)
      .map(([field, { name, read }]) => [field, read(get(name) ?? "")])
      .filter(([, value]) => value !== undefined)
  );
