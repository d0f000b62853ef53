import assert from "node:assert/strict";
import { existsSync, readFileSync, readdirSync } from "node:fs";
import { dirname, join, relative } from "node:path";
import { test } from "node:test";

const ROOT = join(import.meta.dirname, "..");
const inDocs = readdirSync(join(ROOT, "docs"), { recursive: true }).map((name) =>
  join("docs", name)
);
const pages = [...readdirSync(ROOT), ...inDocs].filter((path) => path.endsWith(".md"));

const proseOf = (page) => readFileSync(join(ROOT, page), "utf8").replace(/```[^]*?```/g, "");

/** As GitHub names them. */
const anchorsOf = (page) =>
  [...proseOf(page).matchAll(/^#+ (.+)/gm)].map(([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\w -]/g, "")
      .replaceAll(" ", "-")
  );

const links = pages.flatMap((page) =>
  [...proseOf(page).matchAll(/(?:\]\(|src=")(?!https?:)([^)"#]*)(?:#([^)"]+))?/g)].map(
    ([, path, anchor]) => ({
      page,
      target: path ? relative(ROOT, join(ROOT, dirname(page), path)) : page,
      anchor,
    })
  )
);

test("every link and picture in the manual leads to a file, and to its heading", () => {
  const broken = links.filter(
    ({ target, anchor }) =>
      !existsSync(join(ROOT, target)) || (anchor && !anchorsOf(target).includes(anchor))
  );
  assert.deepEqual(broken, []);
});

test("some other page leads to every page and picture in docs/", () => {
  const reached = links.filter(({ page, target }) => page !== target).map(({ target }) => target);
  const lost = inDocs.filter((path) => /\.(md|png)$/.test(path) && !reached.includes(path));
  assert.deepEqual(lost, []);
});
