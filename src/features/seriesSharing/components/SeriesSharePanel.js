import { View } from "react-native";
import { seriesInvitation } from "../../../../core/live/code.js";
import { Button, Row, ScrollBody, SendButton, raiseTapShield } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { matchesText } from "../../matches/index.js";
import { CodePanel } from "../../sharing/index.js";
import { useSending } from "../hooks/useSending.js";

const STATUSES = {
  active: { label: "The series is live", tint: "good" },
  oldLink: { label: "Your scorers' link was replaced", tint: "caution" },
  refused: { label: "Sharing has stopped", tint: "danger" },
  contested: { label: "Sharing has stopped", tint: "danger" },
  unacceptable: { label: "Sharing has failed", tint: "danger" },
};
const PENDING = { label: "Waiting for the server", tint: "caution" };

const REASONS = {
  noServer: "This app has no server address, so it cannot share. You can still score.",
  refused:
    "This phone's link stopped working. Open the new organiser's link here. Or get a new code, with new links.",
  oldLink: "Ask the organiser for the new one. This code still works for viewers.",
  contested: "The plan was also changed on another phone. Choose one to go on.",
  unacceptable: "The server will not take this series. The app or the server may need an update.",
  unsaved: "The series is not saved yet. It will be shared once it is saved.",
  offline: "This device is offline, or the server is down. Changes will be sent later.",
  busy: "The server is busy. Changes will be sent soon.",
  lost: "The server has lost the series. The organiser's phone puts it back when it is online.",
};

function OrganisersRows({ series: { access, view }, onOpen }) {
  return (
    <>
      <Row
        label="Scorers' link"
        detail="Send it to those who will score."
        icon="people-outline"
        onPress={() => onOpen("scorers")}
      />
      <Row
        label="Organiser's link"
        detail={
          access.isKept
            ? "Opens the series on a new phone."
            : "Keep it now, in case you lose this phone."
        }
        icon="key-outline"
        tone={access.isKept ? "ink" : "caution"}
        onPress={() => onOpen("organiser")}
      />
      <Row
        label="Check the matches"
        detail={
          view?.unreadable > 0
            ? `${matchesText(view.unreadable)} cannot be read.`
            : "Put one back, or take one out."
        }
        icon="list"
        onPress={() => onOpen("review")}
      />
    </>
  );
}

/**
 * A shared series' code and links, and how sending is going.
 * - series: of `useSeries`
 * - onOpen(name): opens a page of LinksSheet. onRivals(): for two versions of the plan
 * - hidesQrCode: as CodePanel's. Its children are more rows below the code
 */
export default function SeriesSharePanel({ series, hidesQrCode, onOpen, onRivals, children }) {
  const { api, publisher, sharedSeries } = useServices();
  const { plan, access } = series;
  const { state, cause } = useSending(series);
  const isOrganiser = access.role === "organiser";
  const leads = isOrganiser && !access.isOld;

  function changeCode() {
    raiseTapShield();
    sharedSeries.changeCode(plan.id);
  }
  const remedy = {
    refused: { label: "Get a new code", onPress: changeCode },
    contested: { label: "Choose a plan", onPress: onRivals },
    unacceptable: {
      label: "Try again",
      onPress: () => publisher.sendAgain(sharedSeries.jobOf(plan.id)),
    },
  }[state];
  const { code } = access;
  const message = seriesInvitation({ name: plan.name, code, link: api?.linkTo(code) });
  const footer = remedy ? (
    <Button icon="refresh" {...remedy} />
  ) : (
    <SendButton label="Share code" message={message} disabled={!api} />
  );
  return (
    <ScrollBody footer={footer}>
      <CodePanel
        title="Series code"
        code={code}
        status={STATUSES[state] ?? PENDING}
        reason={cause ? `${REASONS[state]} It said: ${cause}` : REASONS[state]}
        hidesQrCode={hidesQrCode}
      />
      <View className="gap-2">
        {api && leads && <OrganisersRows series={series} onOpen={onOpen} />}
        {children}
        <Row
          label={leads ? "Stop sharing" : "Leave the series"}
          icon={leads ? "eye-off-outline" : "exit-outline"}
          tone="danger"
          onPress={() => onOpen(leads ? "stop" : "leave")}
        />
      </View>
    </ScrollBody>
  );
}
