// Runs the browser tests, as many at once as the machine has room for.
import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { BROWSER_WORKERS } from "../testing/machine.js";

const files = readdirSync(import.meta.dirname, { recursive: true })
  .filter((file) => file.endsWith(".e2e.js"))
  .map((file) => join(import.meta.dirname, file));
const options = ["--test", "--test-reporter=spec", `--test-concurrency=${BROWSER_WORKERS}`];

const { status } = spawnSync(process.execPath, [...options, ...process.argv.slice(2), ...files], {
  stdio: "inherit",
});
process.exitCode = status ?? 1;
