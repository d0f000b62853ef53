import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

export const CLI = join(import.meta.dirname, "../server/cli.js");

/** A folder that is removed when the process ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "cricket-"));
  process.setMaxListeners(0).once("exit", () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Starts the real server on loopback, in a process of its own. */
export async function startServer({ port = 0, dataDir = scratchFolder(), env, args = [CLI] } = {}) {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, HOST: "127.0.0.1", PORT: String(port), DATA_DIR: dataDir, ...env },
    stdio: ["ignore", "pipe", "inherit", ...(args.includes("--import") ? ["ipc"] : [])],
  });
  const exited = once(child, "exit");
  const [line] = await Promise.race([once(child.stdout, "data"), exited]);
  const [url] = /http:\S+/.exec(line) ?? [];
  if (!url) throw new Error(`The server did not start: ${line}`);
  child.stdout.pipe(process.stderr, { end: false });
  return {
    child,
    url,
    dataDir,
    port: Number(new URL(url).port),
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
