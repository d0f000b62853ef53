import { Screen } from "../../components/index.js";
import { PlayerList, WhenCounted, useScope } from "../../features/players/index.js";

export default function AllPlayers() {
  const scope = useScope();
  return (
    <Screen title="Players" subtitle="All matches on this device">
      <WhenCounted scope={scope}>
        <PlayerList digests={scope.digests} />
      </WhenCounted>
    </Screen>
  );
}
