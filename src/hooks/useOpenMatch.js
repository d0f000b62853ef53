import { useNavigation } from "@react-navigation/native";
import { isClosed } from "../../core/cricket/index.js";
import { rowElsewhere } from "../../core/series/sharedView.js";
import { useSeriesList } from "./useSeriesList.js";

/** Returns `open(digest, screen)`. A match that another phone holds opens in Live View instead. */
export function useOpenMatch() {
  const navigation = useNavigation();
  const { byId } = useSeriesList();
  return function open({ id, filing, state }, screen = isClosed(state) ? "Scorecard" : "Match") {
    const series = byId.get(filing?.series);
    const row = series && rowElsewhere(series, id);
    if (row) navigation.push("LiveView", { code: row.code });
    else navigation.push(screen, { id });
  };
}
