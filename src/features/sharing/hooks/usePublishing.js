import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import { channelOf, isShared } from "../../../../core/live/sharing.js";
import { useServices } from "../../../context/ServicesContext.js";

/**
 * Puts a shared match first in the queue while it is on screen. Returns whether it is `shared`,
 * whether its code has changed since it was shown, and a `state`: "active", or why it is not.
 */
export function usePublishing(id) {
  const { api, matches, publisher } = useServices();
  const { view } = matches.open(id);
  const focused = useIsFocused();
  const lastTry = useStore(publisher.view, (tries) => tries[id]);
  const shared = useStore(view, ({ match }) => isShared(match));
  const refused = useStore(view, ({ match }) => channelOf(match)?.refused);
  const unsaved = useStore(view, (state) => state.unsaved);
  const codeChanged = useStore(
    view,
    ({ match }) =>
      Boolean(match?.device.shownCode) && match.device.shownCode !== channelOf(match)?.code
  );

  useEffect(() => {
    if (focused && shared) publisher.attend(id);
  }, [publisher, id, focused, shared]);

  const obstacle = (!api && "noServer") || (refused && "refused") || (unsaved && "unsaved");
  return { ...lastTry, state: obstacle || (lastTry?.state ?? "connecting"), shared, codeChanged };
}
