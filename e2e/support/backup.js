import { readFile } from "node:fs/promises";

/** Taps the button, and resolves to the `{ name, buffer }` that the browser downloads. */
export async function savedFile({ page, tap }, label = "Save a backup") {
  const [download] = await Promise.all([page.waitForEvent("download"), tap(label)]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** From Settings: picks a file with this content, under the kind of name that a chat app gives. */
export async function openFile({ page, tap }, content) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tap("Open a backup or match"),
  ]);
  await chooser.setFiles({
    name: "DOC-20261107-WA0003",
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
}
