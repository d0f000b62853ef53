import { SectionList, View } from "react-native";
import { IconButton, Label, Loadable, Panel, Sheet } from "../../../components/index.js";
import { Confirmation } from "../../../components/forms/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useRemembered } from "../hooks/useRemembered.js";
import { lastPlayedText, lineupText } from "../text.js";

const EMPTY = {
  icon: "people-outline",
  title: "No names yet",
  hint: "Type names in a match. They will be here for the next one.",
};

const byName = (list) => [...list].sort((one, other) => one.name.localeCompare(other.name));
const detailOf = (item) => (item.lineup ? lineupText(item.lineup) : lastPlayedText(item));

/** Every remembered team and person. Props: onForget(item). */
export default function RememberedList({ onForget }) {
  const { teams, people, status, retry } = useRemembered();
  const sections = [
    { title: "Teams", data: byName(teams) },
    { title: "People", data: byName(people) },
  ].filter(({ data }) => data.length > 0);
  return (
    <Loadable
      error={status === "failed" && { title: "Could not read your matches", onRetry: retry }}
      loading={status !== "ready"}
      empty={sections.length === 0 && EMPTY}
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <Label role="heading" aria-level={2} variant="heading" className="px-4 py-2">
            {section.title}
          </Label>
        )}
        renderItem={({ item }) => (
          <Panel className="mx-4 mb-2 flex-row items-center py-1 pl-3">
            <View className="flex-1">
              <Label variant="label">{item.name}</Label>
              <Label variant="caption" tone="soft">
                {detailOf(item)}
              </Label>
            </View>
            <IconButton
              icon="trash-outline"
              tone="soft"
              label={`Forget ${item.name}`}
              onPress={() => onForget(item)}
            />
          </Panel>
        )}
      />
    </Loadable>
  );
}

/** Asks before forgetting a team or person. Props: item, onClose. */
export function ForgetSheet({ item, onClose }) {
  const { people } = useServices();
  function forget() {
    people.forget(item);
    onClose();
  }
  return (
    <Sheet onDismiss={onClose}>
      <Confirmation
        title={item.lineup ? "Forget this team?" : "Forget this person?"}
        text={`${item.name} will not show in lists. Old matches do not change.`}
        label="Forget"
        onConfirm={forget}
        onClose={onClose}
      />
    </Sheet>
  );
}
