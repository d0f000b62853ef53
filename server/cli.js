#!/usr/bin/env node
import { existsSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import closeWithGrace from "close-with-grace";
import { buildServer } from "./buildServer.js";
import { openRecordStore } from "./recordStore.js";
import { readSettings, settingsHelp } from "./settings.js";

const HELP = `Usage: live-cricket-scoring [--help]

Serves the scoring app and live sharing. Settings come from the environment:

${settingsHelp}`;

const webRoot = join(import.meta.dirname, "../dist");

function openRecords(dataDir) {
  try {
    return openRecordStore(dataDir);
  } catch (error) {
    throw new Error(`Cannot use DATA_DIR ${dataDir}: ${error.message}`);
  }
}

async function serve() {
  const { port, host, dataDir, ...settings } = readSettings(process.env);
  if (!existsSync(join(webRoot, "index.html"))) {
    throw new Error("The web app is not built. Run: npm run build");
  }
  const app = buildServer({ ...settings, webRoot, records: openRecords(dataDir) });
  await app.listen({ port, host }).catch((error) => {
    throw new Error(
      error.code === "EADDRINUSE"
        ? `Port ${port} is in use. Set PORT to another.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`
    );
  });
  closeWithGrace(async ({ err }) => {
    if (err) app.log.error(err);
    await app.close();
  });

  const shownHost = ["0.0.0.0", "::"].includes(host) ? "localhost" : host.replace(/.*:.*/, "[$&]");
  console.log(`Live Cricket Scoring is at http://${shownHost}:${app.server.address().port}`);
}

try {
  const { values } = parseArgs({ options: { help: { type: "boolean", short: "h" } } });
  if (values.help) console.log(HELP);
  else await serve();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
