import { NavigationContainerRefContext } from "@react-navigation/native";
import { dequal } from "dequal";
import { use } from "react";
import { following, isShared } from "../../../../core/live/sharing.js";
import { isSettled } from "../../../../core/people/index.js";
import { raiseTapShield } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";

const MATCH_LISTS = ["Home", "Series"];

/** The toss is left out: it is two taps to give again. */
const workIn = ({ setup: { tossWinner, tossChoice, ...setup }, players, openers, ...match }) => [
  setup,
  players,
  openers,
  match.entries,
  match.filing,
];

/**
 * Returns `open(choices, { follows, picksSides })`, which makes a match that needs no setting up
 * and opens its Toss, or else its Players. `follows` is the id of the match before it. Back leads
 * to the list that it came from, and takes the match away again if nothing was done with it.
 */
export function useOpenNewMatch() {
  const { matches } = useServices();
  const container = use(NavigationContainerRefContext);

  function dropIfLeftUntouched(id) {
    const latest = () => matches.open(id).view.getState().match;
    const made = workIn(latest());
    const stop = container.addListener("state", () => {
      if (container.getRootState()?.routes.some(({ params }) => params?.id === id)) return;
      stop();
      const match = latest();
      // If storage will not let it go, it stays on Home, where it can be deleted.
      if (match && !isShared(match) && dequal(workIn(match), made))
        matches.discard(id).catch(() => {});
    });
  }

  return function open(choices, { follows = null, picksSides = false } = {}) {
    raiseTapShield();
    const id = matches.create(choices);
    matches.open(id).update((made) => ({ lineupSet: !picksSides && isSettled(made) }));
    if (follows) matches.open(id).apply(following, follows, true);
    const below = container.getRootState().routes.filter(({ name }) => MATCH_LISTS.includes(name));
    container.resetRoot({ routes: [...below, { name: "Match", params: { id } }] });
    dropIfLeftUntouched(id);
  };
}
