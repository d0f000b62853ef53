import { View } from "react-native";
import { groupsOf } from "../../../../core/series/draw.js";
import { groupName } from "../../../../core/series/filing.js";
import {
  Icon,
  IconButton,
  Label,
  Panel,
  Tappable,
  TeamBadge,
  raiseTapShield,
} from "../../../components/index.js";

const LINE = "min-h-12 flex-row items-center gap-3 pl-3";

function Named({ team }) {
  return (
    <>
      <TeamBadge team={team} />
      <View className="flex-1 py-1">
        <Label variant="label">{team.name}</Label>
        {team.squad.length > 0 && (
          <Label variant="caption" tone="soft">{`Squad of ${team.squad.length}`}</Label>
        )}
      </View>
    </>
  );
}

/** Teams, group by group. Props: teams, groups (how many), and onOpen(team) or onRemove(team). */
export default function TeamList({ teams, groups, onOpen, onRemove }) {
  const lists = groups > 1 ? groupsOf({ teams, groups }) : [{ letter: null, teams }];
  function remove(team) {
    // The next team takes this one's place.
    raiseTapShield();
    onRemove(team);
  }
  const line = (team) =>
    onOpen ? (
      <Tappable
        key={team.id}
        label={team.name}
        className={`${LINE} pr-3`}
        onPress={() => onOpen(team)}
      >
        <Named team={team} />
        <Icon name="chevron-forward" size={18} tone="soft" />
      </Tappable>
    ) : (
      <View key={team.id} className={LINE}>
        <Named team={team} />
        <IconButton
          icon="close"
          tone="soft"
          label={`Remove ${team.name}`}
          onPress={() => remove(team)}
        />
      </View>
    );
  return lists
    .filter((list) => list.teams.length > 0)
    .map((list) => (
      <Panel key={list.letter} className="py-1">
        {list.letter && (
          <Label variant="small" tone="primary" className="px-3 pt-2">
            {groupName(list.letter)}
          </Label>
        )}
        {list.teams.map(line)}
      </Panel>
    ));
}
