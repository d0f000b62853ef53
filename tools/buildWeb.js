// Exports the web app to dist/ with small fonts and a service worker, and with a brotli and a gzip
// copy of each file for the server to send.
import { execFileSync } from "node:child_process";
import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { minify } from "terser";
import { writeServiceWorker } from "./serviceWorker.js";
import { subsetFonts } from "./subsetFonts.js";

const root = join(import.meta.dirname, "..");
const dist = join(root, "dist");
// Metro reads only files under the project.
const subsets = join(root, "font-subsets");
const expo = createRequire(import.meta.url).resolve("expo/bin/cli");

await subsetFonts([join(root, "src"), join(root, "core")], subsets);
// --clear, because Metro's cache ignores a changed EXPO_PUBLIC_SERVER_URL. Its output goes to
// stderr, because `npm pack` prints the tarball's name on stdout.
execFileSync(process.execPath, [expo, "export", "--platform", "web", "--clear"], {
  cwd: root,
  stdio: ["ignore", process.stderr, process.stderr],
  env: {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_SERVICE_WORKER: "/sw.js",
    FONT_SUBSETS: subsets,
  },
});
await rm(subsets, { recursive: true });

// Metro shortens names module by module. Shortened all at once, they compress a twentieth better.
const scripts = join(dist, "_expo/static/js/web");
const entry = join(
  scripts,
  (await readdir(scripts)).find((file) => /^index-.*\.js$/.test(file))
);
const { code } = await minify(await readFile(entry, "utf8"), { compress: false });
await writeFile(entry, code);

await writeServiceWorker(dist);

const files = await readdir(dist, { recursive: true });
const compressible = files.filter((file) => /\.(js|css|html|ttf|ico)$/.test(file));
await Promise.all(
  compressible.map(async (file) => {
    const path = join(dist, file);
    const bytes = await readFile(path);
    await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
  })
);
