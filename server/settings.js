import proxyAddr from "@fastify/proxy-addr";
import * as v from "valibot";
import { checked } from "../core/schemas.js";

function isProxyList(list) {
  try {
    return Boolean(proxyAddr.compile(list));
  } catch {
    return false;
  }
}

const whole = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  const isInRange = (value) => Number.isInteger(value) && value >= min && value <= max;
  return v.pipe(v.string(), v.transform(Number), v.check(isInRange, error));
};

const list = v.pipe(
  v.string(),
  v.transform((text) => text.split(/[\s,]+/).filter(Boolean))
);

const proxies = v.pipe(
  list,
  v.check(isProxyList, "must list addresses, ranges such as 10.0.0.0/8, or loopback")
);

/** A scheme, a host and perhaps a port, with nothing that could end an attribute or add a path. */
export const ORIGIN = /^https?:\/\/([a-z\d.-]+|\[[a-f\d:.]+\])(:\d{1,5})?$/i;

const origin = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/\/+$/, "")),
  v.check(
    (text) => !text || ORIGIN.test(text),
    "must be an address with no path, such as https://cricket.example.com"
  )
);

const appId = v.pipe(
  v.string(),
  v.regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, "must be the app's id, such as com.example.cricket")
);

// keytool writes a fingerprint with colons, and apksigner without.
const fingerprints = v.pipe(
  list,
  v.transform((each) => each.map((text) => text.replaceAll(":", "").toUpperCase())),
  v.check(
    (each) => each.every((digits) => /^[\dA-F]{64}$/.test(digits)),
    "must list SHA-256 fingerprints, of 32 pairs such as 14:6D:E9"
  ),
  v.transform((each) => each.map((digits) => digits.match(/../g).join(":")))
);

const teamId = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.regex(/^([A-Z\d]{10})?$/, "must be 10 letters and digits")
);

const SETTINGS = {
  port: ["PORT", whole(0, 65535), "3000", "Port to listen on"],
  host: ["HOST", v.string(), "0.0.0.0", "Address to listen on"],
  dataDir: ["DATA_DIR", v.string(), "./data", "Folder for the database"],
  trustProxy: ["TRUST_PROXY", proxies, "", "Proxies whose X-Forwarded-For is believed"],
  createLimit: ["CREATE_LIMIT", whole(1, 1e6), "300", "New matches an hour from one address"],
  guessLimit: ["GUESS_LIMIT", whole(1, 1e6), "120", "Unknown codes in 10 minutes from one address"],
  writeLimit: ["WRITE_LIMIT", whole(5, 1e9), "6000", "Writes a minute from one address"],
  socketLimit: ["SOCKET_LIMIT", whole(1, 1e6), "1000", "Open sockets from one address"],
  uploadMb: ["UPLOAD_MB", whole(1, 1e6), "32", "Megabytes that one address may add in a day"],
  storageMb: ["STORAGE_MB", whole(1, 1e6), "2048", "Megabytes of matches in all"],
};

/** What the server says of itself to chat apps and to phones. */
const SITE = {
  publicUrl: ["PUBLIC_URL", origin, "", "Address for chat previews, in place of the request's"],
  appId: [
    "APP_ID",
    appId,
    "app.livecricketscoring",
    "Id of the app that opens this server's links",
  ],
  androidCerts: ["ANDROID_CERT", fingerprints, "", "SHA-256 of each key that signs that app"],
  appleTeamId: ["APPLE_TEAM_ID", teamId, "", "Apple team that signs that app"],
};

export const settingsHelp = Object.values({ ...SETTINGS, ...SITE })
  .map(([name, , fallback, about]) => `  ${name.padEnd(15)}${about} (${fallback || "none"})`)
  .join("\n");

function read(settings, env) {
  const values = Object.entries(settings).map(([key, [name, schema, fallback]]) => {
    const { value, issue } = checked(schema, env[name]?.trim() || fallback);
    if (issue) throw new Error(`${name} ${issue.message}, not "${env[name]}".`);
    return [key, value];
  });
  return Object.fromEntries(values);
}

/** Reads the settings from environment variables, or throws with the one that is wrong. */
export const readSettings = (env) => ({ ...read(SETTINGS, env), site: read(SITE, env) });
