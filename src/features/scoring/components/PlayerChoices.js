import { View } from "react-native";
import { serialOf } from "../../../../core/cricket/index.js";
import { IconButton, Row } from "../../../components/index.js";

/**
 * Players to pick from, each with a way to rename. Props: match, flow, ids, onChoose(id),
 * detailOf(id) and refusalOf(id). Those who cannot be picked come last.
 */
export default function PlayerChoices({ match, flow, ids, onChoose, detailOf, refusalOf }) {
  const choices = ids.map((id) => ({ id, name: match.players[id].name, refusal: refusalOf?.(id) }));
  const isShared = (name) => choices.filter((choice) => choice.name === name).length > 1;
  const ordered = [
    ...choices.filter((each) => !each.refusal),
    ...choices.filter((each) => each.refusal),
  ];
  return ordered.map(({ id, name, refusal }) => (
    <View key={id} className="-mr-3 flex-row items-center">
      <Row
        label={name}
        detail={
          [isShared(name) && `No. ${serialOf(id)}`, detailOf?.(id)].filter(Boolean).join(" · ") ||
          null
        }
        refusal={refusal}
        className="flex-1"
        onPress={() => onChoose(id)}
      />
      <IconButton
        icon="pencil"
        tone="soft"
        label="Rename"
        hint={name}
        testID={`rename-${id}`}
        onPress={() => flow.push({ name: "rename", id })}
      />
    </View>
  ));
}
