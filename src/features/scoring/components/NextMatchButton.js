import { NextInSeries } from "../../series/index.js";
import { PlayAgainButton, useOpenNewMatch } from "../../setup/index.js";

/** Leads from a match that is over to the next one. Props: match, and those of Button. */
export default function NextMatchButton(props) {
  const openNewMatch = useOpenNewMatch();
  const again = (plan) => (
    <PlayAgainButton
      {...props}
      plan={plan}
      {...(plan?.sidesChange && { label: "Next match", picksSides: true })}
    />
  );
  return props.match.filing ? (
    <NextInSeries {...props} {...{ openNewMatch, again }} />
  ) : (
    again(null)
  );
}
