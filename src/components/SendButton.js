import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { Share } from "react-native";
import Button from "./Button.js";
import Notice from "./Notice.js";

/** Gives a text to the system's share sheet. Props: message, onPress, and those of Button. */
export default function SendButton({ message, onPress, ...button }) {
  const [copied, setCopied] = useState(null);

  async function send() {
    onPress?.();
    // Many browsers have no share sheet.
    await Share.share({ message }).catch(async (error) => {
      if (error.name !== "AbortError") setCopied(await setStringAsync(message));
    });
  }

  return (
    <>
      {copied === true && <Notice tint="good" text="Copied. Paste it into a message." />}
      {copied === false && <Notice text="This browser cannot share or copy it." />}
      <Button icon="share-social" onPress={send} {...button} />
    </>
  );
}
