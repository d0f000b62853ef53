import { useState } from "react";
import { readCode } from "../../../../core/live/code.js";
import { Button, Field, ScrollBody, Label } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { NO_SERVER, UNKNOWN_CODE } from "../messages.js";

const UNREACHABLE = "Could not reach the server. Check your connection and try again.";
const FAILURES = {
  404: UNKNOWN_CODE,
  429: "Too many wrong codes from this network. Try again in a few minutes.",
};

/** Props: onFound(code). */
export default function JoinForm({ onFound }) {
  const { api } = useServices();
  const [text, setText] = useState("");
  const [error, setError] = useState();
  const [looking, setLooking] = useState(false);

  async function join() {
    const code = readCode(text);
    setError(code.error ?? (api ? undefined : NO_SERVER));
    if (code.error || !api) return;
    setLooking(true);
    const reply = await api.read(code.value).catch(() => null);
    setLooking(false);
    if (reply?.status === 200) onFound(code.value);
    else setError(FAILURES[reply?.status] ?? UNREACHABLE);
  }

  function type(typed) {
    setText(typed);
    setError(undefined);
  }

  return (
    <ScrollBody
      footer={<Button label={looking ? "Joining…" : "Join"} disabled={looking} onPress={join} />}
    >
      <Field
        label="Match code"
        value={text}
        error={error}
        autoFocus
        autoCapitalize="characters"
        returnKeyType="go"
        onChangeText={type}
        onSubmitEditing={join}
      />
      <Label tone="soft">
        Type the six characters from the scorer, or paste their message or link.
      </Label>
    </ScrollBody>
  );
}
