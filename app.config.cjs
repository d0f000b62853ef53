// Adds to app.json what changes with each release and each owner.
// See docs/developers/phone-builds.md.
const { version } = require("./package.json");

/** server/appLinks.js names the same ones. */
const LINK_STARTS = ["/watch/", "/score/"];

/** Android takes an update only if this number has grown: 3.1.4 is 3001004. */
const versionCode = version
  .split(".", 3)
  .reduce((code, part) => code * 1000 + Number.parseInt(part, 10), 0);

const linksTo = (host) => ({
  action: "VIEW",
  autoVerify: true,
  category: ["BROWSABLE", "DEFAULT"],
  data: LINK_STARTS.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
});

module.exports = ({ config }) => {
  const id = process.env.APP_ID?.trim() || config.android.package;
  const server = process.env.EXPO_PUBLIC_SERVER_URL?.trim();
  const url = URL.canParse(server) ? new URL(server) : null;
  // Phones ask a host whether the app may open its links only over https, on the usual port.
  const hosts = url?.protocol === "https:" && !url.port ? [url.hostname] : [];
  return {
    ...config,
    version,
    ios: {
      ...config.ios,
      bundleIdentifier: id,
      buildNumber: String(versionCode),
      appleTeamId: process.env.APPLE_TEAM_ID?.trim().toUpperCase() || undefined,
      // Even an empty list would need a paid Apple account.
      associatedDomains: hosts.length > 0 ? hosts.map((host) => `applinks:${host}`) : undefined,
    },
    android: { ...config.android, package: id, versionCode, intentFilters: hosts.map(linksTo) },
    plugins: [
      ...config.plugins,
      "./tools/androidSigning.cjs",
      ["./tools/serverCheck.cjs", { server }],
    ],
  };
};
