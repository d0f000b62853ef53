import { fixtureText } from "../../../../core/cricket/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { SendFileButton } from "../../files/index.js";
import { backupFile } from "../files.js";

/** Sends one `match` as a file, with no network. */
export default function SendMatchButton({ match: { id, setup, createdAt } }) {
  const { backup } = useServices();
  return (
    <SendFileButton
      label="Send the file"
      icon="document-outline"
      failure="The file could not be sent. Try again."
      makeFile={async () =>
        backupFile(fixtureText(setup.teams), createdAt, await backup.textOfMatch(id))
      }
    />
  );
}
