import { useEffect, useEffectEvent, useState } from "react";
import { Button, Label, Loadable, Notice, ScrollBody } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { LINK_PROBLEMS } from "../linkProblems.js";
import MatchGlance from "./MatchGlance.js";

const HAS_RIVAL = "This device has another version of this match. You will choose one next.";

/**
 * The match behind a scorer's link. Props: code, linkKey, onScoring(id) once it is this device's, and
 * onSeries() if the link turns out to be a series'.
 */
export default function TakeOverPanel({ code, linkKey: key, onScoring, onSeries }) {
  const { handOver } = useServices();
  const [request, setRequest] = useState({ call: "look" });
  const [answer, setAnswer] = useState({});
  const onTaken = useEffectEvent(onScoring);
  const onFoundSeries = useEffectEvent(onSeries);

  useEffect(() => {
    let isWanted = true;
    handOver[request.call]({ code, key }).then((found) => {
      if (isWanted && found.id) onTaken(found.id);
      else if (isWanted && found.isSeries) onFoundSeries();
      else if (isWanted) setAnswer({ ...found, request });
    });
    return () => {
      isWanted = false;
    };
  }, [handOver, request, code, key]);

  const { match, problem, isRival } = answer.request === request ? answer : {};
  const { canRetry, ...error } = LINK_PROBLEMS[problem] ?? {};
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
