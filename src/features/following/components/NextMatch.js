import { useState } from "react";
import { View } from "react-native";
import { isErased } from "../../../../core/live/snapshot.js";
import { Button, Notice } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { UNREACHABLE, WAIT_FOR_CODES } from "../messages.js";

const GONE = "The next match is not shared now. Ask the scorer for a new code.";
const FAILURES = {
  404: "The next match is not online. Try again soon, or ask the scorer for its code.",
  429: WAIT_FOR_CODES,
};

function problemWith({ status, body }) {
  if (status === 200) return isErased(body) ? GONE : null;
  return body?.deleted ? GONE : (FAILURES[status] ?? UNREACHABLE);
}

/**
 * Leads to the match that is played next. It looks first, so that a viewer never leaves a score
 * for a code that shows nothing.
 * - code: the next match's
 * - onFollow(code): it is there
 * - onJoin: the viewer wants to type a code
 */
export default function NextMatch({ code, onFollow, onJoin }) {
  const { api } = useServices();
  const [{ looking = false, problem }, setLookup] = useState({});

  async function look() {
    setLookup({ looking: true, problem });
    const found = problemWith(await api.read(code).catch(() => ({})));
    setLookup({ problem: found });
    if (!found) onFollow(code);
  }

  return (
    <View className="gap-2 self-stretch">
      <Button label="Watch the next match" disabled={looking} aria-busy={looking} onPress={look} />
      {problem && <Notice tint="caution" text={problem} onDismiss={() => setLookup({})} />}
      {problem && onJoin && <Button label="Join by Code" variant="outline" onPress={onJoin} />}
    </View>
  );
}
