// The pages of usePlanSheet that change the series as a whole.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { countText, readNumber } from "../../../../core/cricket/index.js";
import { PLAN_LIMITS } from "../../../../core/series/plan.js";
import { replan } from "../../../../core/series/planning.js";
import { standingsOf } from "../../../../core/series/standings.js";
import { drawText, planDifferences } from "../../../../core/series/wording.js";
import {
  Button,
  Label,
  Notice,
  Row,
  SheetPage,
  SideBySide,
  raiseTapShield,
} from "../../../components/index.js";
import { Confirmation, Field, RenamePage, Toggle } from "../../../components/forms/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { matchesText } from "../../matches/index.js";
import { RulesPage } from "../../rules/index.js";
import DrawFields, { drawFor } from "./DrawFields.js";
import FormatFields, { readFormat } from "./FormatFields.js";
import { readSeriesName } from "./seriesName.js";

export function NamePage({ series: { plan, list }, page, save }) {
  return (
    <RenamePage
      {...page}
      title="Rename the series"
      name={plan.name}
      read={(text) => readSeriesName(text, list, plan.id)}
      onSave={(name) => save({ type: "rename", name })}
    />
  );
}

const withoutPoints = ({ matches }) => matches.filter(({ amiss }) => amiss === "noFixture").length;

export function DrawPage({ series: { plan, digests, standings }, teamCount, page, save }) {
  const [chosen, setChosen] = useState(plan);
  const draw = drawFor(teamCount, chosen);
  const change = { type: "draw", ...draw };
  const { plan: redrawn, error } = replan(plan, digests, change);
  const lost = redrawn
    ? withoutPoints(standingsOf(redrawn, digests)) - withoutPoints(standings)
    : 0;
  const footer = (
    <>
      {error && <Notice text={error} />}
      {lost > 0 && (
        <Notice tint="caution" text={`${matchesText(lost)} already played will earn no points.`} />
      )}
      {redrawn && (
        <Label variant="small" tone="soft" className="text-center">
          {`${drawText(redrawn)}: ${countText(redrawn.fixtures.length, "fixture")}`}
        </Label>
      )}
      <Button label="Save" disabled={!redrawn} onPress={() => save(change)} />
    </>
  );
  return (
    <SheetPage {...page} title="Groups and knockouts" footer={footer}>
      <DrawFields
        teams={teamCount}
        draw={draw}
        onChange={(fields) => setChosen({ ...draw, ...fields })}
      />
    </SheetPage>
  );
}

export function FormatPage({ series: { format }, page, save }) {
  const [typed, setTyped] = useState({});
  const [showsRules, setShowsRules] = useState(false);
  const form = readFormat(format, typed);
  const type = (fields) => setTyped({ ...typed, ...fields });
  const rulesProps = {
    form: form.rules,
    onType: (fields) => type({ rules: { ...typed.rules, ...fields } }),
  };
  const hideRules = () => setShowsRules(false);
  if (showsRules)
    return (
      <RulesPage {...page} {...rulesProps} label="Done" onDone={hideRules} onBack={hideRules} />
    );
  const footer = (
    <Button
      label="Save"
      disabled={!form.format}
      onPress={() => save({ type: "set", format: form.format })}
    />
  );
  return (
    <SheetPage
      {...page}
      title="Every match"
      subtitle="Matches that have started stay as they are."
      footer={footer}
    >
      <FormatFields
        form={form}
        onType={type}
        rulesProps={rulesProps}
        onOpenRules={() => setShowsRules(true)}
      />
    </SheetPage>
  );
}

const POINT_LABELS = { win: "Win", tie: "Tie", noResult: "Abandoned" };

export function PointsPage({ series: { plan }, page, save }) {
  const [typed, setTyped] = useState({});
  const [tieBreak, setTieBreak] = useState(plan.tieBreak);
  const fields = Object.entries(POINT_LABELS).map(([name, label]) => {
    const text = typed[name] ?? String(plan.points[name]);
    return { name, label, text, ...readNumber(text, PLAN_LIMITS.points) };
  });
  const points = Object.fromEntries(fields.map(({ name, value }) => [name, value]));
  const footer = (
    <Button
      label="Save"
      disabled={fields.some(({ error }) => error)}
      onPress={() => save({ type: "set", points, tieBreak })}
    />
  );
  return (
    <SheetPage {...page} title="Points" footer={footer}>
      <SideBySide>
        {fields.map(({ name, label, text, error }) => (
          <Field
            key={name}
            label={label}
            value={text}
            error={error}
            inputMode="numeric"
            onChangeText={(changed) => setTyped({ ...typed, [name]: changed })}
          />
        ))}
      </SideBySide>
      <Toggle
        label="Wins come before net run rate"
        value={tieBreak === "wins"}
        onChange={(isWins) => setTieBreak(isWins ? "wins" : "runRate")}
      />
      <Label variant="caption" tone="soft">
        To add or take away points for one team, tap that team.
      </Label>
    </SheetPage>
  );
}

export function RivalsPage({ series: { plan, rivals, access }, page }) {
  const { plans } = useServices();
  function keep(version) {
    raiseTapShield();
    plans.choose(plan.id, version);
    page.onClose();
  }
  return (
    <SheetPage
      {...page}
      title="Which plan is right?"
      subtitle="It was changed in two places. No match is lost."
    >
      {rivals.map((rival, index) => (
        <Row
          key={index}
          label={access ? "Use the other plan" : "Use the backup's plan"}
          detail={planDifferences(rival, plan)}
          onPress={() => keep(rival)}
        />
      ))}
      <Row
        label="Keep this device's plan"
        detail={rivals.length === 1 ? planDifferences(plan, rivals[0]) : undefined}
        onPress={() => keep(plan)}
      />
    </SheetPage>
  );
}

export function DeletePage({ series: { plan, digests, access }, page }) {
  const { seriesMatches } = useServices();
  const navigation = useNavigation();
  const [withMatches, setWithMatches] = useState(digests.length === 0 ? false : null);
  const [error, setError] = useState(null);
  const count = matchesText(digests.length);
  function remove() {
    raiseTapShield();
    seriesMatches.remove({ plan, digests }, { withMatches }).then(
      () => navigation.popTo("Home"),
      () => setError("Could not delete it all. Try again.")
    );
  }
  if (withMatches === null)
    return (
      <SheetPage {...page} title="Delete the series" subtitle={`It has ${count}.`}>
        <Row
          label="Delete its matches too"
          icon="trash-outline"
          tone="danger"
          onPress={() => setWithMatches(true)}
        />
        <Row label="Keep its matches" icon="list" onPress={() => setWithMatches(false)} />
      </SheetPage>
    );
  const matches = withMatches
    ? ` So will its ${count}.`
    : digests.length > 0
      ? " Its matches stay on Home."
      : "";
  return (
    <Confirmation
      {...page}
      error={error}
      title={`Delete ${plan.name}?`}
      text={`Its teams, fixtures and table will be gone${access ? ", and sharing will stop for everyone" : ""}.${matches} This cannot be undone.`}
      label="Delete"
      onConfirm={remove}
    />
  );
}
