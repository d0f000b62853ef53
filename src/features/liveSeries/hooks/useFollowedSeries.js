import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { createStore, useStore } from "zustand";
import { figuresFor } from "../../../../core/series/rowFigures.js";
import { figuresDueSince } from "../../../../core/series/sharedView.js";
import { useServices } from "../../../context/ServicesContext.js";
import { keepingLatest } from "../../../utils/keepingLatest.js";
import { useFollowedMatch } from "../../following/index.js";
import { useStandings } from "./useStandings.js";

const RETRY_MS = 5000;

// A series' screen and its players' pages share what either has fetched.
const storeFor = keepingLatest((_api, _code) => createStore(() => ({ figures: undefined })));

/**
 * Follows a series' code. Gives what `useFollowedMatch` and `useStandings` do, and while it
 * `wantsFigures` keeps the players' figures fresh. `figuresState` is "loading", "failed", "ready",
 * or "stale" when later ones could not be had.
 */
export function useFollowedSeries(code, { wantsFigures, isListed }) {
  const { api } = useServices();
  const following = useFollowedMatch(code, { isListed });
  const [fetched] = useState(() => storeFor(api, code));
  const { figures } = useStore(fetched);
  const [failures, setFailures] = useState(0);
  const read = useStandings(following, figures);
  const since = read.view && figuresDueSince(read.view, figures ?? {});
  const isDue = useIsFocused() && wantsFigures && since !== null;
  const settled = following.series?.settled;

  const fetchFigures = useEffectEvent(() => figuresFor(api, read.view, figures ?? {}));
  useEffect(() => {
    if (!isDue) return;
    let isCurrent = true;
    async function ask() {
      const latest = await fetchFigures().catch(() => null);
      if (!isCurrent) return;
      if (latest) fetched.setState({ figures: latest });
      setFailures(latest ? 0 : failures + 1);
    }
    const timer = setTimeout(ask, failures > 0 ? RETRY_MS : 0);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [isDue, since, settled, failures, fetched]);

  const [waiting, failing] = figures ? ["ready", "stale"] : ["loading", "failed"];
  const figuresState = since === null ? "ready" : failures > 0 ? failing : waiting;
  return { ...following, ...read, figuresState };
}
