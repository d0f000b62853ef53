import { useState } from "react";
import { scoreboardOf, scoresOf } from "../../../../core/cricket/index.js";
import { hasEnded } from "../../../../core/digest/digest.js";
import { channelOf, isHandedOver, isShared } from "../../../../core/live/sharing.js";
import { Label, raiseTapShield, Row, Sheet, SheetPage } from "../../../components/index.js";
import { Confirmation } from "../../../components/forms/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useMembership } from "../../../hooks/useMembership.js";
import { dayAndTime } from "../../../utils/dates.js";

/** Enough to tell a match from others between the same teams. */
function description(match) {
  if (!match) return "A match that cannot be read";
  const scores = scoresOf(scoreboardOf(match)).map(({ name, score }) =>
    score ? `${name} ${score}` : name
  );
  return [...scores, dayAndTime(match.createdAt)].join("\n");
}

function lossInSeries(match, { name, role, row }) {
  if (role === "organiser")
    return `It will be gone from this device, and from ${name} for everyone.`;
  const own = "Only your copy will be gone.";
  if (row && hasEnded(row.digest)) return `${own} ${name} keeps its result.`;
  if (!isShared(match)) return `${own} The other phone keeps the match.`;
  return `${own} The match stops for its viewers, and can be started again.`;
}

function lossText(match, membership) {
  if (membership && (membership.row || channelOf(match)?.isMember))
    return lossInSeries(match, membership);
  if (match && isHandedOver(match))
    return "This copy will be gone. The other phone and its viewers keep the match.";
  const viewers = !match || isShared(match) ? " and for its viewers" : "";
  return `It will be gone from this device${viewers}.`;
}

/** Offers Delete, then asks. Props: id, match (null if it cannot be read), onClose. */
export default function DeleteSheet({ id, match, onClose }) {
  const { matches } = useServices();
  const membership = useMembership(match);
  const [asking, setAsking] = useState(false);
  const [error, setError] = useState(null);
  function remove() {
    raiseTapShield();
    matches.remove(id).then(onClose, () => setError("Could not delete the match. Try again."));
  }
  return (
    <Sheet onDismiss={onClose}>
      {asking ? (
        <Confirmation
          title="Delete this match?"
          text={`${description(match)}\n\n${lossText(match, membership)} This cannot be undone.`}
          label="Delete"
          error={error}
          onClose={onClose}
          onConfirm={remove}
        />
      ) : (
        <SheetPage title="This match" onClose={onClose}>
          <Label className="pb-2">{description(match)}</Label>
          <Row label="Delete" icon="trash-outline" tone="danger" onPress={() => setAsking(true)} />
        </SheetPage>
      )}
    </Sheet>
  );
}
