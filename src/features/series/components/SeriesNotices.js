import { clashesIn, openFixturesFor } from "../../../../core/series/standings.js";
import { Notice, Row } from "../../../components/index.js";
import { matchesText } from "../../matches/index.js";

const MOST_ASKED = 3;

const PLAN_PROBLEMS = {
  damaged: "This series' teams and fixtures cannot be read. Open a backup to get them back.",
  newer: "This series needs a newer app. Update the app to see its fixtures.",
  failed: "Could not read this series' teams and fixtures. Open the app again.",
};
export const UNSAVED = "Not saved: this device is full. Keep the app open and free some space.";

const Question = (props) => <Row icon="alert-circle-outline" tone="caution" {...props} />;

/** What the organiser must know or decide. Props: series (of useSeries), onAsk(a sheet's page). */
export default function SeriesNotices({ series, onAsk }) {
  const { standings, problem, unsaved, rivals = [], unreadable, access, isScorers } = series;
  const mostAsked = isScorers ? 0 : MOST_ASKED;
  const strays = standings.matches.filter(
    ({ amiss, teams }) =>
      amiss === "noFixture" && openFixturesFor(standings, Object.values(teams)).length > 0
  );
  return (
    <>
      {problem && <Notice text={PLAN_PROBLEMS[problem]} />}
      {unsaved && <Notice text={UNSAVED} />}
      {unreadable.length > 0 && (
        <Notice
          tint="caution"
          text={`${matchesText(unreadable.length)} on this device cannot be read, and may be missing here.`}
        />
      )}
      {!isScorers && rivals.length > 0 && (
        <Question
          label={access ? "There is another version of the plan" : "A backup has another plan"}
          detail="Choose which one to keep."
          onPress={() => onAsk({ name: "rivals" })}
        />
      )}
      {clashesIn(standings)
        .slice(0, mostAsked)
        .map(({ id, name }) => (
          <Question
            key={id}
            label={`${name} has more than one result`}
            detail="Only one counts. Choose which."
            onPress={() => onAsk({ name: "choose", fixture: id })}
          />
        ))}
      {strays.slice(0, mostAsked).map(({ digest: { id, teams } }) => (
        <Question
          key={id}
          label={`${teams.A} v ${teams.B} has no points yet`}
          detail="Give it its fixture."
          onPress={() => onAsk({ name: "stray", match: id })}
        />
      ))}
    </>
  );
}
