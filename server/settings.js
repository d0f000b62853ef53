import proxyAddr from "@fastify/proxy-addr";
import { z } from "zod";

function isProxyList(list) {
  try {
    return Boolean(proxyAddr.compile(list));
  } catch {
    return false;
  }
}

const whole = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const proxies = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .refine(isProxyList, "must list addresses, ranges such as 10.0.0.0/8, or loopback");

const SETTINGS = {
  port: ["PORT", whole(0, 65535), "3000", "Port to listen on"],
  host: ["HOST", z.string(), "0.0.0.0", "Address to listen on"],
  dataDir: ["DATA_DIR", z.string(), "./data", "Folder for the database"],
  trustProxy: ["TRUST_PROXY", proxies, "", "Proxies whose X-Forwarded-For is believed"],
  createLimit: ["CREATE_LIMIT", whole(1, 1e6), "300", "New matches an hour from one address"],
  guessLimit: ["GUESS_LIMIT", whole(1, 1e6), "120", "Unknown codes in 10 minutes from one address"],
  writeLimit: ["WRITE_LIMIT", whole(5, 1e9), "6000", "Writes a minute from one address"],
  socketLimit: ["SOCKET_LIMIT", whole(1, 1e6), "1000", "Open sockets from one address"],
  uploadMb: ["UPLOAD_MB", whole(1, 1e6), "32", "Megabytes that one address may add in a day"],
  storageMb: ["STORAGE_MB", whole(1, 1e6), "2048", "Megabytes of matches in all"],
};

export const settingsHelp = Object.values(SETTINGS)
  .map(([name, , fallback, about]) => `  ${name.padEnd(14)}${about} (${fallback || "none"})`)
  .join("\n");

/** Reads the settings from environment variables, or throws with the one that is wrong. */
export function readSettings(env) {
  const values = Object.entries(SETTINGS).map(([key, [name, schema, fallback]]) => {
    const { data, error } = schema.safeParse(env[name]?.trim() || fallback);
    if (error) throw new Error(`${name} ${error.issues[0].message}, not "${env[name]}".`);
    return [key, data];
  });
  return Object.fromEntries(values);
}
