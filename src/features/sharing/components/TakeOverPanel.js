import { useEffect, useEffectEvent, useState } from "react";
import { Button, Label, Loadable, Notice, ScrollBody } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import MatchGlance from "./MatchGlance.js";

const PROBLEMS = {
  unknown: {
    title: "This link does not work",
    hint: "It is wrong or was cancelled, or the scorer has no internet yet.",
    canRetry: true,
  },
  used: { title: "This link has been used", hint: "Ask the scorer for a new one." },
  own: { title: "This device is scoring the match", hint: "Open the link on the other phone." },
  limited: {
    title: "Too many wrong codes from this network",
    hint: "Try again in a few minutes.",
    canRetry: true,
  },
  unreachable: {
    title: "Could not reach the server",
    hint: "Check your internet and try again.",
    canRetry: true,
  },
  storage: {
    title: "This device cannot save the match",
    hint: "Free some space and try again. The link still works.",
    canRetry: true,
  },
  newer: {
    title: "This match needs a newer app",
    hint: "Update the app, and open the link again.",
  },
  damaged: { title: "This match cannot be read", hint: "Ask the scorer for a new link." },
};

const HAS_RIVAL = "This device has another version of this match. You will choose one next.";

/** The match behind a scorer's link. Props: code, linkKey, onScoring(id) once it is this device's. */
export default function TakeOverPanel({ code, linkKey: key, onScoring }) {
  const { handOver } = useServices();
  const [request, setRequest] = useState({ call: "look" });
  const [answer, setAnswer] = useState({});
  const onTaken = useEffectEvent(onScoring);

  useEffect(() => {
    let isWanted = true;
    handOver[request.call]({ code, key }).then((found) => {
      if (isWanted && found.id) onTaken(found.id);
      else if (isWanted) setAnswer({ ...found, request });
    });
    return () => {
      isWanted = false;
    };
  }, [handOver, request, code, key]);

  const { match, problem, isRival } = answer.request === request ? answer : {};
  const { canRetry, ...error } = PROBLEMS[problem] ?? {};
  const onRetry = canRetry && (() => setRequest({ ...request }));
  if (!match)
    return (
      <ScrollBody>
        <Loadable loading error={problem && { ...error, onRetry }} />
      </ScrollBody>
    );
  return (
    <ScrollBody
      footer={<Button label="Take over scoring" onPress={() => setRequest({ call: "takeOver" })} />}
    >
      {isRival && <Notice tint="caution" text={HAS_RIVAL} />}
      <MatchGlance match={match} />
      <Label tone="soft">
        You get every ball, and the other phone stops scoring. The code stays the same. If it is not
        your turn yet, open this link again when it is.
      </Label>
    </ScrollBody>
  );
}
