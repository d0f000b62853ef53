import { useStore } from "zustand";
import { following, isShared } from "../../../../core/live/sharing.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useMembership } from "../../../hooks/useMembership.js";

/**
 * For a match that Play again made from a shared one, else null. Nothing leaves the device until
 * `start` is called, which shares it if it `isOn` and offers it to the old match's viewers. A shared
 * series takes all its matches, so there it is null too.
 */
export function useSharingAgain(saved, match) {
  const { id } = match;
  const { follows } = match.device;
  const membership = useMembership(match);
  const { matches, publisher } = useServices();
  const wasShared = useStore(matches.open(follows?.id ?? id).view, (view) => isShared(view.match));
  if (!follows || follows.shares === null || !wasShared || membership) return null;
  return {
    isOn: follows.shares,
    turn: (shares) => saved.apply(following, follows.id, shares),
    start() {
      if (!follows.shares) return;
      publisher.share(id);
      // From here on it is shared like any other match, and Share is the place to stop that.
      saved.apply(following, follows.id, null);
    },
  };
}
