// Reads the native projects that `expo prebuild` writes. Nothing here builds them.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { cpSync, readFileSync, symlinkSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { before, test } from "node:test";
import { promisify } from "node:util";
import { APP_LINK_STARTS } from "../server/appLinks.js";
import { readSettings } from "../server/settings.js";
import { scratchFolder } from "../testing/serverProcess.js";

const ROOT = join(import.meta.dirname, "..");
const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const GRADLE = "android/app/build.gradle";
const XCODE = "ios/LiveCricketScoring.xcodeproj/project.pbxproj";
const ENTITLEMENTS = "ios/LiveCricketScoring/LiveCricketScoring.entitlements";

/** A copy of the project at version 3.1.4, whose .env holds `settings`. */
function projectWith(settings) {
  const folder = scratchFolder();
  for (const name of ["app.json", "app.config.cjs", "assets", "tools"])
    cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  symlinkSync(join(ROOT, "node_modules"), join(folder, "node_modules"), "junction");
  const about = JSON.parse(readFileSync(join(ROOT, "package.json")));
  writeFileSync(join(folder, "package.json"), JSON.stringify({ ...about, version: "3.1.4" }));
  writeFileSync(join(folder, ".env"), settings.join("\n"));

  const expo = join(ROOT, "node_modules/expo");
  const command = [join(expo, "bin/cli"), "prebuild", "--no-install"];
  const template = ["--template", join(expo, "template.tgz")];
  const env = { PATH: process.env.PATH, HOME: folder, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return {
    prebuild: (...args) =>
      promisify(execFile)(process.execPath, [...command, ...template, ...args], {
        cwd: folder,
        env,
      }),
    read: (file) => readFileSync(join(folder, file), "utf8"),
  };
}

const { prebuild, read } = projectWith([
  "EXPO_PUBLIC_SERVER_URL=https://Cricket.Example.com/",
  "APP_ID=com.example.cricket",
  "APPLE_TEAM_ID=ABCDE12345",
]);
before(() => prebuild());

test("both apps take their version from package.json, and their id from the owner", () => {
  assert.match(read(GRADLE), /applicationId 'com.example.cricket'/);
  assert.match(read(GRADLE), /versionCode 3001004\s+versionName "3.1.4"/);
  const plist = read("ios/LiveCricketScoring/Info.plist");
  assert.match(plist, /CFBundleShortVersionString<\/key>\s*<string>3.1.4</);
  assert.match(plist, /CFBundleVersion<\/key>\s*<string>3001004</);
  assert.match(read(XCODE), /PRODUCT_BUNDLE_IDENTIFIER = "?com.example.cricket"?;/);
  assert.match(read(XCODE), /DEVELOPMENT_TEAM = "?ABCDE12345"?;/);
});

test("an Android release is signed with the owner's key, also after a second prebuild", async () => {
  const first = read(GRADLE);
  const signers = first.matchAll(/(\w+) \{\s*signingConfig signingConfigs\.(\w+)/g);
  assert.deepEqual(
    [...signers].map(([, build, key]) => `${build} by ${key}`),
    ["debug by debug", "release by release"]
  );
  assert.match(first, /signingConfigs \{\s*release \{[^}]*storeFile file\(CRICKET_KEYSTORE\)/);
  await prebuild("--platform", "android", "--no-clean");
  assert.equal(read(GRADLE), first);
});

test("both apps claim the links that the server gives them", () => {
  const [filter] = /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s.exec(
    read(MANIFEST)
  );
  assert.match(filter, /action\.VIEW.*category\.BROWSABLE.*category\.DEFAULT/s);
  assert.deepEqual(
    filter.match(/<data .*?\/>/g),
    APP_LINK_STARTS.map(
      (start) =>
        `<data android:scheme="https" android:host="cricket.example.com" android:pathPrefix="${start}"/>`
    )
  );
  assert.match(read(MANIFEST), /android:launchMode="singleTask"/);
  assert.match(
    read(ENTITLEMENTS),
    /associated-domains<\/key>\s*<array>\s*<string>applinks:cricket.example.com</
  );
});

test("the native libraries are linked, though they are devDependencies", async () => {
  const linked = async (command, platform) => {
    const tool = join(ROOT, "node_modules/expo/bin/autolinking");
    const args = [tool, command, "--platform", platform, "--json"];
    return (await promisify(execFile)(process.execPath, args, { cwd: ROOT })).stdout;
  };
  for (const platform of ["android", "ios"]) {
    assert.match(await linked("resolve", platform), /"expo-document-picker"/);
    assert.match(await linked("react-native-config", platform), /"@react-native-async-storage/);
  }
});

test("with no server, prebuild says so, and the apps claim no link", async () => {
  const alone = projectWith([]);
  const { stdout, stderr } = await alone.prebuild();
  assert.match(stdout + stderr, /neither share nor follow/);
  assert.doesNotMatch(alone.read(MANIFEST), /autoVerify/);
  assert.doesNotMatch(alone.read(ENTITLEMENTS), /associated-domains/);
  assert.ok(alone.read(GRADLE).includes(`applicationId '${readSettings({}).site.appId}'`));
});

for (const platform of ["android", "ios"]) {
  test(`${platform}: a server on plain http, which a release cannot reach, is refused`, async () => {
    const project = projectWith(["EXPO_PUBLIC_SERVER_URL=http://cricket.example.com"]);
    await assert.rejects(project.prebuild("--platform", platform), /must be an https address/);
  });
}
