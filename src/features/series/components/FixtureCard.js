import { View } from "react-native";
import { Button, IconButton, Label, PANEL, Tag, Tappable } from "../../../components/index.js";
import { TeamLine } from "../../matches/index.js";

const OUTCOME_TONES = { over: "primary", playing: "chase", ready: "soft" };

/**
 * One entry of a schedule (core/series/schedule.js). With no `actions` it is only for reading.
 * - actions: `open(match id)`, and for the organiser `start(fixture)` and `manage(entry)`. In a
 *   shared series, `aboutMatch(match)` says whether one `hasMenu`, and whether it `isElsewhere`
 */
export default function FixtureCard({ entry, actions = {} }) {
  const { title, note, state, lines, outcome, remark, match, fixture, isNext } = entry;
  const { open, start, manage } = actions;
  const press = match ? open && (() => open(match.digest.id)) : manage && (() => manage(entry));
  const shared = match && actions.aboutMatch?.(match);
  const hasMenu = shared ? shared.hasMenu : Boolean(manage && (fixture || match.amiss));
  const Body = press ? Tappable : View;
  const hasResult = state !== "over" || match.digest.result;
  return (
    <View className={isNext ? "rounded-2xl border-2 border-primary bg-card" : PANEL}>
      <Body
        testID={match ? "result-row" : "fixture-row"}
        onPress={press}
        className="gap-1.5 px-4 py-3"
      >
        <View className={`flex-row flex-wrap items-center gap-x-2 ${hasMenu ? "pr-8" : ""}`}>
          <Label variant="small" tone="soft" className="max-w-full grow">
            {title}
          </Label>
          {state === "playing" && <Tag label="Live" tint="danger" />}
          {note && (
            <Label variant="caption" tone="soft" className="w-full">
              {note}
            </Label>
          )}
        </View>
        {lines.map(({ team, text, score, hasLost }, side) => (
          <TeamLine
            key={side}
            badge={team}
            name={text}
            score={score}
            variant={team ? "label" : "body"}
            tone={hasLost || !team ? "soft" : "ink"}
          />
        ))}
        {outcome && (
          <Label variant="small" tone={hasResult ? OUTCOME_TONES[state] : "soft"}>
            {outcome}
          </Label>
        )}
        {shared?.isElsewhere && state === "playing" && (
          <Label variant="caption" tone="soft">
            Another phone is scoring this.
          </Label>
        )}
        {remark && (
          <Label variant="small" tone="caution">
            {remark}
          </Label>
        )}
      </Body>
      {isNext && start && (
        <Button
          label="Start match"
          icon="play"
          className="mx-4 mb-4"
          onPress={() => start(fixture)}
        />
      )}
      {hasMenu && (
        <View className="absolute top-0 right-0">
          <IconButton
            icon="ellipsis-horizontal"
            tone="soft"
            label={`More for ${title}`}
            onPress={() => manage(entry)}
          />
        </View>
      )}
    </View>
  );
}
