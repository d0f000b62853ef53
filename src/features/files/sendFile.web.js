const DOWNLOAD_MS = 60_000;

const bytesOf = (base64) => Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));

function download(file) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

export async function sendFile({ name, type, text, base64 }) {
  const file = new File([base64 ? bytesOf(base64) : text], name, { type });
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    if (error.name === "AbortError") return "cancelled";
    // Many browsers have no share sheet, and the rest take only some kinds of file.
    download(file);
    // The browser may still ask the user, and tells the page nothing.
    return "downloading";
  }
  return "sent";
}
