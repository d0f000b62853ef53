// The two files by which Android and iOS learn that the installed app may open this server's links.

/** app.config.cjs claims the same ones. */
export const APP_LINK_STARTS = ["/watch/", "/score/"];

export async function appLinks(app, { appId, androidCerts, appleTeamId }) {
  if (androidCerts.length > 0) {
    app.get("/.well-known/assetlinks.json", async () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: appId,
          sha256_cert_fingerprints: androidCerts,
        },
      },
    ]);
  }
  if (appleTeamId) {
    const components = APP_LINK_STARTS.map((start) => ({ "/": `${start}*` }));
    app.get("/.well-known/apple-app-site-association", async () => ({
      applinks: { details: [{ appIDs: [`${appleTeamId}.${appId}`], components }] },
    }));
  }
}
