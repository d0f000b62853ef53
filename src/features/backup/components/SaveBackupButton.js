import { useRef, useState } from "react";
import { Notice } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { SendFileButton } from "../../files/index.js";
import { backupFile } from "../files.js";
import { noticeFor } from "../report.js";

const CANCELLED = { tint: "caution", text: "No backup was saved." };
const CHECKS = {
  unknown: "It is safe only if you saved or sent the file.",
  downloading: "Look for it in your downloads.",
};

function noticeAfter(outcome, report) {
  if (outcome === "failed") return report?.problem ? noticeFor(report) : null;
  if (outcome === "cancelled") return CANCELLED;
  const { text, tint } = noticeFor(report);
  if (outcome === "sent") return { text, tint };
  return { text: `${text}\n${CHECKS[outcome]}`, tint: tint === "good" ? "plain" : tint };
}

/** Makes a backup, and says only what is known of where it went. Props: those of Button. */
export default function SaveBackupButton(props) {
  const { backup, storageRisk } = useServices();
  const [notice, setNotice] = useState(null);
  const report = useRef(null);

  // A file that has been made is not a backup yet, so its report waits for the share sheet.
  function holdReport() {
    report.current = backup.view.getState().report;
    backup.dismissReport();
  }

  async function makeFile() {
    setNotice(null);
    return backupFile("Cricket backup", Date.now(), await backup.textOfAll().finally(holdReport));
  }

  function tell(outcome) {
    setNotice(noticeAfter(outcome, report.current));
    if (!["cancelled", "failed"].includes(outcome)) storageRisk.putOff();
  }

  return (
    <>
      {notice && <Notice {...notice} onDismiss={() => setNotice(null)} />}
      <SendFileButton
        label="Save a backup"
        icon="download-outline"
        failure="The backup could not be saved."
        makeFile={makeFile}
        onOutcome={tell}
        {...props}
      />
    </>
  );
}
