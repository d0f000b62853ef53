import { useNavigation } from "@react-navigation/native";
import { hasStarted } from "../../../../core/series/fixtures.js";
import { rowElsewhere } from "../../../../core/series/sharedView.js";
import { startOf } from "../../../../core/series/starting.js";

/**
 * Returns `start(fixture, follows)` for a series of `useSeries`. It makes the fixture's match with
 * `openNewMatch`, or opens the one that is already set up on this device.
 */
export function useStarting(series, openNewMatch) {
  const { standings, format, edits } = series;
  const navigation = useNavigation();
  return function start(fixture, follows = null) {
    const { choices, picksSides } = startOf(standings, fixture, format, edits);
    const waiting = fixture.games?.find(
      (game) => !hasStarted(game) && !rowElsewhere(series, game.digest.id)
    );
    if (!waiting) return openNewMatch(choices, { follows, picksSides });
    navigation.navigate("Match", { id: waiting.digest.id });
  };
}
