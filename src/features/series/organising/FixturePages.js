// The pages of usePlanSheet that start, change, add and remove a fixture.
import { useState } from "react";
import { readNumber } from "../../../../core/cricket/index.js";
import { hasStarted, isInTable } from "../../../../core/series/fixtures.js";
import { canStart } from "../../../../core/series/standings.js";
import { pairText } from "../../../../core/series/wording.js";
import { Button, Label, Row, SheetPage } from "../../../components/index.js";
import { Confirmation, Field, Toggle } from "../../../components/forms/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import TeamChoices from "./TeamChoices.js";

const SIDES = [0, 1];
const NOTE = "Note, like pitch and time";
const FOR_SCORERS = {
  waiting: "It can start once both teams are known.",
  ready: "Start it when the teams are ready.",
  playing: "Another phone has just started it.",
  over: "It has been played.",
};

export function FixturePage({ series: { standings, isScorers }, fixture, actions, page, push }) {
  const { id, name, games, teams, places, state, counted } = fixture;
  const step = (stepName, more) => () => push({ name: stepName, fixture: id, ...more });
  const isPlanned = standings.plan.fixtures.some((each) => each.id === id);
  const isStuck = state === "over" && !fixture.winner && !isInTable(fixture);
  const takesTeams = isPlanned && !isInTable(fixture) && !games.some(hasStarted);
  function start() {
    page.onClose();
    actions.start(fixture);
  }
  const footer = canStart(fixture) && (
    <Button label={counted ? "Play it again" : "Start match"} icon="play" onPress={start} />
  );
  const frame = { ...page, title: name, subtitle: pairText(fixture), footer };
  if (isScorers)
    return (
      <SheetPage {...frame}>
        <Label tone="soft">
          {fixture.note && state === "ready" ? fixture.note : FOR_SCORERS[state]}
        </Label>
      </SheetPage>
    );
  return (
    <SheetPage {...frame}>
      {isPlanned && (
        <>
          <Row label="Remove" icon="trash-outline" tone="danger" onPress={step("removeFixture")} />
          <Row label="Move it, or add a note" icon="create-outline" onPress={step("details")} />
        </>
      )}
      {takesTeams &&
        SIDES.map((side) => (
          <Row
            key={side}
            label={`Change ${teams[side]?.name ?? places[side]}`}
            detail={teams[side] ? undefined : "Put any team here."}
            icon="swap-horizontal"
            onPress={step("place", { side })}
          />
        ))}
      {games.filter(({ digest }) => digest.result || digest.state === "abandoned").length > 1 && (
        <Row
          label="Choose the match that counts"
          icon="git-compare-outline"
          onPress={step("choose")}
        />
      )}
      {isStuck && (
        <Row label="Award the match" icon="ribbon-outline" onPress={step("awardMatch")} />
      )}
      {!isPlanned && !isStuck && <Label tone="soft">Change it from the menu of its match.</Label>}
    </SheetPage>
  );
}

/** For a series with no fixtures. */
export function PairPage({ series: { standings }, first, actions, page, push }) {
  const { teams } = standings;
  const leaveFor = (go) => (choice) => {
    page.onClose();
    go(choice);
  };
  const start = leaveFor((pair) => actions.start({ teams: pair }));
  const one = teams.find(({ id }) => id === first);
  if (one)
    return (
      <SheetPage {...page} title={`Who plays ${one.name}?`}>
        <TeamChoices
          teams={teams.filter((team) => team !== one)}
          onChoose={(other) => start([one, other])}
        />
      </SheetPage>
    );
  return (
    <SheetPage {...page} title="Who is playing?">
      <Row label="Other teams" icon="add" onPress={leaveFor(actions.setUp)} />
      {teams.length === 2 ? (
        <Button label={pairText({ teams })} icon="play" onPress={() => start(teams)} />
      ) : (
        <TeamChoices teams={teams} onChoose={({ id }) => push({ name: "pair", first: id })} />
      )}
    </SheetPage>
  );
}

