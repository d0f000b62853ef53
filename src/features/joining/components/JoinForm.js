import { useRef, useState } from "react";
import { readCode } from "../../../../core/live/code.js";
import { readScorerLink } from "../../../../core/live/scorerLink.js";
import { Button, ScrollBody, Label } from "../../../components/index.js";
import { Field } from "../../../components/forms/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { NO_SERVER, UNKNOWN_CODE, UNREACHABLE, WAIT_FOR_CODES } from "../../following/index.js";

const FAILURES = { 404: UNKNOWN_CODE, 429: WAIT_FOR_CODES };

/**
 * Takes a code and looks it up.
 * - onFollow(code, kind): the code was found, perhaps of the kind "series", or the viewer chose to wait for it
 * - onScorerLink({ code, key }): a scorer's link was pasted
 */
export default function JoinForm({ onFollow, onScorerLink }) {
  const { api } = useServices();
  const [text, setText] = useState("");
  const [{ error, looking = false, unknownCode }, setLookup] = useState({});
  const request = useRef(null);

  async function join() {
    const link = api && readScorerLink(text);
    if (link) return onScorerLink(link);
    const { value: code, error } = readCode(text);
    if (error || !api) return setLookup({ error: error ?? NO_SERVER });
    request.current?.abort();
    request.current = new AbortController();
    const { signal } = request.current;
    setLookup({ looking: true });
    const { status, body } = await api.read(code, { signal }).catch(() => ({}));
    if (signal.aborted) return;
    if (status === 200) return onFollow(code, body?.kind);
    setLookup({ error: FAILURES[status] ?? UNREACHABLE, unknownCode: status === 404 && code });
  }

  function type(typed) {
    request.current?.abort();
    setText(typed);
    setLookup({});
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
      {unknownCode ? (
        <>
          <Label tone="soft">Is the code right? Then the scorer may have no internet.</Label>
          <Button
            label="Wait for this match"
            icon="time-outline"
            variant="outline"
            onPress={() => onFollow(unknownCode)}
          />
        </>
      ) : (
        <Label tone="soft">
          Ask the scorer for the code. You can paste their message here too.
        </Label>
      )}
    </ScrollBody>
  );
}
