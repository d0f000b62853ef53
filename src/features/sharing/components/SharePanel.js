import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { View } from "react-native";
import { scoreboardOf } from "../../../../core/cricket/index.js";
import { invitation } from "../../../../core/live/code.js";
import { MOST_MATCHES } from "../../../../core/live/seriesParts.js";
import { channelOf, codeShown } from "../../../../core/live/sharing.js";
import { Button, Notice, ScrollBody, SendButton } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { BigScreenRow } from "../../following/index.js";
import { resultPost } from "../../scorecard/index.js";
import { usePublishing } from "../hooks/usePublishing.js";
import CodePanel from "./CodePanel.js";

const STATUSES = {
  active: "Live publishing is active",
  unacceptable: "Live publishing has failed",
};

// "connecting" has none: a line that goes a moment later would move the rows under a thumb.
const REASONS = {
  noServer: "This app has no server address, so it cannot share. You can still score.",
  refused: "This code stopped working. Get a new code to share again.",
  contested:
    "Sharing has stopped, as the server has another version of this match. Choose one to go on.",
  unacceptable:
    "The server will not take this score, so friends cannot see it. The app or the server may need an update.",
  unsaved: "The match is not saved yet. It will be shared once it is saved.",
  offline: "This device is offline, or the server is down. The score will be sent later.",
  slow: "The server is slow, so friends may see the score late.",
  busy: "The server is busy. The score will be sent soon.",
};

/** Why a shared series has not taken the match in. */
const OUT_OF_SERIES = {
  oldLink:
    "The scorers' link was replaced. Ask the organiser for the new one, and open it here. Then the series gets this match.",
  full: `The series is full: it holds ${MOST_MATCHES} matches. This one joins when the organiser takes one out.`,
  unknown: "The server has lost the series. This match joins it when the organiser is online.",
};

/**
 * A shared match's code and link, and how publishing is going. Props: match, saved, and
 * - hidesQrCode: as CodePanel's
 * - header, children: shown above the code, and below it
 */
export default function SharePanel({ match, saved, hidesQrCode, header, children }) {
  const { api, publisher } = useServices();
  const navigation = useNavigation();
  const { id } = match;
  const { shownCode } = match.device;
  const { code } = channelOf(match);
  const { state, cause, membership, codeChanged } = usePublishing(id);
  const reason = REASONS[state] ?? OUT_OF_SERIES[membership];
  const link = api?.linkTo(code);
  const board = scoreboardOf(match);
  const result = board.result && resultPost(board);

  const noteShown = () => saved.apply(codeShown);
  useEffect(() => {
    saved.apply((now) => !now.device.shownCode && codeShown(now));
  }, [saved]);

  const remedies = {
    refused: { label: "Get a new code", onPress: () => publisher.changeCode(id) },
    contested: {
      label: "Choose a version",
      onPress: () => navigation.navigate("Versions", { id }),
    },
    unacceptable: { label: "Try again", onPress: () => publisher.sendAgain(id) },
  };
  const footer = remedies[state] ? (
    <Button icon="refresh" {...remedies[state]} />
  ) : (
    <SendButton
      label="Share code"
      message={invitation({ teams: board.teams, code, link, result })}
      disabled={!api}
      onPress={noteShown}
    />
  );
  return (
    // Viewers of an abandoned match are shown no card, so its code is not worth sending.
    <ScrollBody footer={board.state !== "abandoned" && footer}>
      {codeChanged && (
        <Notice
          tint="caution"
          text={`The code has changed, and ${shownCode} no longer shows this match. Share the new one.`}
          onDismiss={noteShown}
        />
      )}
      {header}
      <CodePanel
        title="Match code"
        code={code}
        status={{
          label: STATUSES[state] ?? "Live publishing is pending",
          tint: state === "active" ? "good" : "caution",
        }}
        reason={cause ? `${reason} It said: ${cause}` : reason}
        hidesQrCode={hidesQrCode}
      />
      <View className="gap-2">
        <BigScreenRow code={code} />
        {children}
      </View>
    </ScrollBody>
  );
}
