import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { FlatList, View } from "react-native";
import { useStore } from "zustand";
import { standing } from "../../../../core/people/edits.js";
import { nameMatches } from "../../../../core/people/keys.js";
import { PANEL, Placeholder, Row, Tappable } from "../../../components/index.js";
import { Field, RadioChips } from "../../../components/forms/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useMayEditPeople } from "../../../hooks/useRoster.js";
import { SendFileButton } from "../../files/index.js";
import { playersCsv } from "../csv.js";
import { useOpenPlayer } from "../hooks/useOpenPlayer.js";
import { usePlayers } from "../hooks/usePlayers.js";
import { LISTS, rowsIn } from "../text.js";
import PlayerRow, { ROW } from "./PlayerRow.js";

const NOBODY = {
  icon: "people-outline",
  title: "No players yet",
  hint: "Score a match in Detailed mode, and type the players' names.",
};

function SortChips({ list, onChange }) {
  return (
    <RadioChips
      label="Sort by"
      options={Object.entries(LISTS).map(([key, { label }]) => [key, label])}
      value={list}
      onChange={onChange}
      className="gap-1.5"
      chipClassName="grow px-2!"
    />
  );
}

/**
 * Everyone in some matches, to search and sort. It fills its screen or tab.
 * - digests: those matches', oldest first
 * - plan: their series', or nothing for the whole device
 * - header: scrolls away above it
 */
export default function PlayerList({ digests, plan, header }) {
  const navigation = useNavigation();
  const { players, doubles } = usePlayers(digests, plan);
  const changes = useStore(useServices().people.view, ({ edits }) => standing(edits).length);
  const mayEdit = useMayEditPeople(plan);
  const open = useOpenPlayer(plan?.id);
  const [list, setList] = useState(plan?.sidesChange ? "wins" : "batting");
  const [search, setSearch] = useState("");
  const rows = useMemo(() => rowsIn(players, list), [players, list]);
  const found = search.trim()
    ? rows.filter(({ player }) => [player.name, player.team].some((t) => nameMatches(t, search)))
    : rows;

  const toWhoIsWho = () => navigation.navigate("WhoIsWho", plan && { series: plan.id });
  const controls = players.length > 0 && (
    <>
      <Field label="Find a player" value={search} enterKeyHint="search" onChangeText={setSearch} />
      <SortChips list={list} onChange={setList} />
      {mayEdit && doubles.length > 0 && (
        <Row
          label="Same player twice?"
          icon="git-merge-outline"
          tone="caution"
          detail={`Check ${doubles[0][0].name}${doubles.length > 1 ? ` and ${doubles.length - 1} more` : ""}`}
          onPress={toWhoIsWho}
        />
      )}
    </>
  );
  const makeFile = async () => ({
    name: `${plan?.name ?? "Cricket"} players.csv`,
    type: "text/csv",
    text: playersCsv(players),
  });
  const footer = players.length > 0 && (
    <View className="gap-2 pt-2">
      <SendFileButton
        label="Save as a spreadsheet"
        hint="A CSV file of everyone's figures"
        icon="download-outline"
        variant="outline"
        failure="The file could not be saved. Try again."
        makeFile={makeFile}
      />
      {mayEdit && changes > 0 && (
        <Row
          label="Your changes"
          icon="arrow-undo"
          detail="Take back a join, a split or a new name"
          onPress={toWhoIsWho}
        />
      )}
    </View>
  );
  return (
    <FlatList
      data={found}
      keyExtractor={({ player }) => player.id}
      renderItem={({ item }) => (
        <Tappable
          testID="player-row"
          onPress={() => open(item.player)}
          className={`${ROW} ${PANEL}`}
        >
          <PlayerRow {...item} list={list} />
        </Tappable>
      )}
      initialNumToRender={8}
      maxToRenderPerBatch={8}
      windowSize={7}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View className="gap-2">
          {header}
          {controls}
        </View>
      }
      ListEmptyComponent={
        players.length === 0 ? (
          <Placeholder {...NOBODY} />
        ) : (
          <Placeholder icon="search" title="No player has that name" hint="Try fewer letters." />
        )
      }
      ListFooterComponent={footer || null}
      contentContainerClassName="grow gap-2 px-4 pt-2 pb-4"
    />
  );
}
