// The pages of usePlanSheet about a match of a shared series.
import { useNavigation } from "@react-navigation/native";
import { fixtureText, isClosed } from "../../../../core/cricket/index.js";
import { mayTakeOver, rowElsewhere } from "../../../../core/series/sharedView.js";
import { canStart } from "../../../../core/series/standings.js";
import { Button, Label, Row, SheetPage } from "../../../components/index.js";
import { TakeOutPage, TakeOverPage } from "../../seriesSharing/index.js";

const rowOf = ({ view }, { digest }) => view?.rows.find(({ id }) => id === digest.id);

/** A copy that has been collected is taken over by itself, when it is first corrected. */
function canTake(series, match) {
  const row = rowElsewhere(series, match.digest.id);
  return Boolean(row) && mayTakeOver(series.access.role, row);
}

/** Whether SharedMatchPage would offer anything. */
export const hasSharedMenu = (series, match) =>
  !series.isScorers || canTake(series, match) || Boolean(match.fixture && canStart(match.fixture));

export function SharedMatchPage({ series, match, actions, page, push }) {
  const { digest, fixture, name, amiss } = match;
  const step = (stepName) => () => push({ name: stepName, match: digest.id });
  function playAgain() {
    page.onClose();
    actions.start(fixture);
  }
  const footer = fixture && canStart(fixture) && (
    <Button label="Play it again" icon="play" onPress={playAgain} />
  );
  return (
    <SheetPage {...page} title={name} subtitle={fixtureText(digest.teams)} footer={footer}>
      {!series.isScorers && (
        <>
          <Row
            label="Take out of the series"
            icon="trash-outline"
            tone="danger"
            onPress={step("takeOut")}
          />
          {fixture && (
            <Row
              label="Its fixture"
              detail="Notes, order and which result counts"
              icon="calendar-outline"
              onPress={() => push({ name: "fixture", fixture: fixture.id })}
            />
          )}
          {amiss === "noFixture" && (
            <Row label="Give it a fixture" icon="calendar-outline" onPress={step("stray")} />
          )}
        </>
      )}
      {canTake(series, match) && (
        <Row
          label="Take over"
          detail="Score it on this phone."
          icon="phone-portrait-outline"
          onPress={step("takeOver")}
        />
      )}
      {!hasSharedMenu(series, match) && (
        <Label tone="soft">Only the organiser can change this now.</Label>
      )}
    </SheetPage>
  );
}

export function TakeOverMatchPage({ series, match, page }) {
  const navigation = useNavigation();
  const row = rowOf(series, match);
  if (!row) return <SheetPage {...page} title="This match has left the series" />;
  function open(id) {
    page.onClose();
    if (navigation.isFocused())
      navigation.navigate(isClosed(row.digest.state) ? "Scorecard" : "Match", { id });
  }
  return <TakeOverPage {...page} seriesId={series.plan.id} row={row} onTaken={open} />;
}

export function TakeOutMatchPage({ series: { plan }, match, page }) {
  return (
    <TakeOutPage {...page} seriesId={plan.id} matchId={match.digest.id} onDone={page.onClose} />
  );
}
