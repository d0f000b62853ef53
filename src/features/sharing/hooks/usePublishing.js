import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useServices } from "../../../context/ServicesContext.js";

// Between balls nothing else would notice a server that has gone, or lost the match.
const RECHECK_MS = 15_000;

const WHY_PENDING = {
  noServer: "This build of the app has no server address, so it cannot share. Scoring still works.",
  refused: "The server refused this code, so publishing has stopped. Get a new code to go on.",
  unsaved: "The match is not saved on this device yet. It is published once it is.",
  offline:
    "This device is offline, or cannot reach the server. The score is sent as soon as it can.",
  busy: "The server is not taking the score right now. It is sent as soon as it does.",
  connecting: "Connecting to the server…",
};

/** Keeps a match published while it is on screen. Returns whether that is `active`, or `why` not. */
export function usePublishing(id) {
  const { api, matches, publisher } = useServices();
  const { view } = matches.open(id);
  const focused = useIsFocused();
  const lastTry = useStore(publisher.view, (tries) => tries[id] ?? "connecting");
  const refused = useStore(view, ({ match }) => match?.publishRefused);
  const unsaved = useStore(view, (state) => state.unsaved);
  const codeChanged = useStore(
    view,
    ({ match }) => Boolean(match?.sharedCode) && match.sharedCode !== match.code
  );

  useEffect(() => {
    if (!focused) return;
    publisher.request(id);
    const recheck = setInterval(() => publisher.request(id), RECHECK_MS);
    return () => clearInterval(recheck);
  }, [publisher, id, focused]);

  const reason =
    (!api && "noServer") || (refused && "refused") || (unsaved && "unsaved") || lastTry;
  return { active: reason === "active", why: WHY_PENDING[reason], refused, codeChanged };
}
