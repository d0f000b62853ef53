import { useFocusEffect } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton, Label, Panel, Tappable, raiseTapShield } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { LastChange } from "../../following/index.js";

// So few that the device's own matches stay in sight.
const AT_FIRST = 2;

function FollowedRow({ code, seen, onOpen, onRemove }) {
  const name = seen?.fixture ?? code;
  const subject = seen?.kind ? seen.headline : name;
  return (
    <Panel className="flex-row items-center">
      <Tappable testID="followed-row" onPress={onOpen} className="flex-1 py-3 pl-4">
        <Label variant="caption" tone="soft">
          {name}
        </Label>
        <Label variant="label">{seen?.headline ?? "No longer shared"}</Label>
        {seen && <LastChange at={seen.changedAt} />}
      </Tappable>
      <IconButton icon="close" tone="soft" label={`Remove ${subject}`} onPress={onRemove} />
    </Panel>
  );
}

/**
 * The matches that this device has followed, with their last scores. With none it draws nothing.
 * - onOpen(code, kind): a match was tapped, or one of the kind "series"
 * - nextHeading: the heading for whatever comes below, which needs none without this list
 */
export default function FollowedList({ onOpen, nextHeading }) {
  const { followed } = useServices();
  const list = useStore(followed.view, ({ value }) => value);
  const [showsAll, setShowsAll] = useState(false);
  useFocusEffect(followed.keepFresh);
  if (list.length === 0) return null;

  function remove(code) {
    // The next row moves under the finger.
    raiseTapShield();
    followed.remove(code);
  }

  return (
    <View className="gap-2 pt-3">
      <View className="flex-row flex-wrap items-center justify-between">
        <Label role="heading" aria-level={2} variant="label" tone="soft">
          Following
        </Label>
        {list.length > AT_FIRST && (
          <Tappable
            onPress={() => setShowsAll(!showsAll)}
            className="-my-2 min-h-12 justify-center pl-4"
          >
            <Label variant="label" tone="primary">
              {showsAll ? "Show fewer" : `Show all ${list.length}`}
            </Label>
          </Tappable>
        )}
      </View>
      {(showsAll ? list : list.slice(0, AT_FIRST)).map(({ code, seen }) => (
        <FollowedRow
          key={code}
          code={code}
          seen={seen}
          onOpen={() => onOpen(code, seen?.kind)}
          onRemove={() => remove(code)}
        />
      ))}
      {nextHeading && (
        <Label role="heading" aria-level={2} variant="label" tone="soft" className="pt-2">
          {nextHeading}
        </Label>
      )}
    </View>
  );
}
