// The pages of usePlanSheet that add, change and remove a team.
import { useState } from "react";
import { View } from "react-native";
import { countText, readName, readNumber } from "../../../../core/cricket/index.js";
import { personKey } from "../../../../core/people/keys.js";
import { GROUP_LETTERS, PLAN_LIMITS } from "../../../../core/series/plan.js";
import { replan } from "../../../../core/series/planning.js";
import { latestSideOf } from "../../../../core/series/starting.js";
import { adjustmentText } from "../../../../core/series/wording.js";
import { Button, IconButton, Label, Row, Segments, SheetPage } from "../../../components/index.js";
import { Confirmation, Field, RenamePage } from "../../../components/forms/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { PasteSheet } from "../../lists/index.js";
import { matchesText } from "../../matches/index.js";
import { useKnownTeams } from "../hooks/useKnownTeams.js";
import ChoiceChips from "./ChoiceChips.js";
import NameAdder from "./NameAdder.js";

const playedBy = (team, { matches }) =>
  matches.filter(
    ({ teams, digest }) => digest.state !== "setup" && Object.values(teams).includes(team)
  );

export function AddTeamsPage({ series: { plan }, page, push, save }) {
  const { offersFor, teamCalled } = useKnownTeams();
  const [text, setText] = useState("");
  return (
    <SheetPage
      {...page}
      title="Add teams"
      subtitle={plan.groups > 0 ? "Their fixtures are added too." : undefined}
    >
      <NameAdder
        label="Team name"
        text={text}
        offers={offersFor(text, plan.teams)}
        onType={setText}
        onAdd={(name) => save({ type: "addTeams", teams: [teamCalled(name)] })}
        onPaste={(pasted) => push({ name: "pasteTeams", text: pasted })}
      />
    </SheetPage>
  );
}

export function PasteTeamsSheet({ series: { plan, digests }, text, page, apply }) {
  const { teamCalled } = useKnownTeams();
  const adding = (names) => ({ type: "addTeams", teams: names.map(teamCalled) });
  return (
    <PasteSheet
      title="Paste the teams"
      noun="team"
      text={text}
      reading={{ of: "teams" }}
      problemWith={(names) => replan(plan, digests, adding(names)).error}
      onUse={(names) => apply(adding(names)) && page.onClose()}
      onClose={page.onBack}
    />
  );
}

export function TeamPage({ series: { plan, standings }, team, page, push, apply }) {
  const step = (name) => () => push({ name, team: team.id });
  const change = (fields) => apply({ type: "team", team: team.id, ...fields });
  const hasPlayed = playedBy(team, standings).length > 0;
  const isKnockout = plan.groups === 0 && plan.qualifiers > 0;
  const isListed = plan.teams.includes(team);
  return (
    <SheetPage {...page} title={team.name}>
      {plan.groups > 1 && (
        <ChoiceChips
          label={hasPlayed ? "Group (only its matches in this group count)" : "Group"}
          options={GROUP_LETTERS.slice(0, plan.groups).map((letter) => [letter])}
          value={team.group}
          onChange={(group) => change({ group })}
        />
      )}
      {isKnockout && !standings.matches.some(({ fixture }) => fixture) && (
        <ChoiceChips
          label="Place in the draw (1 is the best team)"
          options={plan.teams.map((_team, index) => [index + 1])}
          value={plan.teams.indexOf(team) + 1}
          onChange={(seed) => change({ seed })}
        />
      )}
      {isListed && (plan.fixtures.length > 0 || !hasPlayed) && (
        <Row
          label="Remove the team"
          icon="trash-outline"
          tone="danger"
          onPress={step("removeTeam")}
        />
      )}
      {!isKnockout && (
        <Row label="Add or take away points" icon="calculator-outline" onPress={step("adjust")} />
      )}
      <Row label="Rename" icon="create-outline" onPress={step("teamName")} />
      <Row
        label="Squad"
        detail={team.squad.length > 0 ? countText(team.squad.length, "player") : "No names yet"}
        icon="people-outline"
        onPress={step("squad")}
      />
    </SheetPage>
  );
}

export function TeamNamePage({ team, page, save }) {
  return (
    <RenamePage
      {...page}
      title="Rename the team"
      subtitle="It keeps its results."
      name={team.name}
      read={readName}
      onSave={(name) => save({ type: "team", team: team.id, name })}
    />
  );
}

