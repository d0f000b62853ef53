import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { View } from "react-native";
import { scoreboardOf } from "../../../../core/cricket/index.js";
import { invitation } from "../../../../core/live/code.js";
import { channelOf, codeShown } from "../../../../core/live/sharing.js";
import {
  Button,
  Label,
  Notice,
  Panel,
  ScrollBody,
  SendButton,
  Tag,
} from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { resultPost } from "../../scorecard/index.js";
import { usePublishing } from "../hooks/usePublishing.js";
import QrCode from "./QrCode.js";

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

/**
 * A shared match's code and link, and how publishing is going. Props: match, saved, and
 * - hidesQrCode: for while another one is on screen, since cameras read through a sheet's scrim
 * - header, children: shown above the code, and below it
 */
export default function SharePanel({ match, saved, hidesQrCode = false, header, children }) {
  const { api, publisher } = useServices();
  const navigation = useNavigation();
  const { id } = match;
  const { shownCode } = match.device;
  const { code } = channelOf(match);
  const { state, cause, codeChanged } = usePublishing(id);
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
      <Panel className="items-center gap-2 px-2 py-3">
        <Label variant="label" tone="soft">
          Match code
        </Label>
        <Label testID="code" variant="score" selectable adjustsFontSizeToFit numberOfLines={1}>
          {code}
        </Label>
        <Tag
          label={STATUSES[state] ?? "Live publishing is pending"}
          tint={state === "active" ? "good" : "caution"}
        />
        {REASONS[state] && (
          <Label tone="soft" className="px-2 text-center">
            {cause ? `${REASONS[state]} It said: ${cause}` : REASONS[state]}
          </Label>
        )}
        {link && (
          <>
            <View className={hidesQrCode ? "opacity-0" : ""}>
              <QrCode link={link} label="QR code of the viewers' link" />
            </View>
            <Label variant="caption" tone="soft" selectable className="max-w-full text-center">
              {`Friends scan this, tap Join by Code, or open\n${link}`}
            </Label>
          </>
        )}
      </Panel>
      <View className="gap-2">{children}</View>
    </ScrollBody>
  );
}
