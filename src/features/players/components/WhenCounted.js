import { Loadable, Notice, Progress } from "../../../components/index.js";
import { matchCount } from "../text.js";

const FAILED = { title: "Could not read your matches", hint: "They are still on this device." };

/** Shows its children once every match is counted. Props: scope, from `useScope`. */
export default function WhenCounted({ scope: { status, progress, unreadable, retry }, children }) {
  if (progress) return <Progress label="Adding up matches" {...progress} className="p-4" />;
  return (
    <Loadable
      error={status === "failed" && { ...FAILED, onRetry: retry }}
      loading={status !== "ready"}
    >
      {unreadable.length > 0 && (
        <Notice
          text={`This leaves out ${matchCount(unreadable.length)} that cannot be read.`}
          className="mx-4 mb-2"
        />
      )}
      {children}
    </Loadable>
  );
}