/** `adding(names)` gives the change that puts them in the squad, and `problemWith(names)` why it cannot. */
function useSquad({ standings, edits }, team) {
  const { newId } = useServices().people;
  const { teamCalled } = useKnownTeams();
  const isCalled = (name) => (other) => personKey(other.name) === personKey(name);
  const played = [...latestSideOf(standings, team, edits), ...teamCalled(team.name).squad];
  const newAmong = (names) => names.filter((name) => !team.squad.some(isCalled(name)));
  function adding(names) {
    // Someone of this name who has played for this team is that person, once.
    const squad = [...team.squad];
    for (const name of newAmong(names)) {
      const isFree = ({ person }) => person && !squad.some((each) => each.person === person);
      squad.push({ name, person: played.filter(isFree).find(isCalled(name))?.person ?? newId() });
    }
    return { type: "team", team: team.id, squad };
  }
  const { max } = PLAN_LIMITS.squad;
  return {
    adding,
    offers: newAmong([...new Set(played.map(({ name }) => name))]),
    problemWith: (names) =>
      (newAmong(names).length === 0 &&
        "Already in the squad. For a second player with that name, add a letter.") ||
      (team.squad.length + newAmong(names).length > max &&
        `A squad can have ${max} players at most.`),
  };
}

function RemovableLine({ text, label, onRemove }) {
  return (
    <View className="-my-1 flex-row items-center">
      <Label variant="label" className="flex-1">
        {text}
      </Label>
      <IconButton icon="close" tone="soft" label={label} onPress={onRemove} />
    </View>
  );
}

export function SquadPage({ series, team, page, push, apply }) {
  const { adding, offers, problemWith } = useSquad(series, team);
  const [typing, setTyping] = useState({ text: "" });
  function add(text) {
    const { value, error: badName } = readName(text);
    const error = badName || problemWith([value]) || undefined;
    setTyping({ text: error ? text : "", error });
    return !error && apply(adding([value]));
  }
  const done = () => (!typing.text.trim() || add(typing.text)) && page.onClose();
  const without = (player) => team.squad.filter((each) => each !== player);
  return (
    <SheetPage
      {...page}
      title="Squad"
      subtitle={team.name}
      footer={<Button label="Done" onPress={done} />}
    >
      <NameAdder
        label="Add a player"
        {...typing}
        offers={offers}
        onType={(text) => setTyping({ text })}
        onAdd={add}
        onPaste={(text) => push({ name: "pasteSquad", team: team.id, text })}
      />
      {team.squad.map((player, index) => (
        <RemovableLine
          key={index}
          text={`${index + 1}. ${player.name}`}
          label={`Remove ${player.name}`}
          onRemove={() => apply({ type: "team", team: team.id, squad: without(player) })}
        />
      ))}
    </SheetPage>
  );
}

export function PasteSquadSheet({ series, team, text, page, save }) {
  const { adding, problemWith } = useSquad(series, team);
  return (
    <PasteSheet
      title="Paste the squad"
      subtitle={team.name}
      text={text}
      reading={{ team: "A", teams: { A: team.name } }}
      problemWith={problemWith}
      onUse={(names) => save(adding(names))}
      onClose={page.onBack}
    />
  );
}

const DIRECTIONS = { less: "Take away", more: "Add" };

export function AdjustPage({ series: { plan }, team, page, apply }) {
  const [form, setForm] = useState({ direction: "less", text: "1", reason: "" });
  const change = (fields) => setForm({ ...form, ...fields });
  const { value, error } = readNumber(form.text, PLAN_LIMITS.adjustment);
  const points = form.direction === "less" ? -value : value;
  const adjust = () =>
    apply({ type: "adjust", team: team.id, points, reason: form.reason }) && page.onClose();
  const footer = <Button label="Save" disabled={Boolean(error)} onPress={adjust} />;
  return (
    <SheetPage {...page} title="Change points" subtitle={team.name} footer={footer}>
      {plan.adjustments.map(
        (each, index) =>
          each.team === team.id && (
            <RemovableLine
              key={index}
              text={adjustmentText(each)}
              label={`Take back ${adjustmentText(each)}`}
              onRemove={() => apply({ type: "removeAdjustment", index })}
            />
          )
      )}
      <Segments
        label="Change"
        options={DIRECTIONS}
        value={form.direction}
        onChange={(direction) => change({ direction })}
      />
      <Field
        label="Points"
        value={form.text}
        error={error}
        inputMode="numeric"
        onChangeText={(text) => change({ text })}
      />
      <Field
        label="Why? The table will show it"
        autoCapitalize="sentences"
        value={form.reason}
        onChangeText={(reason) => change({ reason })}
      />
    </SheetPage>
  );
}

export function RemoveTeamPage({ series: { standings }, team, page, apply }) {
  const played = playedBy(team, standings).length;
  const lost = played > 0 ? ` No team will get points from its ${matchesText(played)}.` : "";
  return (
    <Confirmation
      {...page}
      title={`Remove ${team.name}?`}
      text={`Its fixtures go too.${lost}`}
      label="Remove"
      onConfirm={() => apply({ type: "removeTeam", team: team.id }) && page.onClose()}
    />
  );
}
