// What the registry and hand-over both refuse with.
export const failure = (status, error, more) => ({ status, body: { error, ...more } });

/** Whether a token or key is long enough to hold 128 bits, and fits in a header. */
export const isStrongSecret = (secret) =>
  typeof secret === "string" && /^[\w.~+/=-]{22,256}$/.test(secret);

export const weakSecret = (name) =>
  failure(400, `${name}: use 22 to 256 characters that hold 128 random bits`);

/** For a schema's `issue` with one field of a body. */
export const malformed = (field, { path, message }) =>
  failure(400, `${path ? `${field}.${path}` : field}: ${message}`);
