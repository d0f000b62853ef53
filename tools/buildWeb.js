// Exports the web app to dist/, with a brotli and a gzip copy of each file for the server to send.
import { execFileSync } from "node:child_process";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

const root = join(import.meta.dirname, "..");
const expo = createRequire(import.meta.url).resolve("expo/bin/cli");

// --clear, because Metro's cache ignores a changed EXPO_PUBLIC_SERVER_URL. Its output goes to
// stderr, because `npm pack` prints the tarball's name on stdout.
execFileSync(process.execPath, [expo, "export", "--platform", "web", "--clear"], {
  cwd: root,
  stdio: ["ignore", process.stderr, process.stderr],
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});

const files = await readdir(join(root, "dist"), { recursive: true });
const compressible = files.filter((file) => /\.(js|css|html|ttf|ico)$/.test(file));
await Promise.all(
  compressible.map(async (file) => {
    const path = join(root, "dist", file);
    const bytes = await readFile(path);
    await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
  })
);
