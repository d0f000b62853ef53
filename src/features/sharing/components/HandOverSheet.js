import { useEffect } from "react";
import { fixtureText } from "../../../../core/cricket/index.js";
import { channelOf } from "../../../../core/live/sharing.js";
import { Button, Label, Notice, SendButton, Sheet, SheetPage } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { usePublishing } from "../hooks/usePublishing.js";
import QrCode from "./QrCode.js";

// With the link on screen, two people are waiting to see the scoring move.
const CHECK_MS = 2000;

const ABOUT =
  "A private link lets one other phone score this match, even if yours is off. The code stays the same. Keep scoring until they use it.";

const NOTICES = {
  ready: { tint: "good", text: "Ready. Keep this link private." },
  sending: { tint: "caution", text: "Sending the match to the server…" },
  behind: {
    tint: "caution",
    text: "Waiting for the server. Until then the link may miss balls, or not work.",
  },
  refused: { text: "This server cannot hand the match over. Viewers still get the score." },
  withdrawing: {
    tint: "caution",
    text: "An old link may still work until you are online.",
  },
};

function noticeFor({ handOverKey, wasOffered }, { state, offeredKey, refusedKey }) {
  const isReaching = state === "active" || state === "connecting";
  if (!handOverKey) return wasOffered && !isReaching && NOTICES.withdrawing;
  if (!isReaching) return NOTICES.behind;
  if (refusedKey === handOverKey) return NOTICES.refused;
  return offeredKey === handOverKey ? NOTICES.ready : NOTICES.sending;
}

/** Makes, shows and withdraws a shared match's scorer's link. Props: match, onClose. */
export default function HandOverSheet({ match, onClose }) {
  const { api, handOver, publisher } = useServices();
  const { id } = match;
  const { code, handOverKey: key } = channelOf(match);
  const notice = noticeFor(channelOf(match), usePublishing(id));
  const link = key && api.scorerLinkTo({ code, key });
  useEffect(() => {
    if (!key) return;
    const checks = setInterval(() => publisher.check(id), CHECK_MS);
    return () => clearInterval(checks);
  }, [publisher, id, key]);
  return (
    <Sheet onDismiss={onClose}>
      {/* Keyed, so that a double tap on Make does not land on Withdraw. */}
      <SheetPage
        key={key}
        title={key ? "Scorer's link" : "Hand over scoring"}
        footer={!key && <Button label="Make a scorer's link" onPress={() => handOver.offer(id)} />}
        onClose={onClose}
      >
        {notice && <Notice {...notice} />}
        {key ? (
          <>
            <QrCode link={link} label="QR code of the scorer's link" />
            <SendButton
              label="Send link"
              message={`Take over scoring ${fixtureText(match.setup.teams)}. Keep this link private.\n${link}`}
            />
            <Button label="Withdraw link" variant="outline" onPress={() => handOver.withdraw(id)} />
          </>
        ) : (
          <Label>{ABOUT}</Label>
        )}
      </SheetPage>
    </Sheet>
  );
}
