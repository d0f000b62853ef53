import { useState } from "react";
import { isClosed, stateOf } from "../../../core/cricket/index.js";
import { IconButton, Screen, SideBySide } from "../../components/index.js";
import { FollowedList, screenFor } from "../../features/joining/index.js";
import { DeleteSheet, MatchList, StorageNotice } from "../../features/matches/index.js";
import ActionTile from "./ActionTile.js";

export default function Home({ navigation }) {
  const [held, setHeld] = useState(null);
  const open = ({ id, match }) =>
    navigation.navigate(match && isClosed(stateOf(match)) ? "Scorecard" : "Match", { id });
  const tiles = (
    <SideBySide className="gap-3 pb-1">
      <ActionTile
        label="New Match"
        hint="Score ball by ball"
        icon="add-circle"
        main
        onPress={() => navigation.navigate("NewMatch")}
      />
      <ActionTile
        label="Join by Code"
        hint="Follow a match live"
        icon="radio-outline"
        onPress={() => navigation.navigate("Join")}
      />
    </SideBySide>
  );
  const header = (
    <>
      {tiles}
      <StorageNotice onOpen={() => navigation.navigate("KeepSafe")} />
      <FollowedList
        nextHeading="Your matches"
        onOpen={(code, kind) => navigation.navigate(screenFor(kind), { code })}
      />
    </>
  );
  return (
    <Screen
      title="Live Cricket Scoring"
      isHome
      actions={
        <>
          <IconButton
            icon="trophy-outline"
            label="Series and players"
            onPress={() => navigation.navigate("SeriesList")}
          />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate("Settings")}
          />
        </>
      }
      sheet={held && <DeleteSheet {...held} onClose={() => setHeld(null)} />}
    >
      <MatchList
        header={header}
        onOpen={open}
        onHold={setHeld}
        onOpenSeries={(id) => navigation.navigate("Series", { id })}
      />
    </Screen>
  );
}
