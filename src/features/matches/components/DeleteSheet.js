import { useState } from "react";
import { Confirmation, raiseTapShield, Row, Sheet, SheetPage } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { fixtureText } from "../../scorecard/index.js";

/** Offers Delete, then asks. Props: id, match (null if it cannot be read), onClose. */
export default function DeleteSheet({ id, match, onClose }) {
  const { matches } = useServices();
  const [asking, setAsking] = useState(false);
  const [error, setError] = useState(null);
  const name = match ? fixtureText(match.setup.teams) : "Unreadable match";
  function remove() {
    raiseTapShield();
    matches.remove(id).then(onClose, () => setError("Could not delete the match. Try again."));
  }
  return (
    <Sheet onDismiss={onClose}>
      {asking ? (
        <Confirmation
          title="Delete this match?"
          text={`${name} will be gone from this device and for its viewers. This cannot be undone.`}
          label="Delete"
          error={error}
          onClose={onClose}
          onConfirm={remove}
        />
      ) : (
        <SheetPage title={name} onClose={onClose}>
          <Row label="Delete" icon="trash-outline" tone="danger" onPress={() => setAsking(true)} />
        </SheetPage>
      )}
    </Sheet>
  );
}
