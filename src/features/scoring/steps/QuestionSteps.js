// What a correction still needs to know (see questionFor in the core). Each gets the `action` so far.
import {
  ballNumber,
  bowlingWarning,
  countText,
  inningsName,
  isAtCrease,
  obstacleTo,
  positionOf,
  withPick,
} from "../../../../core/cricket/index.js";
import { SheetPage } from "../../../components/index.js";
import OversAnswer from "../components/OversAnswer.js";
import PlayerChoices from "../components/PlayerChoices.js";
import { incomingAt } from "../incoming.js";

/** Players, each of whom completes the action by `actionFor(id)`. */
function Answers({ match, flow, actionFor, ...props }) {
  return (
    <PlayerChoices
      match={match}
      flow={flow}
      refusalOf={(id) => obstacleTo(match, actionFor(id))}
      onChoose={(id) => flow.choose(actionFor(id))}
      {...props}
    />
  );
}

/** Who came in after a wicket or a retirement that was missed. */
export function IncomingStep({ page, match, flow, moment, action }) {
  return (
    <SheetPage {...page} title="Who came in?" subtitle="The new batter gets the later balls">
      <Answers
        match={match}
        flow={flow}
        ids={incomingAt(match, moment)}
        actionFor={(incoming) => ({ ...action, incoming })}
      />
    </SheetPage>
  );
}

function wordsFor({ list, over, partner, instead, after }, names) {
  if (instead) {
    return {
      title: after ? `Who came in after ball ${ballNumber(after)}?` : "Who came in next?",
      subtitle: `It was not ${names[instead]}, who came in before`,
    };
  }
  const subtitle = "A ball moves into this over";
  if (list === "bowlers") return { title: `Who bowled over ${over}?`, subtitle };
  const title = partner ? `Who batted with ${names[partner]}?` : `Who faced first in over ${over}?`;
  return { title, subtitle };
}

/** The bowler or the pair of an over that balls move into, or who really came in later. */
export function PickStep({ page, match, names, flow, action, ask }) {
  const innings = positionOf(match).innings[ask.innings - 1];
  const warningFor = (id) =>
    isAtCrease(innings, match.players, id) ? "Batting now" : bowlingWarning(innings, ask.over, id);
  return (
    <SheetPage {...page} {...wordsFor(ask, names)}>
      <Answers
        match={match}
        flow={flow}
        ids={ask.ids}
        detailOf={ask.list === "bowlers" ? warningFor : undefined}
        actionFor={(id) => withPick(action, ask, id)}
      />
    </SheetPage>
  );
}

/** Whether the later balls move along. The scorer need only know how long the over really was. */
export function OversStep({ page, match, names, flow, action, innings, over, answers }) {
  const counts = answers.map(({ overs }) => overs?.[0]?.legalBalls);
  const byCount = counts.every(Boolean) && counts[0] !== counts[1];
  const hasExtraBalls =
    byCount && answers.some(({ overs }) => overs[0].deliveries > overs[0].legalBalls);
  const hints = [
    innings !== positionOf(match).current.number && inningsName(innings),
    hasExtraBalls && "Do not count wides or no-balls",
  ];
  return (
    <SheetPage
      {...page}
      title={byCount ? `How many balls did over ${over} really have?` : "Which one is right?"}
      subtitle={hints.filter(Boolean).join(" · ") || null}
    >
      {answers.map((answer, at) => (
        <OversAnswer
          key={at}
          answer={answer}
          count={byCount ? countText(counts[at], "ball") : null}
          names={names}
          ballsPerOver={match.setup.rules.ballsPerOver}
          onPress={() => flow.choose({ ...action, along: answer.along })}
        />
      ))}
    </SheetPage>
  );
}
