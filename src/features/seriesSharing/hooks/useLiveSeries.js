import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "../../../context/ServicesContext.js";

/** Keeps a shared series' `view` live while this screen is in front. It does nothing with none. */
export function useLiveSeries(view) {
  const { api, sharedSeries } = useServices();
  const isFocused = useIsFocused();
  const [id, code] = [view?.plan.id, view?.code];
  useEffect(
    () => (api && code && isFocused ? sharedSeries.follow(id, code) : undefined),
    [api, sharedSeries, id, code, isFocused]
  );
}