export function DetailsPage({ series: { plan }, fixture, page, apply }) {
  const [note, setNote] = useState(fixture.note ?? "");
  const [typed, setTyped] = useState(String(fixture.number));
  const number = readNumber(typed, { min: 1, max: plan.fixtures.length, unit: "in this series" });
  const save = () =>
    apply({ type: "fixture", fixture: fixture.id, note, number: number.value }) && page.onClose();
  const footer = <Button label="Save" disabled={Boolean(number.error)} onPress={save} />;
  return (
    <SheetPage {...page} title="Note and order" subtitle={pairText(fixture)} footer={footer}>
      <Field label={NOTE} value={note} onChangeText={setNote} />
      <Field
        label="Play it as match number"
        value={typed}
        error={number.error}
        inputMode="numeric"
        onChangeText={setTyped}
      />
    </SheetPage>
  );
}

export function PlacePage({ series: { standings }, fixture, side, page, save }) {
  const { team: placed, ...source } = fixture.sides[side];
  const put = (team) => save({ type: "place", fixture: fixture.id, side, team });
  return (
    <SheetPage {...page} title="Which team plays here?" subtitle={fixture.name}>
      {placed && Object.keys(source).length > 0 && (
        <Row
          label={fixture.places[side]}
          detail="Let the results decide."
          onPress={() => put(null)}
        />
      )}
      <TeamChoices teams={standings.teams} onChoose={({ id }) => put(id)} />
    </SheetPage>
  );
}

/** Beside a team, a side can be whoever wins or loses another labelled fixture. */
const sourcesIn = ({ fixtures }) =>
  fixtures
    .filter((fixture) => !isInTable(fixture))
    .flatMap(({ id, name }) => [
      { side: { winner: id }, text: `Winner of ${name}` },
      { side: { loser: id }, text: `Loser of ${name}` },
    ]);

export function AddFixturePage({ series: { standings }, page, save }) {
  const { newId } = useServices().people;
  const [form, setForm] = useState({ picks: [null, null], label: "", note: "", isFinal: false });
  const [choosing, setChoosing] = useState(null);
  const { picks, ...fields } = form;
  const change = (changed) => setForm({ ...form, ...changed });

  function pick(choice) {
    change({ picks: picks.map((old, side) => (side === choosing ? choice : old)) });
    setChoosing(null);
  }
  if (choosing !== null)
    return (
      <SheetPage {...page} title="Which team?" onBack={() => setChoosing(null)}>
        <TeamChoices
          teams={standings.teams}
          onChoose={({ id, name }) => pick({ side: { team: id }, text: name })}
        />
        {sourcesIn(standings).map((source, index) => (
          <Row key={index} label={source.text} onPress={() => pick(source)} />
        ))}
      </SheetPage>
    );

  const sides = picks.map((each) => each?.side ?? {});
  const add = () => save({ type: "addFixture", id: newId(), sides, ...fields });
  return (
    <SheetPage
      {...page}
      title="Add a fixture"
      footer={<Button label="Add fixture" onPress={add} />}
    >
      {["First team", "Second team"].map((label, side) => (
        <Row
          key={label}
          label={label}
          value={picks[side]?.text ?? "Not known yet"}
          onPress={() => setChoosing(side)}
        />
      ))}
      <Field
        label="Label (optional)"
        value={fields.label}
        onChangeText={(label) => change({ label })}
      />
      <Label variant="caption" tone="soft">
        Like Eliminator. A match with a label earns no points.
      </Label>
      <Toggle
        label="This is the final"
        value={fields.isFinal}
        onChange={(isFinal) => change({ isFinal })}
      />
      <Field label={NOTE} value={fields.note} onChangeText={(note) => change({ note })} />
    </SheetPage>
  );
}

export function RemoveFixturePage({ fixture, page, apply }) {
  const played = fixture.games.some(hasStarted)
    ? " Its match stays, but no longer counts for it."
    : "";
  return (
    <Confirmation
      {...page}
      title="Remove this fixture?"
      text={`${pairText(fixture)} will leave the list.${played}`}
      label="Remove"
      onConfirm={() => apply({ type: "removeFixture", fixture: fixture.id }) && page.onClose()}
    />
  );
}
