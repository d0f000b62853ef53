import { setStringAsync } from "expo-clipboard";
import { useEffect, useState } from "react";
import { Share } from "react-native";
import { invitation } from "../../../../core/live/code.js";
import { Button, ScrollBody, Label, Notice, Panel, Tag } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { usePublishing } from "../hooks/usePublishing.js";

/** The code, and how its publishing is going. Props: match, saved. */
export default function SharePanel({ match, saved }) {
  const { api, publisher } = useServices();
  const { active, why, refused, codeChanged } = usePublishing(match.id);
  const [copied, setCopied] = useState(null);
  const { code, sharedCode } = match;
  const link = api?.linkTo(code);

  const noteShown = () =>
    saved.update((now) => (now.sharedCode === code ? null : { sharedCode: code }));
  useEffect(() => {
    saved.update((now) => (now.sharedCode ? null : { sharedCode: now.code }));
  }, [saved]);

  async function share() {
    const message = invitation({ teams: match.setup.teams, code, link });
    noteShown();
    // Many browsers have no share sheet.
    await Share.share({ message }).catch(async (error) => {
      if (error.name !== "AbortError") setCopied(await setStringAsync(message));
    });
  }

  const footer = (
    <>
      {copied === true && <Notice tint="good" text="Copied. Paste it into any chat." />}
      {copied === false && <Notice text="Could not copy. Read the code out instead." />}
      {refused ? (
        <Button label="Get a new code" icon="refresh" onPress={() => publisher.changeCode(match)} />
      ) : (
        <Button label="Share code" icon="share-social" disabled={!api} onPress={share} />
      )}
    </>
  );
  return (
    <ScrollBody footer={footer}>
      {codeChanged && (
        <Notice
          tint="caution"
          text={`The code has changed, and ${sharedCode} no longer shows this match. Share the new one.`}
          onDismiss={noteShown}
        />
      )}
      <Panel className="items-center gap-2 px-2 py-6">
        <Label variant="label" tone="soft">
          Match code
        </Label>
        <Label testID="code" variant="score" selectable adjustsFontSizeToFit numberOfLines={1}>
          {code}
        </Label>
        <Tag
          label={`Live publishing is ${active ? "active" : "pending"}`}
          tint={active ? "good" : "caution"}
        />
        {why && (
          <Label tone="soft" className="px-2 text-center">
            {why}
          </Label>
        )}
      </Panel>
      {link && (
        <Label tone="soft" selectable className="text-center">
          {`Friends tap Join by Code, or open this link in any browser:\n${link}`}
        </Label>
      )}
    </ScrollBody>
  );
}
