// An Expo config plugin. The template signs a release with the debug key, which everyone has.
const { withAppBuildGradle } = require("expo/config-plugins");

// With no key the config stays empty, so a release build fails while a debug build still works.
const OWNERS_KEY = `
        release {
            if (project.hasProperty('CRICKET_KEYSTORE')) {
                storeFile file(CRICKET_KEYSTORE)
                storePassword CRICKET_KEY_PASSWORD
                keyAlias CRICKET_KEY_ALIAS
                keyPassword CRICKET_KEY_PASSWORD
            }
        }`;

const RELEASE_SIGNING = /(\brelease \{)[^{}]*?(\n *signingConfig signingConfigs\.)debug/;

function signedByOwner(gradle) {
  if (gradle.includes(OWNERS_KEY)) return gradle;
  if (!RELEASE_SIGNING.test(gradle) || !gradle.includes("signingConfigs {"))
    throw new Error("Expo's build.gradle has changed. Update tools/androidSigning.cjs to match.");
  return gradle
    .replace(RELEASE_SIGNING, "$1$2release")
    .replace("signingConfigs {", `$&${OWNERS_KEY}`);
}

module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => ({
    ...gradle,
    modResults: { ...gradle.modResults, contents: signedByOwner(gradle.modResults.contents) },
  }));
