import { View } from "react-native";
import { countText } from "../../../../core/cricket/index.js";
import { needsFixtures } from "../../../../core/series/standings.js";
import { drawText } from "../../../../core/series/wording.js";
import { Notice, Row, ScrollBody } from "../../../components/index.js";
import { Toggle } from "../../../components/forms/index.js";
import { MODE_NAMES, rulesName } from "../../rules/index.js";
import SectionTitle from "../components/SectionTitle.js";
import { UNSAVED } from "../components/SeriesNotices.js";
import TeamList from "./TeamList.js";

const TOO_FEW = { message: "Add two teams first." };

const formatText = ({ mode, overs, players, rules }) =>
  [MODE_NAMES[mode], countText(overs, "over"), `${players} a side`, rulesName(rules)].join(" · ");

/** All that can be changed in a plan. Props: series (of useSeries), ask (of usePlanSheet). */
export default function PlanRows({ series, ask }) {
  const { plan, standings, format, problem, unsaved } = series;
  const teams = needsFixtures(plan) ? plan.teams : standings.teams;
  const opening = (name, more) => ({ onPress: () => ask({ name, ...more }) });
  const refusal = teams.length < 2 ? TOO_FEW : undefined;
  const deletion = (
    <Row label="Delete the series" icon="trash-outline" tone="danger" {...opening("remove")} />
  );
  if (problem) return <ScrollBody>{deletion}</ScrollBody>;
  return (
    <ScrollBody>
      {unsaved && <Notice text={UNSAVED} />}
      <View className="gap-2">
        <Row label="Name" detail={plan.name} icon="create-outline" {...opening("name")} />
        <Row
          label="Every match"
          detail={formatText(format)}
          icon="options-outline"
          {...opening("format")}
        />
        {!plan.sidesChange && (
          <>
            <Row
              label="Points"
              detail={`Win ${plan.points.win} · Tie ${plan.points.tie} · Abandoned ${plan.points.noResult}`}
              icon="calculator-outline"
              {...opening("points")}
            />
            <Row
              label="Groups and knockouts"
              detail={drawText(plan)}
              icon="git-network-outline"
              refusal={refusal}
              {...opening("draw", { teamCount: teams.length })}
            />
            <Row
              label="Add a fixture"
              icon="calendar-outline"
              refusal={refusal}
              {...opening("addFixture")}
            />
          </>
        )}
        {plan.fixtures.length === 0 && (
          <Toggle
            label="Sides change every match"
            value={plan.sidesChange}
            onChange={(sidesChange) => series.change({ type: "set", sidesChange })}
          />
        )}
      </View>
      {!plan.sidesChange && (
        <View className="gap-2">
          <SectionTitle>Teams</SectionTitle>
          <TeamList
            teams={teams}
            groups={plan.groups}
            onOpen={({ id }) => ask({ name: "team", team: id })}
          />
          <Row label="Add teams" icon="add" {...opening("addTeams")} />
        </View>
      )}
      {deletion}
    </ScrollBody>
  );
}
