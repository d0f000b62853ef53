// The pages of LinksSheet that show, replace and end a series' links.
import { useState } from "react";
import { unsentIn } from "../../../../core/series/sharedView.js";
import { isolateRtl } from "../../../../core/text/bidi.js";
import {
  Label,
  Notice,
  Row,
  SendButton,
  SheetPage,
  raiseTapShield,
} from "../../../components/index.js";
import { Confirmation } from "../../../components/forms/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { matchesText } from "../../matches/index.js";
import { QrCode } from "../../sharing/index.js";
import { useSending } from "../hooks/useSending.js";

const LINKS = {
  scorers: {
    title: "Scorers' link",
    about: "Anyone with it can start a match, or take one over. Send it only to scorers.",
    send: "Send link",
    lead: (name) => `Score matches in ${name}. Keep this link among the scorers.`,
    replacing: "replaceScorers",
    question: "Replace the scorers' link?",
    effect:
      "The old link will stop working. Matches in play go on. Next you can check the matches that used it.",
    then: "reviewScorers",
  },
  organiser: {
    title: "Organiser's link",
    about:
      "Send it to yourself and keep it. It gives a new phone the whole series. Show it to nobody.",
    send: "Send to myself",
    lead: (name) => `My organiser's link for ${name}. Show it to nobody.`,
    replacing: "replaceOrganiser",
    question: "Replace both links?",
    effect:
      "The organiser's link and the scorers' link will both stop working. You must send scorers their new one. The viewers' code stays the same.",
    then: "reviewOrganiser",
  },
};

const NOT_YET = "Waiting for the server. This link works once you are online.";

export function LinkPage({ series, whose, onOpen, onClose }) {
  const { api, sharedSeries } = useServices();
  const { plan, access } = series;
  const { title, about, send, lead, replacing } = LINKS[whose];
  const { hasLinks, state } = useSending(series);
  const isOwn = whose === "organiser";
  const link = api.scorerLinkTo({ code: access.code, key: isOwn ? access.key : access.scorersKey });
  const footer = (
    <SendButton
      label={send}
      message={`${isolateRtl(lead(plan.name))}\n${link}`}
      onPress={isOwn ? () => sharedSeries.noteLinkKept(plan.id) : undefined}
    />
  );
  const isWaiting = !hasLinks && !["active", "connecting"].includes(state);
  return (
    <SheetPage title={title} footer={footer} onClose={onClose}>
      {isWaiting && <Notice tint="caution" text={NOT_YET} />}
      <Label>{about}</Label>
      {!isOwn && <QrCode link={link} label="QR code of the scorers' link" />}
      <Row label="Replace this link" icon="refresh" onPress={() => onOpen(replacing)} />
    </SheetPage>
  );
}

export function ReplacePage({ series: { plan }, whose, onOpen, onClose }) {
  const { sharedSeries } = useServices();
  const { question, effect, then } = LINKS[whose];
  function replace() {
    raiseTapShield();
    if (whose === "organiser") sharedSeries.replaceOrganisersLink(plan.id);
    else sharedSeries.replaceScorersLink(plan.id);
    onOpen(then);
  }
  return (
    <Confirmation
      title={question}
      text={effect}
      label="Replace"
      onConfirm={replace}
      onClose={onClose}
    />
  );
}

export function StopPage({ series: { plan }, onClose }) {
  const { sharedSeries } = useServices();
  function stop() {
    sharedSeries.stop(plan.id);
    onClose();
  }
  return (
    <Confirmation
      title="Stop sharing?"
      text="First every match comes to this phone. Then the server deletes the series, and its code and links stop working. Scorers keep their own matches."
      label="Stop sharing"
      onConfirm={stop}
      onClose={onClose}
    />
  );
}

export function LeavePage({ series, onLeft, onClose }) {
  const { sharedSeries } = useServices();
  const [error, setError] = useState(null);
  const unsent = unsentIn(series).length;
  const warning =
    unsent > 0 ? ` The series is still missing balls from ${matchesText(unsent)} here.` : "";
  function leave() {
    raiseTapShield();
    sharedSeries.leave(series.plan.id).then(onLeft, () => setError("Could not leave. Try again."));
  }
  return (
    <Confirmation
      title="Leave the series?"
      text={`Your matches stay on this phone, but are no longer sent. The series keeps the results that it has.${warning}`}
      label="Leave"
      error={error}
      onConfirm={leave}
      onClose={onClose}
    />
  );
}
