import { DEFAULT_SETUP } from "../../../../core/cricket/index.js";
import { useSettings } from "../../../hooks/useSettings.js";

/** The format of a series that has none yet: what New Match starts with. */
export function useUsualFormat() {
  const { defaultOvers: overs, defaultPlayers: players } = useSettings();
  return { mode: DEFAULT_SETUP.mode, overs, players, rules: DEFAULT_SETUP.rules };
}
