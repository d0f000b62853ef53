import { FlatList } from "react-native";
import { useStore } from "zustand";
import { Label, Loadable } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import MatchRow from "./MatchRow.js";

const NO_MATCHES = { icon: "tennisball-outline", title: "No matches yet — tap New Match." };
const UNREADABLE = {
  title: "Could not read your matches",
  hint: "They are still on this device. Try again.",
};

/** This device's matches, newest first. Props: header, and those of MatchRow. */
export default function MatchList({ header, ...rowProps }) {
  const { matches } = useServices();
  const { status, ids } = useStore(matches.view);
  const ending = (
    <Loadable
      error={status === "failed" && { ...UNREADABLE, onRetry: matches.refresh }}
      loading={status === "loading"}
      empty={ids.length === 0 && NO_MATCHES}
    >
      <Label variant="caption" tone="soft" className="text-center">
        Hold a match to delete it.
      </Label>
    </Loadable>
  );
  return (
    <FlatList
      data={ids}
      keyExtractor={(id) => id}
      renderItem={({ item }) => <MatchRow id={item} {...rowProps} />}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListHeaderComponent={header}
      ListFooterComponent={ending}
      contentContainerClassName="gap-3 px-4 pt-2 pb-4"
    />
  );
}
