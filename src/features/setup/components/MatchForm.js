import { useState } from "react";
import { View } from "react-native";
import { RULES, TEAMS, isNamed, nameKey, otherTeam } from "../../../../core/cricket/index.js";
import {
  Button,
  Field,
  Notice,
  Screen,
  ScrollBody,
  Segments,
  Sheet,
  SideBySide,
  Toggle,
} from "../../../components/index.js";
import { useRemembered } from "../../people/index.js";
import { RulesPage, RulesRow } from "../../rules/index.js";
import { SeriesField } from "../../series/index.js";
import { readDraft } from "../draft.js";
import TeamField from "./TeamField.js";

export const MODE_NAMES = { quick: "Quick", detailed: "Detailed" };
const MODE_HINTS = {
  quick: "Team totals and every ball, with no player names.",
  detailed: "A full scorecard, with every batter and bowler.",
};
const SWITCHES = ["lastBatterAlone", "freeHit"];

/**
 * The whole screen of a match's choices. Other props go to Screen, and children above the form.
 * - base, draft, onChange: see draft.js, and a call with the draft's changed fields
 * - matchId: the match being changed, if it is made already
 * - label, onDone: the main button, and a call with the choices
 */
export default function MatchForm({
  base,
  draft,
  onChange,
  matchId,
  label,
  onDone,
  children,
  ...screen
}) {
  const [showsRules, setShowsRules] = useState(false);
  const remembered = useRemembered(matchId);
  const { teams, overs, players, rules, filing, isValid, choices } = readDraft(draft, base);
  const hasMoreNames =
    Boolean(draft.players) && TEAMS.some((team) => choices.lineups[team].length > players.value);

  const typeRules = (fields) => onChange({ rules: { ...draft.rules, ...fields } });
  const rulesProps = { form: rules, lastRules: remembered.lastRules, onType: typeRules };
  const hideRules = () => setShowsRules(false);
  const sheet = showsRules && (
    <Sheet onDismiss={hideRules}>
      <RulesPage {...rulesProps} label="Done" onDone={hideRules} onClose={hideRules} />
    </Sheet>
  );

  function teamField(team) {
    const lineup = choices.lineups[team];
    const isOwn = draft.picked?.[team] || lineup.some(isNamed) || lineup.length !== players.value;
    const opponent = nameKey(teams[otherTeam(team)].text);
    const pick = (picked) =>
      onChange({
        teams: { ...draft.teams, [team]: picked?.name ?? base.teams[team] },
        picked: { ...draft.picked, [team]: picked },
      });
    return (
      <TeamField
        key={team}
        team={team}
        {...teams[team]}
        onType={(text) => onChange({ teams: { ...draft.teams, [team]: text } })}
        offered={remembered.teams.filter(({ name }) => nameKey(name) !== opponent)}
        onPick={pick}
        onUnpick={draft.picked?.[team] ? () => pick(null) : undefined}
        lineup={isOwn ? lineup : null}
      />
    );
  }
  const numberProps = (name, { text, error }) => ({
    value: text,
    error,
    inputMode: "numeric",
    onChangeText: (typed) => onChange({ [name]: typed }),
  });

  return (
    <Screen {...screen} sheet={sheet}>
      {children}
      <ScrollBody
        footer={<Button label={label} disabled={!isValid} onPress={() => onDone(choices)} />}
      >
        {TEAMS.map(teamField)}
        <SideBySide className="gap-3">
          <Field label="Overs" {...numberProps("overs", overs)} />
          <Field label="Players per side" {...numberProps("players", players)} />
        </SideBySide>
        {hasMoreNames && (
          <Notice tint="caution" text="Named players stay until you drop them on Players." />
        )}
        <Segments
          label="Mode"
          options={MODE_NAMES}
          hint={MODE_HINTS[choices.mode]}
          value={choices.mode}
          onChange={(mode) => onChange({ mode })}
        />
        <View className="-my-2">
          {SWITCHES.map((name) => (
            <Toggle
              key={name}
              label={RULES[name].label}
              value={choices.rules[name]}
              onChange={(value) => typeRules({ [name]: value })}
            />
          ))}
        </View>
        <RulesRow {...rulesProps} onOpen={() => setShowsRules(true)} />
        <SeriesField
          filing={filing}
          teams={choices.teams}
          onChange={(to) => onChange({ filing: to })}
        />
      </ScrollBody>
    </Screen>
  );
}
