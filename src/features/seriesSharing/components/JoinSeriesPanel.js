import { useEffect, useEffectEvent, useState } from "react";
import { Button, Label, Loadable, Notice, ScrollBody } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { matchesText, seriesSizeText } from "../../matches/index.js";
import { LINK_PROBLEMS } from "../../sharing/index.js";
import { useAnswer } from "../hooks/useAnswer.js";
import { canKeepApp } from "../keptApp";
import { KEPT_FOR } from "../text.js";
import Points from "./Points.js";

const PROBLEMS = {
  ...LINK_PROBLEMS,
  storage: { ...LINK_PROBLEMS.storage, title: "This device cannot save the series" },
  newer: { ...LINK_PROBLEMS.newer, title: "This series needs a newer app" },
};

const ROLES = {
  scorer: {
    label: "Join as a scorer",
    can: "Start any match. Its overs, rules and names are filled in.",
  },
  organiser: {
    label: "Join as the organiser",
    can: "This phone gets the whole series. You can change it, and its links.",
  },
};

const GOES =
  "Matches that you score in it go online, with all names. Anyone with the code can see them.";
const KEEPS_NOTHING =
  "This browser may keep nothing when it closes. If you can, open this link in Chrome or Safari.";

/** The series behind a scorers' or an organiser's link. Props: code, linkKey, onJoined(id). */
export default function JoinSeriesPanel({ code, linkKey: key, onJoined }) {
  const { sharedSeries } = useServices();
  const [isJoining, setJoining] = useState(false);
  const answer = useAnswer(() => sharedSeries[isJoining ? "join" : "look"]({ code, key }));
  const { view, role, own, problem, again } = answer;
  const joinedId = answer.id ?? (answer.isJoined ? view.plan.id : null);
  const onDone = useEffectEvent(onJoined);
  useEffect(() => void (joinedId && onDone(joinedId)), [joinedId]);

  function join() {
    setJoining(true);
    again();
  }
  if (!view || joinedId) {
    const { canRetry, ...error } = PROBLEMS[problem] ?? {};
    return (
      <ScrollBody>
        <Loadable loading error={problem && { ...error, onRetry: canRetry && again }} />
      </ScrollBody>
    );
  }
  const points = [
    ["play-outline", ROLES[role].can],
    ["eye-outline", GOES],
    own > 0 && ["cloud-upload-outline", `${matchesText(own)} already on this phone will go too.`],
    ["time-outline", KEPT_FOR],
  ];
  return (
    <ScrollBody footer={<Button label={ROLES[role].label} onPress={join} />}>
      <Label variant="title">{view.plan.name}</Label>
      <Label tone="soft" className="-mt-3">
        {seriesSizeText({ plan: view.plan, digests: view.rows.map(({ digest }) => digest) })}
      </Label>
      {!canKeepApp() && <Notice tint="caution" text={KEEPS_NOTHING} />}
      <Points points={points} />
    </ScrollBody>
  );
}
