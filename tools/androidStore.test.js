import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { test } from "node:test";
import { MOST_BACKUP_BYTES } from "../core/record/backupText.js";

const { resolve } = createRequire(import.meta.url);

/** The gradle.properties that `expo prebuild` would write for app.json. */
function gradleProperties() {
  const args = [resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const output = execFileSync(process.execPath, args, {
    cwd: join(import.meta.dirname, ".."),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  return JSON.parse(output)._internal.modResults.android.gradleProperties;
}

test("an Android build's store has room for the largest backup, several times over", () => {
  const library = dirname(resolve("@react-native-async-storage/async-storage/package.json"));
  const gradle = readFileSync(join(library, "android/config.gradle"), "utf8");
  const [, name] = /getDatabaseSize\(\) \{.*?getPropertyOfDefault\('(\w+)'/s.exec(gradle);
  const sizes = gradleProperties().filter(({ key }) => key === name);
  assert.equal(sizes.length, 1);
  assert.match(sizes[0].value, /^\d+$/);
  assert.ok(sizes[0].value * 1e6 >= MOST_BACKUP_BYTES * 4);
});
