import { useState } from "react";
import { fixtureText, scoreboardOf, scoresOf } from "../../../../core/cricket/index.js";
import { Button, Label, Loadable, Notice, Row, SheetPage } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { dayAndTime } from "../../../utils/dates.js";
import { useAnswer } from "../hooks/useAnswer.js";
import { useSending } from "../hooks/useSending.js";
import { useTaking } from "../hooks/useTaking.js";
import { problemText } from "../text.js";
import { TakeOutPage } from "./MatchPages.js";
import ScoresPanel from "./ScoresPanel.js";

const PUT_BACK = "It is put back. This phone scores it now.";
const OLD_LINK_WORKS = "Waiting for the server. The old link works until you are online.";

const nameOf = ({ digest }) => (digest ? fixtureText(digest.teams) : "A match that cannot be read");

function storyOf({ link, wasTaken, isDropped }, currentLink) {
  if (isDropped) return "Deleted by its scorer";
  if (link === null) return "From the organiser";
  const old = link < currentLink ? " with an old link" : " by a scorer";
  return (wasTaken ? "Taken over" : "Started") + old;
}

function detailOf(row, currentLink) {
  const scores = row.digest ? scoresOf(row.digest).flatMap(({ score }) => score ?? []) : [];
  const ending = row.digest?.state === "abandoned" && "Abandoned";
  return [scores.join(" v "), ending, storyOf(row, currentLink)].filter(Boolean).join(" · ");
}

/** Those that are most likely to need the organiser come first, and then the latest. */
const needsALook = (row) => !row.digest || row.wasTaken || row.isDropped;
const byNeed = (one, other) => needsALook(other) - needsALook(one) || (one.id < other.id ? 1 : -1);

const failure = ({ problem, again }) =>
  problem && { title: "Could not get this", hint: problemText(problem), onRetry: again };

function RowPage({ series: { plan, access }, row, onDone, ...page }) {
  const { sharedSeries } = useServices();
  const [isTakingOut, setTakingOut] = useState(false);
  const kept = useAnswer(() => sharedSeries.keptOf(plan.id, row));
  const { take, isBusy, error } = useTaking(({ id }) => id && onDone(PUT_BACK));
  if (isTakingOut)
    return (
      <TakeOutPage
        {...page}
        seriesId={plan.id}
        matchId={row.id}
        onBack={() => setTakingOut(false)}
        onDone={() => onDone(null)}
      />
    );
  const { versions = [] } = kept;
  const titleOf = (index) =>
    row.isDropped && index === versions.length - 1
      ? "When it was deleted"
      : `Before take-over${versions.length > 1 ? ` ${index + 1}` : ""}`;
  const takeOut = (
    <Row
      label="Take out of the series"
      icon="trash-outline"
      tone="danger"
      onPress={() => setTakingOut(true)}
    />
  );
  return (
    <SheetPage {...page} title={nameOf(row)} subtitle={storyOf(row, access.number)} error={error}>
      {row.digest && !row.isDropped && (
        <ScoresPanel title={`Now · ${dayAndTime(row.changedAt)}`} board={row.digest} />
      )}
      <Loadable loading={kept.isWaiting} error={failure(kept)}>
        {versions.map((version, index) => (
          <ScoresPanel key={index} title={titleOf(index)} board={scoreboardOf(version.match)}>
            <Button
              label="Put this back"
              icon="arrow-undo"
              variant="outline"
              disabled={isBusy}
              onPress={() => take(() => sharedSeries.putBack(plan.id, row, version))}
            />
          </ScoresPanel>
        ))}
      </Loadable>
      {takeOut}
    </SheetPage>
  );
}

/**
 * The matches that the server holds, for the organiser to keep, put back or take out. With `newLink`,
 * the page of the link that was just replaced, it lists those of the old links and then leads there.
 */
export default function ReviewPages({ series, newLink, onOpen, onClose }) {
  const { sharedSeries } = useServices();
  const { plan, access, view } = series;
  const [{ row, done }, setShown] = useState({});
  const { hasLinks, state } = useSending(series);
  // Until the server goes by the new links, it may refuse them, and the old one may start more.
  const isEarly = Boolean(newLink) && !hasLinks;
  const review = () => (isEarly ? Promise.resolve(null) : sharedSeries.review(plan.id));
  const answer = useAnswer(review, `${isEarly} ${done} ${view?.seq}`);
  if (row)
    return (
      <RowPage
        {...{ series, row, onClose }}
        onBack={() => setShown({})}
        onDone={(text) => setShown({ done: text })}
      />
    );

  const isOld = ({ link }) => link !== null && link < access.number;
  const rows = (answer.rows ?? [])
    .filter((each) => !plan.takenOut.includes(each.id) && (!newLink || isOld(each)))
    .sort(byNeed);
  const footer = newLink && (
    <Button
      label={rows.length > 0 ? "Keep these matches" : "Get the new link"}
      onPress={() => onOpen(newLink)}
    />
  );
  const isHeldUp = isEarly && !["active", "connecting"].includes(state);
  return (
    <SheetPage
      title={newLink ? "Matches of the old link" : "Check the matches"}
      subtitle="Tap one to put it back or take it out."
      footer={footer}
      onClose={onClose}
    >
      {done && <Notice tint="good" text={done} />}
      {isHeldUp && <Notice tint="caution" text={OLD_LINK_WORKS} />}
      <Loadable loading={answer.isWaiting} error={failure(answer)}>
        {rows.length === 0 && <Label tone="soft">There are no matches to check.</Label>}
        {rows.map((each) => (
          <Row
            key={each.code}
            label={nameOf(each)}
            detail={detailOf(each, access.number)}
            tone={needsALook(each) ? "caution" : "ink"}
            onPress={() => setShown({ row: each })}
          />
        ))}
      </Loadable>
    </SheetPage>
  );
}
