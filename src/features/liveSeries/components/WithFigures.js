import { Loadable, Notice } from "../../../components/index.js";
import { CHECK_INTERNET } from "../../following/index.js";

const FAILED = { title: "Could not get the players", hint: `${CHECK_INTERNET} Trying again…` };

/** Shows its children once the players' figures have come. Props: `state`, of `useFollowedSeries`. */
export default function WithFigures({ state, children }) {
  return (
    <Loadable error={state === "failed" && FAILED} loading={state === "loading"}>
      {state === "stale" && (
        <Notice tint="caution" text="The latest match is not added yet." className="mx-4 mb-2" />
      )}
      {children}
    </Loadable>
  );
}
