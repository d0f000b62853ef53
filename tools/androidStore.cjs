// An Expo config plugin. AsyncStorage refuses writes past 6 MB on Android, some 760 matches.
const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// A cap, not a reservation: the database is only as large as what it holds.
const MEGABYTES = 500;

module.exports = (config) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      String(MEGABYTES)
    ),
  }));
