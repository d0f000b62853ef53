// An Expo config plugin. It runs at prebuild alone, since Expo Go may use a server on plain http.
const { WarningAggregator, withAndroidManifest, withInfoPlist } = require("expo/config-plugins");

const SETTING = "EXPO_PUBLIC_SERVER_URL";
const HTTPS_ORIGIN = /^https:\/\/[a-z\d.-]+(:\d+)?\/*$/i;

const check = (server) => (config) => {
  if (!server) {
    const warning = "Not set, so this app will score but neither share nor follow.";
    WarningAggregator.addWarningForPlatform(config.modRequest.platform, SETTING, warning);
  } else if (!HTTPS_ORIGIN.test(server)) {
    throw new Error(
      `${SETTING} must be an https address with no path, such as https://cricket.example.com, not "${server}".`
    );
  }
  return config;
};

module.exports = (config, { server }) =>
  withInfoPlist(withAndroidManifest(config, check(server)), check(server));
