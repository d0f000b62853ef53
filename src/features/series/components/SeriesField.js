import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { nameKey } from "../../../../core/cricket/index.js";
import { FINAL, filingIn, readFiling } from "../../../../core/series/filing.js";
import {
  canStart,
  needsFixtures,
  openFixturesFor,
  standingsOf,
} from "../../../../core/series/standings.js";
import { filingFor, formatOf, mixedStartOf, startOf } from "../../../../core/series/starting.js";
import { teamsIn } from "../../../../core/series/teams.js";
import { pairText } from "../../../../core/series/wording.js";
import { Label } from "../../../components/index.js";
import { Chip, ChipRow, Field, Toggle } from "../../../components/forms/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useEditsIn } from "../../../hooks/useRoster.js";
import { useSeriesList } from "../../../hooks/useSeriesList.js";
import { useUsualFormat } from "../hooks/useUsualFormat.js";
import { latestFirst } from "../order.js";

const MOST_OFFERED = 8;
const KNOCKOUTS = ["Semi-final", "Final"];

function FieldWithOffers({ names, value, onChangeText, ...field }) {
  const typed = nameKey(value);
  const isChosen = names.some((name) => nameKey(name) === typed);
  const offers = isChosen ? [] : names.filter((name) => nameKey(name).includes(typed));
  return (
    <View className="gap-2">
      <Field value={value} onChangeText={onChangeText} {...field} />
      {offers.length > 0 && (
        <ChipRow label="Suggestions">
          {[...new Set(offers)].slice(0, MOST_OFFERED).map((name) => (
            <Chip key={name} label={name} className="max-w-68" onPress={() => onChangeText(name)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

/** A label for a match with no fixture. Where no final is planned, it can be the final. */
function RoundFields({ filing, mayBeFinal, onChange }) {
  const label = filing.label ?? "";
  function type(text) {
    const isFinal = nameKey(text) === "final" || (filing.fixture && nameKey(label) !== "final");
    const fixture = mayBeFinal && isFinal && text.trim() ? FINAL : null;
    onChange({ ...filing, label: text, fixture });
  }
  return (
    <View className="gap-1">
      <FieldWithOffers
        label="Knockout round (optional)"
        names={mayBeFinal ? KNOCKOUTS : []}
        value={label}
        error={readFiling({ name: label }).error}
        onChangeText={type}
      />
      {mayBeFinal && Boolean(label.trim()) && (
        <Toggle
          label="The winner is the champion"
          value={filing.fixture === FINAL}
          onChange={(isFinal) => onChange({ ...filing, fixture: isFinal ? FINAL : null })}
        />
      )}
    </View>
  );
}

const pairIn = ({ plan }, teams) => [teams.A, teams.B].map(teamsIn(plan, []).named);

/**
 * A match's series, and then its fixture or its label.
 * - filing: as typed, or null. `readFiling` gives what the match takes
 * - teams: the match's two names
 * - matchId: of a match that has started, which is offered only its own teams' fixtures
 * - choose: the id of a series to choose as the form opens
 * - onChange(filing, fill): `fill` is what a newly chosen series or fixture gives a new match
 */
export default function SeriesField({ filing, teams, matchId, choose, onChange }) {
  const { newId } = useServices().people;
  const { list, byId, byMatch, deleted, states } = useSeriesList();
  const usual = useUsualFormat();
  const editsIn = useEditsIn();
  const [ownId] = useState(newId);
  // The series of this match alone is being named here, and is not one to choose.
  const known = latestFirst(list).filter(({ plan }) => plan.id !== ownId);
  const standingsIn = ({ plan, digests }) =>
    standingsOf(
      plan,
      digests.filter(({ id, state }) => id !== matchId && state !== "setup")
    );
  const chosen = known.find((series) => series === byId.get(filing?.series));
  const standings = chosen && standingsIn(chosen);
  const isShown = filing && !deleted.includes(filing.series);

  const roleIn = (series) => states.get(series?.plan.id)?.access?.role;
  const home = byMatch.get(matchId);
  const isSent = home?.digests.some(
    ({ id, state, copy }) => id === matchId && (state !== "setup" || copy?.code)
  );
  const homeRole = isSent && roleIn(home);
  const sharingNote =
    (homeRole === "scorer" && "Only the organiser can take a match out of this series.") ||
    (homeRole && chosen !== home && `It will leave ${home.plan.name} for everyone.`) ||
    (!homeRole && roleIn(chosen) && "This series is shared, so the match goes online.");

  function pick(from, fixture) {
    const format = formatOf(from) ?? usual;
    const { choices } = startOf(from, fixture, format, editsIn(from.plan));
    onChange(filingFor(from, fixture), { ...format, ...choices });
  }

  function typeName(name) {
    if (homeRole === "scorer") return;
    const series = known.find(({ plan }) => nameKey(plan.name) === nameKey(name));
    const round = chosen ? {} : { label: filing?.label ?? null, fixture: filing?.fixture ?? null };
    if (!series) return onChange(name ? filingIn({ id: ownId, name }, round) : null);
    if (series === chosen) return onChange({ ...filing, name });
    const joined = standingsIn(series);
    const format = formatOf(joined);
    const [fixture] = openFixturesFor(joined, pairIn(joined, teams));
    if (fixture) return pick(joined, fixture);
    const hasSides = series.plan.sidesChange && joined.matches.length > 0;
    const sides = hasSides && mixedStartOf(joined, format, editsIn(series.plan)).choices;
    onChange(filingIn({ id: series.plan.id, name }), format ? { ...format, ...sides } : undefined);
  }

  const wanted = byId.get(choose)?.plan.name;
  const chooseWanted = useEffectEvent(() => wanted && typeName(wanted));
  useEffect(() => void chooseWanted(), [wanted]);

  const planned = standings?.fixtures.slice(0, standings.plan.fixtures.length);
  const given = chosen && !filing.label && new Map(chosen.plan.joined).get(matchId);
  const fixture = planned?.find(({ id }) => id === (filing.fixture ?? given));
  const theirs = standings ? openFixturesFor(standings, pairIn(standings, teams)) : [];
  const others = matchId || !planned ? [] : planned.filter(canStart);
  const offered = [...new Set([fixture, ...theirs, ...others])].filter((each) =>
    planned?.includes(each)
  );
  const earnsNothing = standings && needsFixtures(standings.plan) && !fixture && !filing.label;
  // A new match in a cup is nearly always one of its fixtures.
  const asksRound = Boolean(matchId) || offered.length === 0 || filing.label !== null;
  const hasOtherTeams =
    fixture?.state === "ready" &&
    pairIn(standings, teams).some((team) => team && !fixture.teams.includes(team));
  return (
    <View className="gap-3">
      <FieldWithOffers
        label="Series (optional)"
        names={known.map(({ plan }) => plan.name)}
        value={isShown ? filing.name : ""}
        error={readFiling({ name: filing?.name }).error}
        readOnly={homeRole === "scorer"}
        onChangeText={typeName}
      />
      {sharingNote && (
        <Label variant="caption" tone="soft">
          {sharingNote}
        </Label>
      )}
      {offered.length > 0 && (
        <ChipRow label="Fixtures">
          {offered.slice(0, MOST_OFFERED).map((each) => (
            <Chip
              key={each.id}
              label={each.name}
              detail={pairText(each)}
              chosen={each === fixture}
              aria-pressed={each === fixture}
              className="max-w-68"
              onPress={() =>
                each === fixture ? onChange(filingIn(chosen.plan)) : pick(standings, each)
              }
            />
          ))}
        </ChipRow>
      )}
      {hasOtherTeams && (
        <Label variant="caption" tone="caution">
          {`${fixture.name} is ${pairText(fixture)}. These are other teams.`}
        </Label>
      )}
      {earnsNothing && (
        <Label variant="caption" tone="caution">
          With no fixture, this match earns no points.
        </Label>
      )}
      {isShown && Boolean(filing.name.trim()) && !fixture && asksRound && (
        <RoundFields
          filing={filing}
          mayBeFinal={!chosen?.plan.final && !chosen?.plan.qualifiers}
          onChange={onChange}
        />
      )}
    </View>
  );
}
