import { useState } from "react";
import { View } from "react-native";
import { RULES, TEAMS } from "../../../../core/cricket/index.js";
import {
  Button,
  Label,
  Notice,
  Screen,
  ScrollBody,
  Sheet,
  SideBySide,
} from "../../../components/index.js";
import { Field, Toggle } from "../../../components/forms/index.js";
import { useSeriesList } from "../../../hooks/useSeriesList.js";
import { firstFew } from "../../../utils/firstFew.js";
import { useRemembered } from "../../people/index.js";
import { ModeField, RulesPage, RulesRow } from "../../rules/index.js";
import { SeriesField } from "../../series/index.js";
import { useSquadChoice } from "../hooks/useSquadChoice.js";
import { changesFrom, readDraft } from "../matchForm.js";
import SquadQuestion from "./SquadQuestion.js";
import TeamField from "./TeamField.js";

const MOST_NAMED = 3;
const SWITCHES = ["lastBatterAlone", "freeHit"];

/**
 * The whole screen of a match's choices. Other props go to Screen, and children above the form.
 * - base, draft, onChange: see matchForm.js, and a call with the changes to the draft
 * - onLeaveField: called as the scorer leaves a text field
 * - matchId: the match being changed, if it is made already
 * - series: the id of one to choose as the form opens
 * - label, onDone: the main button, and a call with what `readDraft` gives
 */
export default function MatchForm({
  base,
  draft,
  onChange,
  onLeaveField,
  matchId,
  series,
  label,
  onDone,
  children,
  ...screen
}) {
  const [showsRules, setShowsRules] = useState(false);
  const remembered = useRemembered(matchId);
  const form = readDraft(draft, base);
  const { overs, players, rules, filing, problem, leftOut, choices } = form;
  const squads = useSquadChoice({ form, draft, base, remembered, onChange });
  const hasMoreNames =
    Boolean(draft.players) && TEAMS.some((team) => choices.lineups[team].length > players.value);
  const leftOutNames = TEAMS.flatMap((team) => leftOut[team].map(({ name }) => name));

  const typeRules = (fields) => onChange({ rules: fields });
  const rulesProps = { form: rules, lastRules: remembered.lastRules, onType: typeRules };
  const hideRules = () => setShowsRules(false);
  const sheet = showsRules ? (
    <Sheet onDismiss={hideRules}>
      <RulesPage {...rulesProps} label="Done" onDone={hideRules} onClose={hideRules} />
    </Sheet>
  ) : (
    squads.question && <SquadQuestion {...squads.question} />
  );

  // A series fills in the rest, so it comes first. Until there is one it stays out of the way.
  const [isTypedLast, setIsTypedLast] = useState(false);
  const seriesLeads = useSeriesList().list.length > 0 && !isTypedLast;
  function file(typed, fill) {
    setIsTypedLast(!seriesLeads);
    squads.change({ filing: typed, ...(fill && changesFrom(fill)) });
  }
  const seriesField = (
    <SeriesField filing={filing} teams={choices.teams} choose={series} onChange={file} />
  );

  const numberProps = (name, { text, error }) => ({
    value: text,
    error,
    inputMode: "numeric",
    onChangeText: (typed) => onChange({ [name]: typed }),
    onBlur: onLeaveField,
  });
  const footer = (
    <>
      {problem && <Notice text={problem} />}
      <Button label={label} disabled={Boolean(problem)} onPress={() => onDone(form)} />
    </>
  );

  return (
    <Screen {...screen} sheet={sheet}>
      {children}
      <ScrollBody footer={footer}>
        {seriesLeads && seriesField}
        {TEAMS.map((team) => (
          <TeamField key={team} team={team} {...squads.fieldOf(team)} onBlur={onLeaveField} />
        ))}
        <SideBySide className="gap-3">
          <Field label="Overs" {...numberProps("overs", overs)} />
          <Field label="Players per side" {...numberProps("players", players)} />
        </SideBySide>
        {hasMoreNames && (
          <Notice tint="caution" text="Players with names stay. Take them out on Players." />
        )}
        {leftOutNames.length > 0 && (
          <Label variant="caption" tone="soft" className="-mt-2">
            {`Not playing: ${firstFew(leftOutNames, MOST_NAMED)}. They come back in Detailed mode.`}
          </Label>
        )}
        <ModeField value={choices.mode} onChange={(mode) => onChange({ mode })} />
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
        {!seriesLeads && seriesField}
      </ScrollBody>
    </Screen>
  );
}
