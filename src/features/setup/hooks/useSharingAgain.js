import { useStore } from "zustand";
import { isShared } from "../../../../core/record/sharingFields.js";
import { useServices } from "../../../context/ServicesContext.js";

/**
 * For a match that Play again made from a shared one, else null. Nothing leaves the device until
 * `start` is called, which shares it if it `isOn` and offers it to the old match's viewers.
 */
export function useSharingAgain(saved, { id, follows }) {
  const { matches, publisher } = useServices();
  const previous = matches.open(follows?.id ?? id);
  const wasShared = useStore(previous.view, ({ match }) => isShared(match));
  if (!follows || !wasShared) return null;
  return {
    isOn: follows.shares,
    turn: (shares) => saved.update(() => ({ follows: { ...follows, shares } })),
    start() {
      if (!follows.shares) return;
      const nextCode = publisher.share(id);
      previous.update(() => ({ nextCode }));
      // From here on it is shared like any other match, and Share is the place to stop that.
      saved.update(() => ({ follows: undefined }));
    },
  };
}
