import { useState } from "react";
import { Button, Notice, raiseTapShield } from "../../../components/index.js";
import { sendFile } from "../sendFile";

// A name may hold a team's, and these would make a path of it or be refused.
const NOT_IN_A_NAME = /[\s/\\:*?"<>|#%[\]{}^`]+/g;
// A file system allows 255 bytes. The end is kept for its date and extension.
const TOO_LONG = /^(.{36}).+(.{24})$/u;

const safeName = (name) => name.replace(NOT_IN_A_NAME, "-").replace(TOO_LONG, "$1-$2");

/**
 * Shares a file, or in a browser that cannot, downloads it. Props: those of Button, and
 * - makeFile: resolves to `{ name, type, text }` or `{ name, type, base64 }`
 * - failure: what to say if it cannot be made or sent
 * - onOutcome: gets what sendFile resolves to, or "failed"
 */
export default function SendFileButton({ makeFile, failure, onOutcome, ...button }) {
  const [busy, setBusy] = useState(false);
  const [failed, setFailed] = useState(false);

  async function send() {
    raiseTapShield();
    setFailed(false);
    setBusy(true);
    const outcome = await makeFile()
      .then((file) => sendFile({ ...file, name: safeName(file.name) }))
      .catch(() => "failed");
    setFailed(outcome === "failed");
    onOutcome?.(outcome);
    setBusy(false);
  }

  return (
    <>
      {failed && <Notice text={failure} />}
      <Button
        {...button}
        icon={busy ? "hourglass-outline" : button.icon}
        disabled={busy || button.disabled}
        aria-busy={busy}
        onPress={send}
      />
    </>
  );
}
